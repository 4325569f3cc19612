import { ensureCapacity } from './arrays.js';
import { RowList } from './rowList.js';
import { RowSet } from './rowSet.js';

// In a table of at least `minTableSize` rows, a rare option is stored as a `RowList`.
const RARE_OPTION = { minTableSize: 250_000, maxFraction: 0.005 };
// As many as fit in one 32-bit mask.
const COMMON_OPTION_COUNT = 32;

// Reused by every count, because allocating them per search costs more than the counting.
let codeCountBuffer = new Int32Array();
let distinctCodeBuffer = new Int32Array();

/** The index of one filter over one column. `getOptions(value)` lists the options that match a value. */
export class Facet {
  #column;
  #getOptions;
  #optionIds = new Map();
  #sortedOptions = [];
  // The option ids of a code are in #optionIdList, from #offsets[code] up to #offsets[code + 1].
  #optionIdList = new Uint16Array();
  #offsets = [0];
  // Keyed by option id. A `RowSet` or `RowList` is built on first use, and updated from then on.
  #rowsByOptionId = new Map();

  constructor(column, getOptions) {
    this.#column = column;
    this.#getOptions = getOptions;
    column.addChangeListener((row, previousCode, code) => {
      this.#indexNewValues();
      this.#forEachOptionId(previousCode, (id) => this.#rowsByOptionId.get(id)?.delete(row));
      this.#forEachOptionId(code, (id) => this.#rowsByOptionId.get(id)?.add(row));
    });
  }

  #indexNewValues() {
    const { values } = this.#column;
    for (let code = this.#offsets.length - 1; code < values.length; code++) {
      let offset = this.#offsets[code];
      for (const option of this.#getOptions(values[code])) {
        if (!this.#optionIds.has(option)) this.#optionIds.set(option, this.#optionIds.size);
        this.#optionIdList = ensureCapacity(this.#optionIdList, offset);
        this.#optionIdList[offset++] = this.#optionIds.get(option);
      }
      this.#offsets.push(offset);
    }
  }

  #forEachOptionId(code, callback) {
    for (let offset = this.#offsets[code]; offset < this.#offsets[code + 1]; offset++) {
      callback(this.#optionIdList[offset]);
    }
  }

  /** Builds the bitmaps of at most 32 `optionIds` in one pass over the column. */
  #buildBitmaps(optionIds) {
    const { codes, values } = this.#column;
    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const bitByOptionId = new Int32Array(this.#optionIds.size);
    optionIds.forEach((optionId, index) => (bitByOptionId[optionId] = 1 << index));
    const maskByCode = new Int32Array(values.length);
    for (let code = 0; code < values.length; code++) {
      for (let offset = offsets[code]; offset < offsets[code + 1]; offset++) {
        maskByCode[code] |= bitByOptionId[optionIdList[offset]];
      }
    }

    RowSet.fromMasks(codes, maskByCode, optionIds.length).forEach((bitmap, index) => {
      const isRare =
        codes.length >= RARE_OPTION.minTableSize &&
        !bitmap.hasMoreRowsThan(codes.length * RARE_OPTION.maxFraction);
      this.#rowsByOptionId.set(optionIds[index], isRare ? new RowList(bitmap.toArray()) : bitmap);
    });
  }

  #getBitmap(optionId) {
    if (!this.#rowsByOptionId.has(optionId)) this.#buildBitmaps([optionId]);
    const rows = this.#rowsByOptionId.get(optionId);
    return rows instanceof RowList ? rows.toRowSet() : rows;
  }

  /** Builds the bitmaps of the options that match the most `rows`. */
  buildCommonBitmaps(rows) {
    this.#indexNewValues();
    const optionCounts = this.#countByScan(rows);
    const optionIds = [...optionCounts.keys()].sort((a, b) => optionCounts[b] - optionCounts[a]);
    this.#buildBitmaps(optionIds.slice(0, COMMON_OPTION_COUNT));
  }

  /** The rows that match any of `options`. */
  findRows(options) {
    this.#indexNewValues();
    const optionIds = options.flatMap((option) => this.#optionIds.get(option) ?? []);
    return RowSet.union(optionIds.map((id) => this.#getBitmap(id)));
  }

  /** Keys are sorted, because insertion order would leak information about hidden rows. */
  #collectCounts(getCount) {
    if (this.#sortedOptions.length < this.#optionIds.size) {
      this.#sortedOptions = [...this.#optionIds.keys()].sort();
    }
    const counts = {};
    for (const option of this.#sortedOptions) {
      const count = getCount(this.#optionIds.get(option));
      if (count > 0) counts[option] = count;
    }
    return counts;
  }

  /** Counts `rows` by code, then adds each code's count to its options. Indexed by option id. */
  #countByScan(rows) {
    const { codes, values } = this.#column;
    codeCountBuffer = ensureCapacity(codeCountBuffer, values.length);
    distinctCodeBuffer = ensureCapacity(distinctCodeBuffer, values.length);
    const [codeCounts, distinctCodes] = [codeCountBuffer, distinctCodeBuffer];
    let distinctCount = 0;
    for (let index = 0; index < rows.length; index++) {
      const code = codes[rows[index]];
      if (codeCounts[code]++ === 0) distinctCodes[distinctCount++] = code;
    }

    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const optionCounts = new Int32Array(this.#optionIds.size);
    for (let index = 0; index < distinctCount; index++) {
      const code = distinctCodes[index];
      for (let offset = offsets[code]; offset < offsets[code + 1]; offset++) {
        optionCounts[optionIdList[offset]] += codeCounts[code];
      }
      codeCounts[code] = 0;
    }
    return optionCounts;
  }

  /** The number of rows in `selection` that match each option. */
  countRows(selection) {
    this.#indexNewValues();
    // Intersecting one block costs about as much as scanning one row.
    if (this.#optionIds.size * selection.blockCount < selection.rowCount) {
      return this.#collectCounts((id) => selection.countIntersection(this.#getBitmap(id)));
    }
    const optionCounts = this.#countByScan(selection.getRows());
    return this.#collectCounts((id) => optionCounts[id]);
  }

  /** The number of distinct `groupColumn` values among the `rows` that match each option. */
  countGroups(rows, groupColumn) {
    this.#indexNewValues();
    const { codes } = this.#column;
    const [offsets, optionIdList] = [this.#offsets, this.#optionIdList];
    const groupCount = groupColumn.values.length;
    const optionCounts = new Int32Array(this.#optionIds.size);
    const countedPairs = RowSet.withCapacity(optionCounts.length * groupCount);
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
    return this.#collectCounts((id) => optionCounts[id]);
  }
}
