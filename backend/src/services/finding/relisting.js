import {
  openingListing,
  pageListing,
  personListing,
  SHAPES,
} from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { entryOf } from './engine/entry.js';

/**
 * Stores an owner's listings, given as `[id, listing]` pairs; a null listing leaves the list. Call
 * it in the transaction that changes their source, under its lock.
 */
export async function saveListings(ctx, list, ownerId, pairs) {
  const ids = pairs.map(([id]) => id);
  const entries = pairs.map(([, listing]) => entryOf(SHAPES[list], listing));
  await ctx.db.run(sql`
    INSERT INTO listings AS held (list, slot, id, owner_id, entry)
    SELECT ${list}, coalesce(slot, nextval(${`${list}_slots`})), id, ${ownerId}, entry
    FROM (
      SELECT *, (SELECT slot FROM listings WHERE id = given.id)
      FROM unnest(${ids}::uuid[], ${entries}::text[]) AS given (id, entry)
    ) AS placed
    WHERE slot IS NOT NULL OR entry IS NOT NULL
    ON CONFLICT (id) DO UPDATE SET entry = excluded.entry, version = held.version + 1, stamp = DEFAULT
    WHERE held.entry IS DISTINCT FROM excluded.entry`);
}

export const relistProfile = (ctx, profile) =>
  saveListings(ctx, 'people', profile.id, [[profile.id, personListing(profile, ctx.now)]]);

export const relistOpening = (ctx, opening, page) =>
  saveListings(ctx, 'board', page.id, [[opening.id, openingListing(opening, page)]]);

/** A page's openings carry its name and badge, so they follow it. */
export async function relistPage(ctx, page) {
  const openings = await ctx.db.many(
    sql`SELECT * FROM openings WHERE page_id = ${page.id} AND status = 'open'`,
  );
  await saveListings(ctx, 'board', page.id, [
    [page.id, pageListing(page)],
    ...openings.map((opening) => [opening.id, openingListing(opening, page)]),
  ]);
}
