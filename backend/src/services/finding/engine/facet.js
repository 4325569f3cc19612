import { ensureCapacity } from './arrays.js';
import { RowList } from './rowList.js';
import { RowSet } from './rowSet.js';
import { RowSetPool } from './rowSetPool.js';

// An option that matches less than this fraction of a table is stored as a `RowList`.
const RARE_OPTION_FRACTION = 0.015;
// For each facet. Past this limit, an option's bitmap is built again for every search.
const MAX_CACHED_BYTES = 8 * 2 ** 20;

// Reused by every count, because allocating it per search costs more than the counting.
let codeCountBuffer = new Int32Array();

/** The index of one filter over one column. `getOptions(value)` lists the options that match a value. */
export class Facet {
  #column;
  #getOptions;
  #setPool;
  #optionIds = new Map();
  // Each is `{ option, id }`.
  #sortedOptions = [];
  // The option ids of a code are in #optionIdList, from #offsets[code] up to #offsets[code + 1].
  #optionIdList = new Uint16Array();
  #offsets = new Int32Array(1);
  #indexedCodeCount = 0;
  // A `RowSet` or `RowList` that is updated on every change, or null if the option has neither.
  #rowsByOptionId = [];
  #cachedBytes = 0;

  constructor(column, getOptions, setPool = new RowSetPool()) {
    this.#column = column;
    this.#getOptions = getOptions;
    this.#setPool = setPool;
    column.addChangeListener((row, previousCode, code) => {
      // A new row starts with code 0 but is in no set, so that code is never skipped.
      if (code === previousCode && code !== 0) return;
      this.#indexNewValues();
      this.#forEachOptionId(previousCode, (id) => this.#rowsByOptionId[id]?.delete(row));
      this.#forEachOptionId(code, (id) => this.#rowsByOptionId[id]?.add(row));
    });
  }

