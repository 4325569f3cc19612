import { listNewestFirst } from '../../db/paging.js';
import { insert, sql } from '../../db/sql.js';
import { actingProfile, withFit } from '../finding/ownFit.js';
import { openingsShownTo, reachOpening, toOpeningCard } from './reading.js';

export async function saveOpening(ctx, viewer, openingId) {
  await reachOpening(ctx, viewer, openingId);
  const row = { accountId: viewer.accountId, openingId, createdAt: ctx.now() };
  await ctx.db.run(sql`${insert('saved_openings', row)} ON CONFLICT DO NOTHING`);
}

export async function unsaveOpening(ctx, { accountId }, openingId) {
  await ctx.db.run(
    sql`DELETE FROM saved_openings WHERE account_id = ${accountId} AND opening_id = ${openingId}`,
  );
}

export async function listSavedOpenings(ctx, viewer, paging) {
  const saved = sql`
    SELECT shown.*, saved_openings.created_at AS sort_at
    FROM saved_openings JOIN (${openingsShownTo(ctx, viewer)}) AS shown ON shown.id = opening_id
    WHERE account_id = ${viewer.accountId}`;
  const [{ rows, meta }, profile] = await Promise.all([
    listNewestFirst(ctx, saved, paging),
    actingProfile(ctx, viewer),
  ]);
  return { data: rows.map((row) => withFit(toOpeningCard(ctx, row), profile)), meta };
}
