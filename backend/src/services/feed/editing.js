import { randomUUID } from 'node:crypto';
import { patched } from '@levelpitch/domain/inputs/patch.js';
import { postInput } from '@levelpitch/domain/inputs/post.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql, update } from '../../db/sql.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { replaceAttachment } from '../media/attachments.js';
import { requireEditable } from './authors.js';
import { getPost, requireVisiblePost } from './reading.js';

/** Attaches the uploads named in `values` to `post`, and returns the columns to store. */
async function buildColumns(ctx, viewer, post, { mediaUrl, posterUrl, ...values }) {
  const mediaId = await replaceAttachment(ctx, viewer, {
    field: 'mediaUrl',
    url: mediaUrl,
    actorId: post.authorId,
    currentId: post.mediaId,
    allowVideo: true,
  });
  const posterId = await replaceAttachment(ctx, viewer, {
    field: 'posterUrl',
    url: mediaUrl && posterUrl,
    actorId: post.authorId,
    currentId: post.posterId,
  });
  return { ...values, mediaId, posterId };
}

export async function createPost(ctx, viewer, input) {
  requireConfirmedEmail(viewer);
  const authorId = requireActor(viewer);
  const values = accept(postInput, input);

  return transaction(ctx, async (ctx) => {
    const columns = await buildColumns(ctx, viewer, { authorId }, values);
    const row = { ...columns, id: randomUUID(), authorId, createdAt: ctx.now() };
    await ctx.db.run(insert('posts', row));
    return getPost(ctx, viewer, row.id);
  });
}

export const updatePost = (ctx, viewer, id, patch) =>
  transaction(ctx, async (ctx) => {
    await ctx.db.run(sql`SELECT FROM posts WHERE id = ${id} FOR NO KEY UPDATE`);
    const post = await requireVisiblePost(ctx, viewer, id);
    requireEditable(ctx, post);

    const current = {
      text: post.text,
      linkUrl: post.linkUrl,
      mediaUrl: post.mediaId && ctx.mediaUrl(post.mediaId),
      posterUrl: post.posterId && ctx.mediaUrl(post.posterId),
    };
    const values = accept(postInput, patched(current, patch));
    const columns = await buildColumns(ctx, viewer, post, values);
    const hasChanges = Object.entries(columns).some(([column, value]) => value !== post[column]);
    if (hasChanges) await ctx.db.run(update('posts', id, { ...columns, editedAt: ctx.now() }));
    return getPost(ctx, viewer, id);
  });

/** Deletes a post with its files and notifications. The caller has checked permission. */
export const purgePost = (ctx, id) =>
  ctx.db.run(sql`
    WITH post AS (DELETE FROM posts WHERE id = ${id} RETURNING *),
      files AS (DELETE FROM media USING post WHERE media.id IN (media_id, poster_id))
    DELETE FROM notifications USING post WHERE actor_id = author_id AND subject_id = post.id`);

export async function deletePost(ctx, viewer, id) {
  const { isOwn } = await requireVisiblePost(ctx, viewer, id);
  if (!isOwn) throw new Refusal('not_yours');
  await purgePost(ctx, id);
}
