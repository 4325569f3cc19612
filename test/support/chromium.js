import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath)
  throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

export const LAUNCH_OPTIONS = {
  executablePath,
  // Nothing but this computer resolves, so no test can depend on, or reach, another site.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};
