import which from 'which';

// The headless shell opens no window for a page, which halves the CPU time of a short test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath)
  throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

const DISABLED_FEATURES = [
  // Full Chromium starts these renderers for every window, at a second of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Playwright's defaults, which a second `--disable-features` would otherwise replace.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath,
  args: [
    `--disable-features=${DISABLED_FEATURES.join()}`,
    // Only loopback hosts resolve, so no test can reach another site.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
