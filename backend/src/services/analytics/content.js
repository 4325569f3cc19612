import { sql } from '../../db/sql.js';
import { requireActor } from '../accounts/viewer.js';
import { listAuthorPosts } from '../feed/reading.js';
import { listPageOpenings } from '../openings/reading.js';

/** Adds its all-time `viewCount` to each item of a list. `column` of `views` holds the item's id. */
async function addViewCounts(ctx, column, { data, meta: { nextCursor } }) {
  const rows = await ctx.db.many(sql`
    SELECT ${column} AS item_id, count(*) FROM views
    WHERE ${column} = ANY(${data.map(({ id }) => id)}) GROUP BY 1`);
  const counts = new Map(rows.map(({ itemId, count }) => [itemId, count]));
  return {
    data: data.map((item) => ({ ...item, viewCount: counts.get(item.id) ?? 0 })),
    meta: { nextCursor },
  };
}

export async function listPostStatistics(ctx, viewer, paging) {
  const posts = await listAuthorPosts(ctx, viewer, requireActor(viewer), paging);
  return addViewCounts(ctx, sql`post_id`, posts);
}

export async function listOpeningStatistics(ctx, viewer, paging) {
  const query = { ...paging, status: ['open', 'closed'] };
  const openings = await listPageOpenings(ctx, viewer, requireActor(viewer), query);
  return addViewCounts(ctx, sql`opening_id`, openings);
}
