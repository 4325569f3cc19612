import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { buildPageQuery, listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { isActorVisible } from './authors.js';
import { selectPosts, serializePosts } from './reading.js';

const AUTHOR_POSTS = sql`SELECT id, created_at AS sort_at FROM posts WHERE author_id = author.id`;

/**
 * SQL: the ids of the feed's next `rowCount` posts. They can only come from the `rowCount` authors
 * whose latest post is newest, so each followee costs one index probe however much they posted.
 */
function selectFeedPostIds(viewer, cursor, rowCount) {
  // OFFSET 0 keeps the visibility check above the sort, where it stops after `rowCount` authors.
  const authorsByLatestPost = sql`
    SELECT author.id, latest.sort_at, latest.id AS post_id
    FROM (
      SELECT followee_id AS id FROM follows WHERE follower_id = ${viewer.actorId} AND NOT is_ended
      UNION ALL SELECT ${viewer.actorId}::uuid
    ) AS author,
    LATERAL (${buildPageQuery(AUTHOR_POSTS, cursor, sql`1`)}) AS latest
    ORDER BY sort_at DESC, post_id DESC OFFSET 0`;

  return sql`
    SELECT post.id
    FROM (
      SELECT id FROM (${authorsByLatestPost}) AS ranked
      WHERE ${isActorVisible(viewer, sql`ranked.id`)}
      ORDER BY sort_at DESC, post_id DESC LIMIT ${rowCount}
    ) AS author,
    LATERAL (${buildPageQuery(AUTHOR_POSTS, cursor, rowCount)}) AS post
    ORDER BY post.sort_at DESC, post.id DESC LIMIT ${rowCount}`;
}

/** The posts of the acting profile or page and of those that it follows, newest first. */
export async function listFeed(ctx, viewer, { cursor, limit = PAGE_SIZE.usual } = {}) {
  const postIds = selectFeedPostIds(viewer, cursor, limit + 1);
  const query = sql`${selectPosts(viewer)} WHERE id = ANY(ARRAY(${postIds}))`;
  const { rows, meta } = await listNewestFirst(ctx, query, { limit });
  return { data: await serializePosts(ctx, viewer, rows), meta };
}
