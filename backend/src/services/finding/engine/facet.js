import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK } from './bits.js';
import { RowList } from './rowList.js';
import { RowSet } from './rowSet.js';

// In a table of at least `minTableSize` rows, a rare option is stored as a `RowList`.
const RARE_OPTION = { minTableSize: 250_000, maxFraction: 0.005 };
const COMMON_OPTION_COUNT = 32;
// For each facet. Past this limit, an option's bitmap is built again for every search.
const MAX_BITMAP_BYTES = 8 * 2 ** 20;

// Reused by every count, because allocating it per search costs more than the counting.
let codeCountBuffer = new Int32Array();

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
  #bitmapBytes = 0;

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

  /** The largest number of rows that a rare option matches; -1 in a small table, which has none. */
  #getRareOptionLimit() {
    const tableSize = this.#column.codes.length;
    return tableSize >= RARE_OPTION.minTableSize ? tableSize * RARE_OPTION.maxFraction : -1;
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

    const bitmaps = RowSet.fromMasks(codes, maskByCode, optionIds.length);
    bitmaps.forEach((bitmap, index) => this.#cacheBitmap(optionIds[index], bitmap));
    return bitmaps;
  }

  #cacheBitmap(optionId, bitmap) {
    if (!bitmap.hasMoreRowsThan(this.#getRareOptionLimit())) {
      this.#rowsByOptionId.set(optionId, new RowList(bitmap.toArray()));
    } else if (this.#bitmapBytes < MAX_BITMAP_BYTES) {
      this.#rowsByOptionId.set(optionId, bitmap);
      this.#bitmapBytes += bitmap.blocks.byteLength;
    }
  }

  #getBitmap(optionId) {
    if (!this.#rowsByOptionId.has(optionId)) return this.#buildBitmaps([optionId])[0];
    const rows = this.#rowsByOptionId.get(optionId);
    return rows instanceof RowList ? rows.toRowSet() : rows;
  }

  /** Builds the options that match the most `rows`, and the rare ones, which take little memory. */
  buildCommonBitmaps(rows) {
    this.#indexNewValues();
    const counts = this.#countByScan(rows);
    const optionIds = [...counts.keys()]
      .sort((a, b) => counts[b] - counts[a])
      .filter((id, rank) => rank < COMMON_OPTION_COUNT || counts[id] <= this.#getRareOptionLimit());
    while (optionIds.length > 0) this.#buildBitmaps(optionIds.splice(0, BITS_PER_BLOCK));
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
