import { createYouthListing } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { saveListings } from '../finding/relisting.js';
import { selectYouth } from './store.js';

/** The row lock serializes a change to the representative with a change to the academy. */
async function relistYouthWhere(ctx, condition) {
  const lockedRows = await ctx.db.many(sql`
    SELECT FROM youth_profiles WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`);
  if (lockedRows.length === 0) return;

  const rows = await ctx.db.many(sql`SELECT * FROM ${selectYouth(ctx)} WHERE ${condition}`);
  const records = rows.map((youth) => ({
    id: youth.id,
    ownerId: youth.representativeProfileId,
    listing: createYouthListing(youth),
  }));
  await saveListings(ctx, 'youth', records);
}

export const relistYouth = (ctx, id) => relistYouthWhere(ctx, sql`id = ${id}`);

export const relistRepresentedYouth = (ctx, profileId) =>
  relistYouthWhere(ctx, sql`representative_profile_id = ${profileId}`);

export const relistAcademyYouth = (ctx, pageId) =>
  relistYouthWhere(ctx, sql`academy_page_id = ${pageId}`);
