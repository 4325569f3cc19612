import {
  openingListing,
  pageListing,
  personListing,
  SHAPES,
} from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { entryOf } from './engine/entry.js';

/**
 * Upserts `records`, each `{ id, ownerId, listing }`; a null `listing` removes it from the list.
 * Call it in the transaction that changes the source rows, while their lock is held.
 */
export async function saveListings(ctx, list, records) {
  const ids = records.map(({ id }) => id);
  const ownerIds = records.map(({ ownerId }) => ownerId);
  const entries = records.map(({ listing }) => entryOf(SHAPES[list], listing));
  await ctx.db.run(sql`
    INSERT INTO listings AS stored (list, slot, id, owner_id, entry)
    SELECT ${list}, coalesce(slot, nextval(${`${list}_slots`})), id, owner_id, entry
    FROM (
      SELECT *, (SELECT slot FROM listings WHERE id = input.id)
      FROM unnest(${ids}::uuid[], ${ownerIds}::uuid[], ${entries}::text[]) AS input (id, owner_id, entry)
    ) AS input_with_slot
    WHERE slot IS NOT NULL OR entry IS NOT NULL
    ON CONFLICT (id) DO UPDATE SET entry = excluded.entry, version = stored.version + 1, stamp = DEFAULT
    WHERE stored.entry IS DISTINCT FROM excluded.entry`);
}

export const buildProfileRecord = (profile, now) => ({
  id: profile.id,
  ownerId: profile.id,
  listing: personListing(profile, now),
});

export const buildPageRecord = (page) => ({
  id: page.id,
  ownerId: page.id,
  listing: pageListing(page),
});

export const buildOpeningRecord = (opening, page) => ({
  id: opening.id,
  ownerId: page.id,
  listing: openingListing(opening, page),
});

export const relistProfiles = (ctx, profiles) =>
  saveListings(
    ctx,
    'people',
    profiles.map((profile) => buildProfileRecord(profile, ctx.now)),
  );

export const relistOpening = (ctx, opening, page) =>
  saveListings(ctx, 'board', [buildOpeningRecord(opening, page)]);

/** Also relists `openOpenings`, because their listings include the page's name and badge. */
export const relistPage = (ctx, page, openOpenings) =>
  saveListings(ctx, 'board', [
    buildPageRecord(page),
    ...openOpenings.map((opening) => buildOpeningRecord(opening, page)),
  ]);
