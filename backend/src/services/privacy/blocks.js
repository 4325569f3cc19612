import { Refusal } from '@levelpitch/domain/refusals.js';
import { insert, sql } from '../../db/sql.js';
import { requireActor } from '../accounts/viewer.js';
import { listParties, reachParty } from '../parties.js';
import { notHiddenFrom } from './hidden.js';

export async function block(ctx, viewer, blockedId) {
  const blockerId = requireActor(viewer);
  if (blockedId === blockerId) throw new Refusal('not_oneself');
  if (
    await ctx.db.one(
      sql`SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
    )
  )
    return;

  await reachParty(ctx, viewer, blockedId);
  await ctx.db.run(
    sql`${insert('blocks', { blockerId, blockedId, createdAt: ctx.now() })} ON CONFLICT DO NOTHING`,
  );
}

export async function unblock(ctx, { actorId }, blockedId) {
  await ctx.db.run(
    sql`DELETE FROM blocks WHERE blocker_id = ${actorId} AND blocked_id = ${blockedId}`,
  );
}

/** SQL: the actors that the acting actor has blocked, except those that hide from the viewer. */
export const selectBlocked = (viewer) => sql`
  SELECT blocked_id AS id, created_at AS sort_at FROM blocks
  WHERE blocker_id = ${viewer.actorId} AND ${notHiddenFrom({ ...viewer, actorId: null }, sql`blocked_id`)}`;

export const listBlocked = (ctx, viewer, paging) =>
  listParties(ctx, { ...viewer, isVerifiedPage: false }, selectBlocked(viewer), paging);
