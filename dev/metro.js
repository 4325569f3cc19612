import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { Obstacle } from './obstacle.js';

const PROJECT = new URL('app/', import.meta.url);
const POLL_MILLISECONDS = 250;
const BUNDLE = /<script src="([^"]+\.bundle[^"]*)"/;

/** Whether the app builds. Asking for it here also spares the first visitor the wait. */
async function builds(appUrl) {
  let page;
  while (!(page = await fetch(appUrl).catch(() => null))) await setTimeout(POLL_MILLISECONDS);

  const [, path] = BUNDLE.exec(await page.text()) ?? [];
  if (!path) return false;
  const bundle = await fetch(new URL(path, appUrl));
  await bundle.arrayBuffer();
  return bundle.ok;
}

/** Runs the Expo CLI on `dev/app`. Its faults show at once; its chatter, from `showLog` on. */
export function startMetro({ lan, port, urls }) {
  const cli = createRequire(PROJECT).resolve('expo/bin/cli');
  // Under CI, Metro would not watch for changes.
  const { CI, ...env } = process.env;
  const child = spawn(
    process.execPath,
    // Without --localhost the CLI listens on every interface, and --offline implies the same.
    [cli, 'start', lan ? '--lan' : '--localhost', '--port', port],
    {
      cwd: fileURLToPath(PROJECT),
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...env,
        EXPO_PUBLIC_API_URL: urls.api,
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_NO_TELEMETRY: '1',
        // Left on, it announces the app to the local network even with --localhost.
        EXPO_UNSTABLE_BONJOUR: String(lan),
        ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: new URL(urls.app).hostname }),
      },
    },
  );
  process.once('exit', () => child.kill());

  let chatter = '';
  const keep = (text) => (chatter += text);
  child.stdout.setEncoding('utf8').on('data', keep);

  const exited = once(child, 'exit');
  const failure = exited.then(() => {
    throw new Obstacle(`${chatter}Metro has stopped.`);
  });

  return {
    /** Rejects when Metro ends, which it never does unasked. */
    failure,
    built: Promise.race([builds(urls.app), failure]),
    showLog({ fromStart }) {
      if (fromStart) process.stdout.write(chatter);
      chatter = '';
      child.stdout.off('data', keep).pipe(process.stdout);
    },
    async close() {
      child.kill();
      await exited;
    },
  };
}
