import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createClient } from '../support/client.js';
import { reservePort } from '../support/ports.js';
import { waitUntil } from '../support/waitUntil.js';

const PROJECT_DIRECTORY = new URL('../..', import.meta.url);
const { scripts } = createRequire(import.meta.url)('../../package.json');
const ULIMIT_BLOCK_BYTES = 512;

/**
 * Runs the `start` script in a shell, as npm does, and waits until it listens. With
 * `maxFileBytes`, the kernel fails any write past that size of a file, as a full disk does.
 */
export async function startServerProcess(settings, { maxFileBytes } = {}) {
  const port = await reservePort();
  const setLimit = maxFileBytes ? `ulimit -f ${maxFileBytes / ULIMIT_BLOCK_BYTES};` : '';
  const child = spawn(setLimit + scripts.start, {
    shell: true,
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT: String(port) },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (log += text));

  const origin = `http://127.0.0.1:${port}`;
  const server = {
    origin,
    exitCode,
    guest: createClient(origin),
    createClient: ({ token }) => createClient(origin, { Authorization: `Bearer ${token}` }),
    getLog: () => log,
    waitForLog: (text) => waitUntil(() => log.includes(text)),
    sendSignal: (signal) => child.kill(signal),
    kill() {
      child.kill('SIGKILL');
      return exitCode;
    },
  };

  await server.waitForLog('is listening').catch(async () => {
    await server.kill();
    throw new Error(`The server process did not start:\n${log}`);
  });
  return server;
}
