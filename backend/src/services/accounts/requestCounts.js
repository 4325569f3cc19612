import { RATES } from '@levelpitch/domain/limits.js';
import { digest } from '../../digest.js';
import { incrementCounter } from './rates.js';

export const REQUEST_BATCH_SIZE = 25;

const { window } = RATES.requests;

/**
 * An express-rate-limit store of each account's requests in the current window, for all processes.
 * A write per request would cost more than most requests, so a process adds its count to PostgreSQL
 * in batches. Each further process can thus let up to two batches pass the limit.
 */
export function createRequestCounts(ctx) {
  const counts = new Map();
  let resetTime = new Date(0);

  function getCount(accountId) {
    const windowEnd = (Math.floor(ctx.now() / window) + 1) * window;
    if (windowEnd !== resetTime.getTime()) {
      counts.clear();
      resetTime = new Date(windowEnd);
    }
    if (!counts.has(accountId)) counts.set(accountId, { local: 0, remote: 0 });
    return counts.get(accountId);
  }

  async function saveBatch(accountId, count) {
    const { local } = count;
    try {
      const key = digest(ctx, 'requests', accountId);
      const shared = await incrementCounter(ctx, key, REQUEST_BATCH_SIZE, resetTime);
      count.remote = Math.max(0, shared.count - local);
    } catch (error) {
      ctx.log.warn(`Request count was not saved: ${error.message}`);
    }
  }

  async function increment(accountId) {
    const count = getCount(accountId);
    // The request that completes a batch does not wait for its write. The next one does.
    await count.lastSave;
    count.local += 1;
    if (count.local % REQUEST_BATCH_SIZE === 0) count.lastSave = saveBatch(accountId, count);
    return { totalHits: count.local + count.remote, resetTime };
  }

  return {
    increment,
    decrement: (accountId) => (getCount(accountId).local -= 1),
    resetKey: (accountId) => counts.delete(accountId),
  };
}
