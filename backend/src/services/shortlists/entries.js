import { comparisonInput, shortlistNoteInput } from '@levelpitch/domain/inputs/hiring.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { listNewestFirst } from '../../db/paging.js';
import { insert, sql } from '../../db/sql.js';
import { emitHiringChange } from '../applications/events.js';
import {
  findProfilesForViewer,
  getProfileCards,
  requireReachableProfile,
  serializeProfile,
} from '../profiles/reading.js';
import { requireShortlistMember, selectVisibleEntries } from './shortlists.js';

export async function listEntries(ctx, viewer, shortlistId, paging) {
  const pageViewer = await requireShortlistMember(ctx, viewer, shortlistId);
  const query = selectVisibleEntries(pageViewer, shortlistId);
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  const profileIds = rows.map(({ id }) => id);
  // Fields follow `viewer`, because an unlock holds only while the page is the acting actor.
  const cards = await getProfileCards(ctx, viewer, profileIds);
  return { data: rows.map(({ id, note }) => ({ id, note, profile: cards.get(id) })), meta };
}

/** Returns the visible entries among `profileIds`, in that order, each with its whole profile. */
export async function compareEntries(ctx, viewer, shortlistId, input) {
  const pageViewer = await requireShortlistMember(ctx, viewer, shortlistId);
  const { profileIds } = accept(comparisonInput, input);
  const rows = await ctx.db.many(sql`
    ${selectVisibleEntries(pageViewer, shortlistId)} AND profiles.id = ANY(${profileIds})
    ORDER BY array_position(${profileIds}::uuid[], profiles.id)`);
  const visibleIds = rows.map(({ id }) => id);
  const profiles = await findProfilesForViewer(ctx, viewer, visibleIds);
  return rows.map(({ id, note }) => ({
    id,
    note,
    profile: serializeProfile(ctx, viewer, found(profiles.get(id))),
  }));
}

export async function addEntry(ctx, viewer, { id: shortlistId, profileId }) {
  const pageViewer = await requireShortlistMember(ctx, viewer, shortlistId);
  await requireReachableProfile(ctx, pageViewer, profileId);

  await transaction(ctx, async (ctx) => {
    found(
      await ctx.db.one(sql`SELECT FROM shortlists WHERE id = ${shortlistId} FOR NO KEY UPDATE`),
    );
    // Hidden entries are not counted, or the limit would reveal them.
    const { count } = await ctx.db.one(sql`
      SELECT count(*) FROM (${selectVisibleEntries(pageViewer, shortlistId)}) AS entries
      WHERE id <> ${profileId}`);
    requireBelowLimit(count, MAX_COUNT.shortlistEntries);

    const row = { shortlistId, profileId, createdAt: ctx.now() };
    await ctx.db.run(sql`${insert('shortlist_entries', row)} ON CONFLICT DO NOTHING`);
    await emitHiringChange(ctx, pageViewer.actorId);
  });
}

export async function setEntryNote(ctx, viewer, { id: shortlistId, profileId }, input) {
  const pageViewer = await requireShortlistMember(ctx, viewer, shortlistId);
  await requireReachableProfile(ctx, pageViewer, profileId);
  const { note } = accept(shortlistNoteInput, input);
  found(
    await ctx.db.one(sql`
      UPDATE shortlist_entries SET note = ${note}
      WHERE shortlist_id = ${shortlistId} AND profile_id = ${profileId} RETURNING profile_id`),
  );
  await emitHiringChange(ctx, pageViewer.actorId);
}

export async function removeEntry(ctx, viewer, { id: shortlistId, profileId }) {
  const pageViewer = await requireShortlistMember(ctx, viewer, shortlistId);
  await ctx.db.run(sql`
    DELETE FROM shortlist_entries WHERE shortlist_id = ${shortlistId} AND profile_id = ${profileId}`);
  await emitHiringChange(ctx, pageViewer.actorId);
}
