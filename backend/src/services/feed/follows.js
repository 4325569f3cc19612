import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { Refusal, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { insert, sql } from '../../db/sql.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { listParties, reachParty } from '../parties.js';
import { isReachableBy } from '../profiles/reading.js';
import { isActorCounted, isActorVisible } from './authors.js';

export async function followActor(ctx, viewer, followeeId) {
  requireConfirmedEmail(viewer);
  const followerId = requireActor(viewer);
  if (followeeId === followerId) throw new Refusal('not_oneself');
  await reachParty(ctx, viewer, followeeId);

  const { followCount } = await ctx.db.one(sql`
    SELECT count(*) AS follow_count FROM follows
    WHERE follower_id = ${followerId} AND followee_id <> ${followeeId} AND NOT is_ended`);
  requireBelowLimit(followCount, MAX_COUNT.follows);

  const row = { followerId, followeeId, createdAt: ctx.now() };
  await ctx.db.run(sql`
    ${insert('follows', row)} ON CONFLICT (follower_id, followee_id)
    DO UPDATE SET is_ended = false, created_at = excluded.created_at WHERE follows.is_ended`);
}

export async function unfollowActor(ctx, { actorId }, followeeId) {
  await ctx.db.run(
    sql`DELETE FROM follows WHERE follower_id = ${actorId} AND followee_id = ${followeeId}`,
  );
}

/** A follow does not keep a profile reachable once it has become unsearchable. */
const selectFollowees = (viewer) => sql`
  SELECT followee_id AS id, created_at AS sort_at FROM follows
  WHERE follower_id = ${viewer.actorId} AND NOT is_ended AND coalesce(
    (
      SELECT account_id = ${viewer.accountId} OR ${isReachableBy(viewer)}
      FROM profiles WHERE profiles.id = followee_id
    ),
    ${isActorVisible(viewer, sql`follows.followee_id`)}
  )`;

export const listFollowees = (ctx, viewer, paging) =>
  listParties(ctx, viewer, selectFollowees(viewer), paging);

export async function listFolloweeIds(ctx, viewer) {
  const rows = await ctx.db.many(selectFollowees(viewer));
  return rows.map(({ id }) => id);
}

export async function getActorStats(ctx, viewer, actorId) {
  await reachParty(ctx, viewer, actorId);
  return ctx.db.one(sql`
    SELECT
      (SELECT count(*) FROM posts WHERE author_id = ${actorId}) AS post_count,
      (
        SELECT count(*) FROM follows
        WHERE followee_id = ${actorId} AND ${isActorCounted(viewer, sql`follows.follower_id`)}
      ) AS follower_count`);
}
