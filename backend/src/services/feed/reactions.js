import { insert, sql } from '../../db/sql.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { requireVisiblePost } from './reading.js';

export async function addReaction(ctx, viewer, postId) {
  requireConfirmedEmail(viewer);
  const row = { postId, actorId: requireActor(viewer), createdAt: ctx.now() };
  await requireVisiblePost(ctx, viewer, postId);
  await ctx.db.run(sql`${insert('reactions', row)} ON CONFLICT DO NOTHING`);
}

export async function removeReaction(ctx, { actorId }, postId) {
  await ctx.db.run(sql`DELETE FROM reactions WHERE post_id = ${postId} AND actor_id = ${actorId}`);
}
