import { reaching } from './arrays.js';
import { Column } from './column.js';
import { cellsOf } from './entry.js';
import { Facet } from './facet.js';
import { RowSet } from './rowSet.js';
import { WordIndex } from './wordIndex.js';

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

  /** Takes in a row of `listings`, unless it already has that version or a later one. */
  put({ slot: row, version, id, entry }) {
    this.#versions = reaching(this.#versions, row);
    if (version <= this.#versions[row]) return;
    this.#versions[row] = version;
    if (entry === null) return this.listed.delete(row);

    const cells = cellsOf(entry);
    this.listed.add(row);
    this.times = reaching(this.times, row);
    this.times[row] = Number(cells[0]);
    this.#ids = reaching(this.#ids, (row + 1) * ID_BYTES);
    this.#ids.set(Buffer.from(id.replaceAll('-', ''), 'hex'), row * ID_BYTES);
    this.#cells.forEach((holder, at) => holder.set(row, cells[at + 1]));
    for (const facet of this.#facets.values()) facet.refresh(row);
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

  /** A filter's facet. Age bands move with the year, so a facet lasts no longer. */
  facet(filter, now) {
    if (this.#year !== now.getUTCFullYear()) this.#facets.clear();
    this.#year = now.getUTCFullYear();
    const { field, optionsOf } = this.shape.facets[filter];
    return this.#facet(filter, field, (value) => optionsOf(value, now));
  }

  /** The rows whose value passes `test`. For a field with few distinct values. */
  where(field, test) {
    const column = this.columns[field];
    return this.#facet(column, field, (value) => [value]).rowsWith(column.values.filter(test));
  }

  /** The rows with a run of words in any of `texts`. */
  withWords(texts, run, matches) {
    const found = RowSet.withRoomFor(this.times.length);
    for (const text of texts) this.#texts[text].find(run, matches, found);
    return found;
  }
}
