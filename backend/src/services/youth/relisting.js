import { createYouthListing } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { saveListings } from '../finding/relisting.js';
import { selectYouth } from './store.js';

/** Returns the ids. The lock serializes a change to the representative with one to the academy. */
async function lockYouth(ctx, condition) {
  const rows = await ctx.db.many(sql`
    SELECT id FROM youth_profiles WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`);
  return rows.map(({ id }) => id);
}

export const lockRepresentedYouth = (ctx, accountId) =>
  lockYouth(
    ctx,
    sql`representative_profile_id IN (SELECT id FROM profiles WHERE account_id = ${accountId})`,
  );

/** Returns the rows of `selectYouth` for `ids`. */
export async function relistLockedYouth(ctx, ids) {
  if (ids.length === 0) return [];
  const rows = await ctx.db.many(sql`SELECT * FROM ${selectYouth(ctx)} WHERE id = ANY(${ids})`);
  const records = rows.map((youth) => ({
    id: youth.id,
    ownerId: youth.representativeProfileId,
    listing: createYouthListing(youth),
  }));
  await saveListings(ctx, 'youth', records);
  return rows;
}

/** Call it after writing the row `id`, which locks it. Returns that row of `selectYouth`. */
export async function relistYouth(ctx, id) {
  const [youth] = await relistLockedYouth(ctx, [id]);
  return youth;
}

export const relistAcademyYouth = async (ctx, pageId) =>
  relistLockedYouth(ctx, await lockYouth(ctx, sql`academy_page_id = ${pageId}`));
