import { setImmediate } from 'node:timers/promises';
import { SHAPES } from '@levelpitch/domain/finding/listings.js';
import { sql } from '../../db/sql.js';
import { Table } from './engine/table.js';
import { runExclusively } from './searchQueue.js';

const SLOTS_PER_BATCH = 500;
// No entry contains it.
const LINE_END = '\n';
// Larger chunks are read faster, but each partition leaves one partly empty.
const CHUNK = { minRows: 1024, tableFraction: 0.003 };
// Leaves room for partly filled chunks and for new listings.
const CAPACITY_FACTOR = 1.07;
const NO_ROWS = sql`SELECT WHERE false`;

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
  const chunkScale = Math.max(1, Math.round((maxSlot * CHUNK.tableFraction) / CHUNK.minRows));
  const table = new Table(SHAPES[list], { capacity, rowsPerChunk: chunkScale * CHUNK.minRows });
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

/** The number of transactions that had ended at `snapshot`, whose text is `xmin:xmax:running,…`. */
function countEndedTransactions(snapshot) {
  const [, xmax, ...runningIds] = snapshot.match(/\d+/g);
  return Number(xmax) - runningIds.length;
}

const fetchChanges = (db, lastSnapshot, { list, hiddenOwnerQuery, extraQuery = NO_ROWS }) =>
  db.one(sql`
    SELECT pg_current_snapshot() AS snapshot, get_changed_listings(${lastSnapshot}) AS changed_listings,
      (
        SELECT coalesce(json_agg(slot) FILTER (WHERE list = ${list}), '[]') FROM listings
        WHERE owner_id = ANY(ARRAY(${hiddenOwnerQuery}))
      ) AS hidden_slots,
      (SELECT to_json(extra) FROM (${extraQuery}) AS extra) AS extra_row`);

/** This process's copy of all listings. `db` must be outside any transaction. */
export async function openCatalogue(db) {
  let { lastSnapshot } = await db.one(sql`SELECT pg_current_snapshot() AS last_snapshot`);
  let lastChangeSnapshot = lastSnapshot;
  const tables = {};
  for (const list of Object.keys(SHAPES)) tables[list] = await loadTable(db, list);

  /**
   * Applies all committed changes, then calls `callback(table, visibleRows, extraRow)`. Other calls
   * wait until it has settled, so it must not wait for I/O. `request` has the `list`, a
   * `hiddenOwnerQuery` for the actors whose listings are not visible, and optionally an `extraQuery`
   * for one more row in the same round trip.
   */
  async function readList(request, callback) {
    const changeSnapshotAtStart = lastChangeSnapshot;
    const changes = await fetchChanges(db, lastSnapshot, request);
    const { snapshot, changedListings, hiddenSlots, extraRow } = changes;
    const isOvertaken =
      lastChangeSnapshot !== changeSnapshotAtStart &&
      countEndedTransactions(snapshot) < countEndedTransactions(lastChangeSnapshot);
    // The table is then newer than `hiddenSlots`, which may lack one of its listings.
    if (isOvertaken) return readList(request, callback);
    if (changedListings.length > 0) lastChangeSnapshot = snapshot;

    return runExclusively(() => {
      for (const listing of changedListings) tables[listing.list].upsertListing(listing);
      lastSnapshot = snapshot;
      const table = tables[request.list];
      table.releaseSets();
      const hiddenRows = hiddenSlots.map((slot) => table.getRow(slot));
      return callback(table, table.listed.without(hiddenRows), extraRow);
    });
  }

  return {
    readList,
    buildCommonBitmaps(now) {
      for (const table of Object.values(tables)) table.buildCommonBitmaps(now);
    },
  };
}
