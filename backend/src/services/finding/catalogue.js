import { SHAPES } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { Table } from './engine/table.js';

const SLOTS_PER_READ = 2000;

async function load(db, list) {
  const table = new Table(SHAPES[list]);
  const { last } = await db.one(sql`SELECT max(slot) AS last FROM listings WHERE list = ${list}`);
  // From the last slot down, so that the table's arrays are made once, at their full length.
  for (let top = last; top > 0; top -= SLOTS_PER_READ) {
    const listings = await db.many(sql`
      SELECT slot, version, id, entry FROM listings
      WHERE list = ${list} AND slot <= ${top} AND slot > ${top - SLOTS_PER_READ} ORDER BY slot DESC`);
    for (const listing of listings) table.put(listing);
  }
  return table;
}

/**
 * SQL: listings written by transactions that `snapshot` could not see. The upper bound passes over
 * stamps from another server's future, which a restored dump may hold.
 */
const writtenSince = (snapshot) => sql`
  SELECT list, slot, version, id, entry FROM listings
  WHERE stamp >= pg_snapshot_xmax(${snapshot}) AND stamp < pg_snapshot_xmax(pg_current_snapshot())
    OR stamp = ANY(ARRAY(SELECT pg_snapshot_xip(${snapshot})))`;

const slotsHiddenFrom = ({ accountId, actorId }, list) => sql`
  SELECT coalesce(json_agg(slot) FILTER (WHERE list = ${list}), '[]') FROM listings
  WHERE owner_id = ANY(ARRAY(SELECT id FROM hidden_actors(${accountId}, ${actorId})))`;

/** This process's copy of all listings. `db` must be outside any transaction. */
export async function openCatalogue(db) {
  let { seen } = await db.one(sql`SELECT pg_current_snapshot() AS seen`);
  const tables = {};
  for (const list of Object.keys(SHAPES)) tables[list] = await load(db, list);

  return {
    /**
     * Catches up with everything committed so far, then gives `look` a list's table and the rows
     * that the viewer may know of. `look` must not wait: the table moves on with the next call.
     */
    async read(list, viewer, look) {
      const { snapshot, written, hidden } = await db.one(sql`
        SELECT pg_current_snapshot() AS snapshot, (${slotsHiddenFrom(viewer, list)}) AS hidden,
          (SELECT coalesce(json_agg(listing), '[]') FROM (${writtenSince(seen)}) AS listing) AS written`);
      for (const listing of written) tables[listing.list].put(listing);
      seen = snapshot;
      return look(tables[list], tables[list].listed.without(hidden));
    },
  };
}
