import { randomUUID } from 'node:crypto';
import { commentInput } from '@levelpitch/domain/inputs/post.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { listNewestFirst } from '../../db/paging.js';
import { insert, sql, update } from '../../db/sql.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { sendNotifications } from '../notifications/notify.js';
import { requireNotHiding } from '../privacy/hidden.js';
import {
  isActorVisible,
  isCommentVisible,
  isOwnActor,
  loadAuthors,
  requireEditable,
  serializeAuthoredRow,
} from './authors.js';
import { lockVisiblePost, requireVisiblePost } from './reading.js';

/** SQL: the comments that the viewer may see. The caller appends `AND …`. */
const selectVisibleComments = (viewer) => sql`
  SELECT comments.*, comments.created_at AS sort_at,
    ${isOwnActor(viewer, sql`comments.author_id`)} AS is_own,
    ${isOwnActor(viewer, sql`posts.author_id`)} AS is_on_own_post
  FROM comments JOIN posts ON posts.id = post_id
  WHERE ${isCommentVisible(viewer)} AND ${isActorVisible(viewer, sql`posts.author_id`)}`;

const canDeleteComment = ({ isOwn, isOnOwnPost }) => isOwn || isOnOwnPost;

async function serializeComments(ctx, viewer, rows) {
  const authors = await loadAuthors(ctx, viewer, rows);
  return rows
    .filter(({ authorId }) => authors.has(authorId))
    .map((row) => ({
      ...serializeAuthoredRow(ctx, row, authors.get(row.authorId)),
      postId: row.postId,
      canDelete: canDeleteComment(row),
    }));
}

/** Returns the stored comment, or throws `not_found` if the viewer may not see it. */
export const requireVisibleComment = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`${selectVisibleComments(viewer)} AND comments.id = ${id}`));

async function serializeComment(ctx, viewer, row) {
  const [comment] = await serializeComments(ctx, viewer, [row]);
  return found(comment);
}

export const getComment = async (ctx, viewer, id) =>
  serializeComment(ctx, viewer, await requireVisibleComment(ctx, viewer, id));

export async function listComments(ctx, viewer, postId, paging) {
  requireConfirmedEmail(viewer);
  await requireVisiblePost(ctx, viewer, postId);
  const query = sql`${selectVisibleComments(viewer)} AND post_id = ${postId}`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  return { data: await serializeComments(ctx, viewer, rows), meta };
}

export async function createComment(ctx, viewer, postId, input) {
  requireConfirmedEmail(viewer);
  const authorId = requireActor(viewer);
  const { text } = accept(commentInput, input);
  const row = { id: randomUUID(), postId, authorId, text, createdAt: ctx.now(), editedAt: null };

  return transaction(ctx, async (ctx) => {
    const post = await lockVisiblePost(ctx, viewer, postId);
    const notification = {
      kind: 'post_commented',
      actorId: post.authorId,
      sourceId: authorId,
      subjectId: postId,
    };
    const [comment] = await awaitInOrder([
      serializeComment(ctx, viewer, { ...row, isOwn: true }),
      requireNotHiding(ctx, authorId, post.authorId),
      // Also for a member's own profile, which a missing notification would link to the page.
      authorId !== post.authorId && sendNotifications(ctx, notification),
      ctx.db.run(insert('comments', row)),
    ]);
    return comment;
  });
}

export async function updateComment(ctx, viewer, id, input) {
  const comment = await requireVisibleComment(ctx, viewer, id);
  requireEditable(ctx, comment);
  const { text } = accept(commentInput, input);
  if (text === comment.text) return serializeComment(ctx, viewer, comment);

  const changes = { text, editedAt: ctx.now() };
  const updated = found(await ctx.db.one(sql`${update('comments', id, changes)} RETURNING *`));
  return serializeComment(ctx, viewer, { ...comment, ...updated });
}

/**
 * Deletes a comment and, if it was its author's last on the post, the notifications that name
 * them. The caller has checked permission.
 */
export const purgeComment = (ctx, id) =>
  ctx.db.run(sql`
    WITH deleted AS (DELETE FROM comments WHERE id = ${id} RETURNING *)
    DELETE FROM notifications USING deleted
    WHERE source_id = deleted.author_id AND subject_id = deleted.post_id AND NOT EXISTS (
      SELECT FROM comments
      WHERE post_id = deleted.post_id AND author_id = deleted.author_id AND id <> deleted.id
    )`);

export async function deleteComment(ctx, viewer, id) {
  const comment = await requireVisibleComment(ctx, viewer, id);
  if (!canDeleteComment(comment)) throw new Refusal('not_yours');
  await purgeComment(ctx, id);
}
