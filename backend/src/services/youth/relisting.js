import { createYouthListing } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { saveListings } from '../finding/relisting.js';
import { selectYouth } from './store.js';

/** Relists the locked youth profiles that match `condition`, and returns their rows. */
async function relistLockedYouth(ctx, condition) {
  const rows = await ctx.db.many(sql`SELECT * FROM ${selectYouth(ctx)} WHERE ${condition}`);
  const records = rows.map((youth) => ({
    id: youth.id,
    ownerId: youth.representativeProfileId,
    listing: createYouthListing(youth),
  }));
  await saveListings(ctx, 'youth', records);
  return rows;
}

/** The row lock serializes a change to the representative with a change to the academy. */
async function relistYouthWhere(ctx, condition) {
  const lockedRows = await ctx.db.many(sql`
    SELECT FROM youth_profiles WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`);
  if (lockedRows.length > 0) await relistLockedYouth(ctx, condition);
}

/** Call it after writing the row `id`, which locks it. Returns that row of `selectYouth`. */
export async function relistYouth(ctx, id) {
  const [youth] = await relistLockedYouth(ctx, sql`id = ${id}`);
  return youth;
}

export const relistRepresentedYouth = (ctx, profileIds) =>
  relistYouthWhere(ctx, sql`representative_profile_id = ANY(${profileIds})`);

export const relistAcademyYouth = (ctx, pageId) =>
  relistYouthWhere(ctx, sql`academy_page_id = ${pageId}`);
