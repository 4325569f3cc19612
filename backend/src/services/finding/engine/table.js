import { ensureCapacity } from './arrays.js';
import { Column } from './column.js';
import { cellsOf } from './entry.js';
import { Facet } from './facet.js';
import { RowSet } from './rowSet.js';
import { WordIndex } from './wordIndex.js';

// Within both limits, reading the rows' own words is cheaper than reading the inverted index.
const MAX_SCAN = { rowCount: 500, tableFraction: 0.1 };
const ID_BYTES = 16;
const ID_GROUPS = /(.{8})(.{4})(.{4})(.{4})/;

const each = (keys, make) => Object.fromEntries(keys.map((key) => [key, make(key)]));

/** The listings of one list, in memory. Sets from it may hold unlisted rows: `and` them with a scope. */
export class Table {
  listed = new RowSet();
  times = new Float64Array();
  #ids = new Uint8Array();
  #versions = new Int32Array();
  #texts;
  #cells;
  #facets = new Map();
  #year;

  /** `shape` is one of `SHAPES`. */
  constructor(shape) {
    this.shape = shape;
    this.columns = each(shape.fields, () => new Column());
    this.#texts = each(shape.texts, () => new WordIndex());
    this.#cells = [...Object.values(this.columns), ...Object.values(this.#texts)];
  }

  /** Applies a row of `listings`, unless the table already has that version or a later one. */
  upsertListing({ slot: row, version, id, entry }) {
    this.#versions = ensureCapacity(this.#versions, row);
    if (version <= this.#versions[row]) return;
    this.#versions[row] = version;
    if (entry === null) return this.listed.delete(row);

    const cells = cellsOf(entry);
    this.listed.add(row);
    this.times = ensureCapacity(this.times, row);
    this.times[row] = Number(cells[0]);
    this.#ids = ensureCapacity(this.#ids, (row + 1) * ID_BYTES);
    this.#ids.set(Buffer.from(id.replaceAll('-', ''), 'hex'), row * ID_BYTES);
    this.#cells.forEach((store, index) => store.set(row, cells[index + 1]));
  }

  idAt(row) {
    const bytes = Buffer.from(this.#ids.buffer, row * ID_BYTES, ID_BYTES);
    return bytes.toString('hex').replace(ID_GROUPS, '$1-$2-$3-$4-');
  }

  valueAt(row, field) {
    const { values, codes } = this.columns[field];
    return values[codes[row]];
  }

  #facet(key, field, optionsOf) {
    if (!this.#facets.has(key)) this.#facets.set(key, new Facet(this.columns[field], optionsOf));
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

  /** The rows whose value passes `test`. For a field with few distinct values. */
  where(field, test) {
    const column = this.columns[field];
    return this.#facet(column, field, (value) => [value]).findRows(column.values.filter(test));
  }

  /** The rows of `scope` in which any of `texts` matches `query`, which is `{ phrase, allowsTypo }`. */
  findPhrase(scope, texts, query) {
    const indexes = texts.map((text) => this.#texts[text]);
    const matches = RowSet.withCapacity(this.times.length);
    const scanLimit = Math.min(
      MAX_SCAN.rowCount,
      Math.floor(this.times.length * MAX_SCAN.tableFraction),
    );
    if (scope.hasMoreRowsThan(scanLimit)) {
      for (const index of indexes) index.collectRows(query, matches);
      return RowSet.intersect([matches, scope], matches);
    }
    for (const row of scope.toArray(new Int32Array(scanLimit))) {
      if (indexes.some((index) => index.hasPhrase(row, query))) matches.add(row);
    }
    return matches;
  }
}
