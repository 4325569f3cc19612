import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { Obstacle } from './obstacle.js';

export const LOOPBACK = '127.0.0.1';

// Likeliest to be the Wi-Fi first: VPNs favour the second range, and containers the third.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

const USERS = {
  api: 'the API',
  identity: 'the identity provider',
  mailbox: 'the mailbox',
  app: 'the app',
};

/** The `host` that the servers listen on, and the `hostname` in their addresses. */
export function findHost({ lan }, interfaces = networkInterfaces) {
  if (!lan) return { host: LOOPBACK, hostname: 'localhost' };

  const own = Object.values(interfaces()).flatMap((all) => all.map(({ address }) => address));
  const [address] = PRIVATE_RANGES.flatMap((range) => own.filter((one) => range.test(one)));
  if (!address)
    throw new Obstacle('--lan found no private network. Join the same Wi-Fi as the phone.');
  return { host: address, hostname: address };
}

async function isTaken(port, host) {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    return ['EADDRINUSE', 'EACCES'].includes(error.code);
  }
  await once(probe.close(), 'close');
  return false;
}

export async function requireFreePorts(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    // A browser tries "localhost" over IPv6 first, and would reach whoever listens there.
    if ((await isTaken(port, host)) || (await isTaken(port, '::1'))) {
      throw new Obstacle(
        `Port ${port}, which ${USERS[name]} needs, is taken. Is Levelpitch already running?`,
        `Stop what listens there (lsof -i :${port} names it), or move all the ports by any amount:`,
        '  PORT_OFFSET=10 npm run dev',
      );
    }
  }
}
