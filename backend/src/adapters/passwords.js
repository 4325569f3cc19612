import { availableParallelism } from 'node:os';
import { MINUTE } from '@levelpitch/domain/time.js';
import { Piscina } from 'piscina';

const USUAL_COST = 11;

/** bcrypt in worker threads: on the main thread, a few sign-ins at once stall every request. */
export function createPasswordHasher(cost = USUAL_COST) {
  const workers = new Piscina({
    filename: new URL('passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    // The other half of the cores keeps serving requests during a burst of sign-ins.
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: MINUTE,
  });
  const hash = (password) => workers.run({ password, cost }, { name: 'hash' });

  return {
    hash,
    // With no hash to compare, the same work is done, so that timing reveals no account.
    matches: (password, stored) =>
      stored
        ? workers.run({ password, stored }, { name: 'matches' })
        : hash(password).then(() => false),
    close: () => workers.destroy(),
  };
}
