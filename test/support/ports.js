import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { LOOPBACK } from '../../dev/network.js';

// Below the ephemeral range, from which the kernel could give the same port to another socket.
let nextPort = 20_000;

async function acquireLock(lockPort) {
  const lock = createServer().listen(lockPort, LOOPBACK).unref();
  try {
    await once(lock, 'listening');
    return true;
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
}

/**
 * Returns a port that stays free until the caller listens on it. To exclude other test processes,
 * this one listens on the following port until it exits.
 */
export async function reservePort() {
  const port = nextPort;
  nextPort += 2;
  const isFree =
    (await acquireLock(port + 1)) && (await getPort({ port, host: LOOPBACK })) === port;
  return isFree ? port : reservePort();
}
