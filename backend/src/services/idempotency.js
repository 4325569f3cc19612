import { Refusal } from '@levelpitch/domain/refusals.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import { transaction } from '../db/database.js';
import { isUniqueViolation } from '../db/errors.js';
import { insert, sql } from '../db/sql.js';
import { digest } from '../digest.js';

const KEY_LIFETIME = 7 * DAY;

/**
 * Commits `create(ctx)` at most once for an account's `key`, and returns its result, which has an
 * `id`. A repeat returns `read(id)`, or is refused if its `request` differs from the first.
 */
export async function createOnce(ctx, { accountId, key, request }, { create, read }) {
  if (!key) return create(ctx);
  const keyDigest = digest(ctx, 'idempotency key', key);
  const requestDigest = digest(ctx, 'idempotent request', request);
  const row = { accountId, keyDigest, requestDigest, expiresAt: later(ctx.now(), KEY_LIFETIME) };

  // A repeat is rare, so the key is looked up only after a failure. A repeat can also be refused by
  // `create`, as when its upload has been used.
  try {
    return await transaction(ctx, async (ctx) => {
      const result = await create(ctx);
      await ctx.db.run(insert('idempotency_keys', { ...row, createdId: result.id }));
      return result;
    });
  } catch (error) {
    if (!(error instanceof Refusal) && !isUniqueViolation(error)) throw error;
    const stored = await ctx.db.one(sql`
      SELECT * FROM idempotency_keys WHERE account_id = ${accountId} AND key_digest = ${keyDigest}`);
    if (!stored) throw error;
    if (stored.requestDigest === requestDigest) return read(stored.createdId);
    throw new Refusal('already_saved', { id: stored.createdId });
  }
}