  #indexNewValues() {
    const { values } = this.#column;
    for (let code = this.#indexedCodeCount; code < values.length; code++) {
      let offset = this.#offsets[code];
      for (const option of this.#getOptions(values[code])) {
        this.#optionIdList = ensureCapacity(this.#optionIdList, offset);
        this.#optionIdList[offset++] = this.#optionIds.get(option) ?? this.#addOption(option);
      }
      this.#offsets = ensureCapacity(this.#offsets, code + 1);
      this.#offsets[code + 1] = offset;
    }
    this.#indexedCodeCount = values.length;
  }

  #addOption(option) {
    const optionId = this.#rowsByOptionId.push(null) - 1;
    this.#optionIds.set(option, optionId);
    return optionId;
  }

  #forEachOptionId(code, callback) {
    for (let offset = this.#offsets[code]; offset < this.#offsets[code + 1]; offset++) {
      callback(this.#optionIdList[offset]);
    }
  }

  #cacheRows(optionId, rows) {
    this.#rowsByOptionId[optionId] = rows;
    this.#cachedBytes += rows.byteLength;
  }

  #buildBitmap(optionId) {
    const { codes, values } = this.#column;
    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const bitByCode = new Uint8Array(values.length);
    for (let code = 0; code < values.length; code++) {
      for (let offset = offsets[code]; offset < offsets[code + 1]; offset++) {
        if (optionIdList[offset] === optionId) bitByCode[code] = 1;
      }
    }
    const bitmap = RowSet.fromCodes(codes, bitByCode);
    if (this.#cachedBytes < MAX_CACHED_BYTES) this.#cacheRows(optionId, bitmap);
    return bitmap;
  }

  #findRowsByIds(optionIds) {
    const sets = optionIds.map((id) => this.#rowsByOptionId[id] ?? this.#buildBitmap(id));
    if (sets.length === 0) return new RowSet();
    if (sets.length === 1 && sets[0] instanceof RowSet) return sets[0];
    const union = this.#setPool.acquireSet(this.#column.codes.length);
    for (const set of sets) set.copyRowsTo(union);
    return union;
  }

  /** Builds, in one pass, the rows of as many options as fit, the most common in `rows` first. */
  buildCommonBitmaps(rows) {
    this.#indexNewValues();
    const { codes } = this.#column;
    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const rowsByOptionId = this.#rowsByOptionId;
    const counts = this.#countByScan(rows);
    for (const optionId of [...counts.keys()].sort((a, b) => counts[b] - counts[a])) {
      if (this.#cachedBytes >= MAX_CACHED_BYTES) break;
      const isRare = counts[optionId] < codes.length * RARE_OPTION_FRACTION;
      this.#cacheRows(optionId, isRare ? new RowList(counts[optionId]) : new RowSet(codes.length));
    }
    for (let row = 0; row < codes.length; row++) {
      const endOffset = offsets[codes[row] + 1];
      for (let offset = offsets[codes[row]]; offset < endOffset; offset++) {
        rowsByOptionId[optionIdList[offset]]?.add(row);
      }
    }
  }

  /** The rows that match any of `options`. */
  findRows(options) {
    this.#indexNewValues();
    return this.#findRowsByIds(options.flatMap((option) => this.#optionIds.get(option) ?? []));
  }

  /** Keys are sorted, because insertion order would leak information about hidden rows. */
  #collectCounts(optionCounts) {
    if (this.#sortedOptions.length < this.#optionIds.size) {
      const options = [...this.#optionIds.keys()].sort();
      this.#sortedOptions = options.map((option) => ({ option, id: this.#optionIds.get(option) }));
    }
    // With `{}`, V8 would create hidden classes for every new combination of keys.
    const counts = Object.create(null);
    for (const { option, id } of this.#sortedOptions) {
      if (optionCounts[id] > 0) counts[option] = optionCounts[id];
    }
    return counts;
  }

  /** Counts `rows` by code, then adds each code's count to its options. Indexed by option id. */
  #countByScan(rows) {
    const { codes, values } = this.#column;
    codeCountBuffer = ensureCapacity(codeCountBuffer, values.length);
    const codeCounts = this.#column.countCodes(rows, codeCountBuffer);

    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const optionCounts = new Int32Array(this.#optionIds.size);
    // Visits the codes of `rows`, or all codes if there are fewer of those.
    const hasFewRows = rows.length < values.length;
    const visitCount = hasFewRows ? rows.length : values.length;
    for (let index = 0; index < visitCount; index++) {
      const code = hasFewRows ? codes[rows[index]] : index;
      const rowCount = codeCounts[code];
      if (rowCount === 0) continue;
      const endOffset = offsets[code + 1];
      for (let offset = offsets[code]; offset < endOffset; offset++) {
        optionCounts[optionIdList[offset]] += rowCount;
      }
      codeCounts[code] = 0;
    }
    return optionCounts;
  }

  /** The number of rows in `selection` that match each option. */
  countRows(selection) {
    this.#indexNewValues();
    // Intersecting one block costs about as much as scanning one row.
    const isScanCheaper = selection.rowCount <= this.#optionIds.size * selection.blockCount;
    const countOption = (id) => selection.countIntersection(this.#findRowsByIds([id]));
    return this.#collectCounts(
      isScanCheaper
        ? this.#countByScan(selection.getRows())
        : Int32Array.from(this.#optionIds.values(), countOption),
    );
  }

  /** The number of distinct `groupColumn` values among the `rows` that match each option. */
  countGroups(rows, groupColumn) {
    this.#indexNewValues();
    const { codes } = this.#column;
    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const groupCount = groupColumn.values.length;
    const optionCounts = new Int32Array(this.#optionIds.size);
    const countedPairs = new RowSet(optionCounts.length * groupCount);
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      for (let offset = offsets[codes[row]]; offset < offsets[codes[row] + 1]; offset++) {
        const optionId = optionIdList[offset];
        const pair = optionId * groupCount + groupColumn.codes[row];
        if (countedPairs.has(pair)) continue;
        countedPairs.add(pair);
        optionCounts[optionId]++;
      }
    }
    return this.#collectCounts(optionCounts);
  }
}
