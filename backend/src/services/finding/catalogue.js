import { setImmediate } from 'node:timers/promises';
import { SHAPES } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { Table } from './engine/table.js';

const SLOTS_PER_BATCH = 500;
// No entry contains it.
const LINE_END = '\n';
const ROWS_PER_CHUNK = 1024;
// Leaves room for partly filled chunks and for new listings.
const CAPACITY_FACTOR = 1.05;

// One value for each column. With an object for each listing of a batch, V8 sometimes allocates them
// all in the old generation, which adds about 60 MB at 1,000,000 listings.
const fetchBatch = (db, list, offset) =>
  db.one(sql`
    SELECT coalesce(json_agg(slot), '[]') AS slots, json_agg(version) AS versions, json_agg(id) AS ids,
      string_agg(concat(entry, ${LINE_END}::text), '') AS entry_lines
    FROM listings WHERE list = ${list} AND slot > ${offset} AND slot <= ${offset + SLOTS_PER_BATCH}`);

function upsertBatch(table, { slots, versions, ids, entryLines }) {
  let start = 0;
  slots.forEach((slot, index) => {
    const end = entryLines.indexOf(LINE_END, start);
    const entry = start < end ? entryLines : null;
    table.upsertListing({ slot, version: versions[index], id: ids[index], entry }, start, end);
    start = end + 1;
  });
}

async function loadTable(db, list) {
  const { maxSlot } = await db.one(
    sql`SELECT coalesce(max(slot), 0) AS max_slot FROM listings WHERE list = ${list}`,
  );
  const capacity = Math.ceil(maxSlot * CAPACITY_FACTOR);
  const table = new Table(SHAPES[list], { capacity, rowsPerChunk: ROWS_PER_CHUNK });
  let batch = await fetchBatch(db, list, 0);
  for (let offset = 0; offset < maxSlot; offset += SLOTS_PER_BATCH) {
    const nextBatch = fetchBatch(db, list, offset + SLOTS_PER_BATCH);
    // Lets the pool send that query, so that PostgreSQL runs it while this batch is parsed.
    await Promise.race([setImmediate(), nextBatch]);
    upsertBatch(table, batch);
    batch = await nextBatch;
  }
  return table;
}

const slotsHiddenFrom = ({ accountId, actorId }, list) => sql`
  SELECT coalesce(json_agg(slot) FILTER (WHERE list = ${list}), '[]') FROM listings
  WHERE owner_id = ANY(ARRAY(SELECT id FROM hidden_actors(${accountId}, ${actorId})))`;

/** This process's copy of all listings. `db` must be outside any transaction. */
export async function openCatalogue(db) {
  let { lastSnapshot } = await db.one(sql`SELECT pg_current_snapshot() AS last_snapshot`);
  const tables = {};
  for (const list of Object.keys(SHAPES)) tables[list] = await loadTable(db, list);

  return {
    buildCommonBitmaps(now) {
      for (const table of Object.values(tables)) table.buildCommonBitmaps(now);
    },

    /**
     * Applies all committed changes, then calls `callback(table, visibleRows)` for `list` and
     * `viewer`. `callback` must be synchronous, because the next call modifies the table.
     */
    async read(list, viewer, callback) {
      const { snapshot, changedListings, hiddenSlots } = await db.one(sql`
        SELECT pg_current_snapshot() AS snapshot, (${slotsHiddenFrom(viewer, list)}) AS hidden_slots,
          get_changed_listings(${lastSnapshot}) AS changed_listings`);
      for (const listing of changedListings) tables[listing.list].upsertListing(listing);
      lastSnapshot = snapshot;
      const table = tables[list];
      return callback(table, table.listed.without(hiddenSlots.map((slot) => table.getRow(slot))));
    },
  };
}
