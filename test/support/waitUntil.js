import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@levelpitch/domain/time.js';

const TIMEOUT = 30 * SECOND;
const POLL_INTERVAL = 20;

/** Polls `predicate` until it returns a truthy value, and returns that value. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT;
  while (Date.now() < deadline) {
    const value = await predicate();
    if (value) return value;
    await setTimeout(POLL_INTERVAL);
  }
  throw new Error(`The predicate was still false after ${TIMEOUT} ms: ${predicate}`);
}
