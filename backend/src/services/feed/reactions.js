import { sql } from '../../db/sql.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { requireVisiblePost } from './reading.js';

export async function addReaction(ctx, viewer, postId) {
  requireConfirmedEmail(viewer);
  const actorId = requireActor(viewer);
  await requireVisiblePost(ctx, viewer, postId);
  // The lock turns a concurrent deletion of the post into no row, not a foreign-key error.
  await ctx.db.run(sql`
    INSERT INTO reactions (post_id, actor_id, created_at)
    SELECT id, ${actorId}, ${ctx.now()} FROM posts WHERE id = ${postId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export async function removeReaction(ctx, { actorId }, postId) {
  await ctx.db.run(sql`DELETE FROM reactions WHERE post_id = ${postId} AND actor_id = ${actorId}`);
}
