import { ensureCapacity } from './arrays.js';
import { Column } from './column.js';
import { findCellEnd } from './entry.js';
import { Facet } from './facet.js';
import { RowAllocator } from './rowAllocator.js';
import { RowSet } from './rowSet.js';
import { RowSetPool } from './rowSetPool.js';
import { UuidColumn } from './uuidColumn.js';
import { WordIndex } from './wordIndex.js';

// Within both limits, reading the rows' own words is cheaper than reading the inverted index.
const MAX_SCAN = { rowCount: 3000, tableFraction: 0.1 };

/** Rows are partitioned by a shape's first two fields, which are its most used filters. */
function getPartition(entry, firstFieldStart, entryEnd) {
  const secondFieldStart = findCellEnd(entry, firstFieldStart, entryEnd) + 1;
  return entry.slice(firstFieldStart, findCellEnd(entry, secondFieldStart, entryEnd));
}

/** The listings of one list, in memory. Sets from it may hold unlisted rows: `and` them with a scope. */
export class Table {
  listed = new RowSet();
  #allocator;
  #versionBySlot;
  #columnList;
  #words;
  #facets = new Map();
  #setPool = new RowSetPool();
  #year;

  /** `shape` is one of `SHAPES`. `capacity` is the number of rows to allocate memory for. */
  constructor(shape, { capacity = 0, rowsPerChunk = 1 } = {}) {
    this.shape = shape;
    this.times = new Float64Array(capacity);
    this.columns = Object.fromEntries(shape.fields.map((field) => [field, new Column(capacity)]));
    this.#columnList = Object.values(this.columns);
    this.#allocator = new RowAllocator({ capacity, rowsPerChunk });
    this.ids = new UuidColumn(capacity);
    this.#versionBySlot = new Int32Array(capacity);
    this.#words = new WordIndex(capacity, shape.texts.length);
  }

  /** Returns 0, which is in no scope, if `slot` has never been listed. */
  getRow(slot) {
    return this.#allocator.getRow(slot);
  }

  /**
   * Applies a row of `listings`, unless the table already has that version or a later one. `start`
   * and `end` select part of `entry`, because a sliced string is slower to read.
   */
  upsertListing({ slot, version, id, entry }, start = 0, end = entry?.length) {
    this.#versionBySlot = ensureCapacity(this.#versionBySlot, slot);
    if (version <= this.#versionBySlot[slot]) return;
    this.#versionBySlot[slot] = version;
    this.listed.delete(this.getRow(slot));
    if (entry === null) return;

    // No array of offsets: V8 sometimes allocates every such array in the old generation.
    let cellEnd = findCellEnd(entry, start, end);
    const row = this.#allocator.assignRow(slot, getPartition(entry, cellEnd + 1, end));
    this.listed.add(row);
    this.times = ensureCapacity(this.times, row);
    this.times[row] = Number(entry.slice(start, cellEnd));
    this.ids.setUuid(row, id);
    for (const column of this.#columnList) {
      const cellStart = cellEnd + 1;
      cellEnd = findCellEnd(entry, cellStart, end);
      column.setCell(row, entry, cellStart, cellEnd);
    }
    this.#words.setCells(row, entry, cellEnd + 1, end);
  }

  /** Invalidates the sets that the table and its facets have returned, and reuses their memory. */
  releaseSets() {
    this.#setPool.releaseSets();
  }

  #createSet(rows) {
    const set = this.#setPool.acquireSet(this.times.length);
    for (const row of rows) set.add(row);
    return set;
  }

  valueAt(row, field) {
    const { values, codes } = this.columns[field];
    return values[codes[row]];
  }

  #facet(key, field, optionsOf) {
    if (!this.#facets.has(key)) {
      this.#facets.set(key, new Facet(this.columns[field], optionsOf, this.#setPool));
    }
    return this.#facets.get(key);
  }

  #clearFacets() {
    this.#facets.clear();
    for (const column of Object.values(this.columns)) column.removeChangeListeners();
  }

  /** Age bands depend on the year of `now`, so facets are rebuilt when it changes. */
  getFacet(filter, now) {
    if (this.#year !== now.getUTCFullYear()) this.#clearFacets();
    this.#year = now.getUTCFullYear();
    const { field, optionsOf } = this.shape.facets[filter];
    return this.#facet(filter, field, (value) => optionsOf(value, now));
  }

  /** Builds the bitmaps of every filter's common options, so that searches need not. */
  buildCommonBitmaps(now) {
    const rows = this.listed.toArray();
    for (const filter of Object.keys(this.shape.facets)) {
      this.getFacet(filter, now).buildCommonBitmaps(rows);
    }
  }

  /** The rows whose value passes `test`. For a field with few distinct values. */
  where(field, test) {
    const column = this.columns[field];
    return this.#facet(column, field, (value) => [value]).findRows(column.values.filter(test));
  }

  /**
   * The rows of `scope` in which each of `queries`, a `{ phrase, allowsTypo, isComplete }`, matches
   * one of `texts`. It is fastest with the rarest phrase first.
   */
  findPhrases(scope, texts, queries) {
    const words = this.#words;
    const textIndexes = texts.map((text) => this.shape.texts.indexOf(text));
    const [firstQuery, ...otherQueries] = queries.map((query) => ({ ...query, textIndexes }));
    const scanLimit = Math.min(
      MAX_SCAN.rowCount,
      this.#allocator.rowCount * MAX_SCAN.tableFraction,
    );

    let rows = scope.hasMoreRowsThan(scanLimit)
      ? words.findRows(firstQuery, scope)
      : words.filterRows(firstQuery, scope.toArray());
    for (const query of otherQueries) {
      rows =
        rows.length > scanLimit
          ? words.findRows(query, this.#createSet(rows))
          : words.filterRows(query, rows);
    }
    return rows.length > 0 ? this.#createSet(rows) : new RowSet();
  }
}
