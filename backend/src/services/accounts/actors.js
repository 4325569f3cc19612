import { randomUUID } from 'node:crypto';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { insert, sql } from '../../db/sql.js';
import { lockAccount } from './store.js';

const LIMIT_OF = { profile: MAX_COUNT.profiles, page: MAX_COUNT.pages };

/** Locks the account, and refuses if it cannot have another actor of `kind`. */
export async function requireActorCapacity(ctx, accountId, kind) {
  const [, { count }] = await Promise.all([
    lockAccount(ctx, accountId),
    ctx.db.one(
      sql`SELECT count(*) FROM actor_accounts WHERE account_id = ${accountId} AND kind = ${kind}`,
    ),
  ]);
  requireBelowLimit(count, LIMIT_OF[kind]);
}

export const activateFirstActor = (ctx, accountId, actorId) =>
  ctx.db.run(sql`
    UPDATE accounts SET active_profile_id = ${actorId}
    WHERE id = ${accountId} AND active_profile_id IS NULL`);

/** Gives a new profile or page its id. An account's first one becomes active. */
export async function addActor(ctx, accountId, kind) {
  await requireActorCapacity(ctx, accountId, kind);
  const id = randomUUID();
  await ctx.db.run(insert('actors', { id, kind }));
  await activateFirstActor(ctx, accountId, id);
  return id;
}
