import { shortlistInput } from '@levelpitch/domain/inputs/hiring.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql, update } from '../../db/sql.js';
import { emitHiringChange } from '../applications/events.js';
import { actAsPage, requireMember } from '../pages/reading.js';
import { lockPage } from '../pages/revise.js';
import { getProfileCards, isReachableBy } from '../profiles/reading.js';

const PREVIEW_COUNT = 3;

/** SQL: the entries whose profile the page may see now. `id` is the profile's. Add `AND …`. */
export const selectVisibleEntries = (pageViewer, shortlistId) => sql`
  SELECT profiles.id, entry.note, entry.created_at AS sort_at
  FROM shortlist_entries AS entry JOIN profiles ON profiles.id = entry.profile_id
  WHERE entry.shortlist_id = ${shortlistId} AND ${isReachableBy(pageViewer)}`;

const selectShortlists = (pageViewer) => sql`
  SELECT id, page_id, name,
    ARRAY(
      SELECT id FROM (${selectVisibleEntries(pageViewer, sql`shortlists.id`)}) AS entries
      ORDER BY sort_at DESC, id DESC
    ) AS profile_ids
  FROM shortlists WHERE page_id = ${pageViewer.actorId}`;

/** Returns the viewer acting as the shortlist's page. Anyone but a member gets `not_found`. */
export async function requireShortlistMember(ctx, viewer, shortlistId) {
  const page = await ctx.db.one(sql`
    SELECT pages.id, pages.verified FROM shortlists
    JOIN page_members USING (page_id) JOIN pages ON pages.id = page_id
    WHERE shortlists.id = ${shortlistId} AND account_id = ${viewer.accountId}`);
  return actAsPage(viewer, found(page));
}

const listNewestProfileIds = ({ profileIds }) => profileIds.slice(0, PREVIEW_COUNT);

export async function listShortlists(ctx, viewer, pageId) {
  const pageViewer = actAsPage(viewer, await requireMember(ctx, viewer, pageId));
  const shortlists = await ctx.db.many(
    sql`${selectShortlists(pageViewer)} ORDER BY created_at DESC, id`,
  );
  // Fields follow `viewer`, because an unlock holds only while the page is the acting actor.
  const cards = await getProfileCards(ctx, viewer, shortlists.flatMap(listNewestProfileIds));
  return shortlists.map((shortlist) => ({
    ...shortlist,
    newestProfiles: listNewestProfileIds(shortlist).flatMap((id) => cards.get(id) ?? []),
  }));
}

export async function getShortlist(ctx, viewer, id) {
  const pageViewer = await requireShortlistMember(ctx, viewer, id);
  return found(await ctx.db.one(sql`${selectShortlists(pageViewer)} AND id = ${id}`));
}

export async function createShortlist(ctx, viewer, pageId, input) {
  await requireMember(ctx, viewer, pageId);
  const { name } = accept(shortlistInput, input);

  return transaction(ctx, async (ctx) => {
    await lockPage(ctx, pageId);
    const { count } = await ctx.db.one(
      sql`SELECT count(*) FROM shortlists WHERE page_id = ${pageId}`,
    );
    requireBelowLimit(count, MAX_COUNT.shortlists);

    const { id } = await ctx.db.one(
      sql`${insert('shortlists', { pageId, name, createdAt: ctx.now() })} RETURNING id`,
    );
    await emitHiringChange(ctx, pageId);
    return { id, pageId, name, profileIds: [] };
  });
}

export async function renameShortlist(ctx, viewer, id, input) {
  const pageViewer = await requireShortlistMember(ctx, viewer, id);
  await ctx.db.run(update('shortlists', id, accept(shortlistInput, input)));
  await emitHiringChange(ctx, pageViewer.actorId);
  return getShortlist(ctx, viewer, id);
}

export async function deleteShortlist(ctx, viewer, id) {
  const pageViewer = await requireShortlistMember(ctx, viewer, id);
  await ctx.db.run(sql`DELETE FROM shortlists WHERE id = ${id}`);
  await emitHiringChange(ctx, pageViewer.actorId);
}
