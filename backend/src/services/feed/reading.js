import { parseEmbed } from '@levelpitch/domain/embeds.js';
import { found } from '@levelpitch/domain/refusals.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { reachParty } from '../parties.js';
import {
  isActorCounted,
  isActorVisible,
  isCommentVisible,
  isOwnActor,
  loadAuthors,
  serializeAuthoredRow,
} from './authors.js';

/** SQL: the rows that `serializePosts` takes. The caller appends the WHERE clause. */
export const selectPosts = (viewer) => sql`
  SELECT posts.*, posts.created_at AS sort_at,
    ${isOwnActor(viewer, sql`posts.author_id`)} AS is_own,
    (
      SELECT json_build_object(
        'contentType', content_type, 'width', width, 'height', height,
        'durationMs', duration_ms, 'videoCodec', video_codec
      )
      FROM media WHERE media.id = posts.media_id
    ) AS media,
    (
      SELECT count(*) FROM reactions
      WHERE post_id = posts.id AND ${isActorCounted(viewer, sql`reactions.actor_id`)}
    ) AS reaction_count,
    (
      SELECT count(*) > 0 FROM reactions WHERE post_id = posts.id AND actor_id = ${viewer.actorId}
    ) AS has_reacted,
    (SELECT count(*) FROM comments WHERE post_id = posts.id AND ${isCommentVisible(viewer)}) AS comment_count
  FROM posts`;

function serializeMedia(ctx, { media, posterId }) {
  const isVideo = media.contentType.startsWith('video/');
  return {
    kind: isVideo ? 'video' : 'photo',
    ...media,
    posterUrl: isVideo && posterId ? ctx.mediaUrl(posterId) : null,
  };
}

export async function serializePosts(ctx, viewer, rows) {
  const authors = await loadAuthors(ctx, viewer, rows);
  return rows
    .filter(({ authorId }) => authors.has(authorId))
    .map((row) => ({
      ...serializeAuthoredRow(ctx, row, authors.get(row.authorId)),
      mediaUrl: row.mediaId && ctx.mediaUrl(row.mediaId),
      media: row.media && serializeMedia(ctx, row),
      linkUrl: row.linkUrl,
      embed: row.linkUrl && parseEmbed(row.linkUrl),
      reactionCount: row.reactionCount,
      hasReacted: row.hasReacted,
      commentCount: row.commentCount,
    }));
}

const selectVisiblePost = (viewer, id) => sql`
  SELECT *, ${isOwnActor(viewer, sql`posts.author_id`)} AS is_own FROM posts
  WHERE id = ${id} AND ${isActorVisible(viewer, sql`posts.author_id`)}`;

/** Returns the stored post with `isOwn`, or throws `not_found` if the viewer may not see it. */
export const requireVisiblePost = async (ctx, viewer, id) =>
  found(await ctx.db.one(selectVisiblePost(viewer, id)));

/** `requireVisiblePost` that also keeps the post from being deleted until the transaction ends. */
export const lockVisiblePost = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`${selectVisiblePost(viewer, id)} FOR KEY SHARE`));

export async function getPost(ctx, viewer, id) {
  const rows = await ctx.db.many(sql`
    ${selectPosts(viewer)} WHERE id = ${id} AND ${isActorVisible(viewer, sql`posts.author_id`)}`);
  const [post] = await serializePosts(ctx, viewer, rows);
  if (post?.authorProfileId) requireConfirmedEmail(viewer);
  return found(post);
}

export async function listAuthorPosts(ctx, viewer, authorId, paging) {
  await reachParty(ctx, viewer, authorId);
  const query = sql`${selectPosts(viewer)} WHERE author_id = ${authorId}`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  return { data: await serializePosts(ctx, viewer, rows), meta };
}
