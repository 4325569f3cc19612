import { insert, sql } from '../../db/sql.js';
import { reachPage } from '../pages/reading.js';
import { listParties } from '../parties.js';
import { requireOwnProfile } from '../profiles/reading.js';

export async function hideFrom(ctx, viewer, { id: profileId, pageId }) {
  await requireOwnProfile(ctx, viewer, profileId);
  // As no actor, since a block must not stand in the way of hiding from the page's members too.
  await reachPage(ctx, { ...viewer, actorId: null }, pageId);
  await ctx.db.run(
    sql`${insert('hidden_from', { profileId, pageId, createdAt: ctx.now() })} ON CONFLICT DO NOTHING`,
  );
}

export async function stopHidingFrom(ctx, viewer, { id: profileId, pageId }) {
  await requireOwnProfile(ctx, viewer, profileId);
  await ctx.db.run(
    sql`DELETE FROM hidden_from WHERE profile_id = ${profileId} AND page_id = ${pageId}`,
  );
}

export async function listHiddenFrom(ctx, viewer, profileId, paging) {
  await requireOwnProfile(ctx, viewer, profileId);
  const pages = sql`SELECT page_id AS id, created_at AS sort_at FROM hidden_from WHERE profile_id = ${profileId}`;
  return listParties(ctx, viewer, pages, paging);
}
