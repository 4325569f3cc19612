import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, countBits } from './bits.js';
import { Selection } from './selection.js';

const getBlockIndex = (row) => row >>> 5;
const getBitMask = (row) => 1 << (row & (BITS_PER_BLOCK - 1));

const selection = new Selection();

const sortByLength = (a, b) => (a.length <= b.length ? [a, b] : [b, a]);

/** A bitmap of row numbers. `and` and `without` do not modify the set. */
export class RowSet {
  constructor(blocks = new Int32Array()) {
    this.blocks = blocks;
  }

  static withCapacity(rowCount) {
    return new RowSet(new Int32Array(Math.ceil(rowCount / BITS_PER_BLOCK)));
  }

  static fromRows(rows) {
    const set = RowSet.withCapacity(rows.reduce((capacity, row) => Math.max(capacity, row + 1), 0));
    for (const row of rows) set.add(row);
    return set;
  }

  /** The rows for which `bitByCode[codes[row]]` is 1. */
  static fromCodes(codes, bitByCode) {
    const set = RowSet.withCapacity(codes.length);
    for (let firstRow = 0; firstRow < codes.length; firstRow += BITS_PER_BLOCK) {
      const bitCount = Math.min(BITS_PER_BLOCK, codes.length - firstRow);
      let block = 0;
      for (let bit = 0; bit < bitCount; bit++) block |= bitByCode[codes[firstRow + bit]] << bit;
      set.blocks[getBlockIndex(firstRow)] = block;
    }
    return set;
  }

  static intersection(sets) {
    return sets.reduce((intersection, set) => intersection.and(set));
  }

  add(row) {
    const index = getBlockIndex(row);
    if (index >= this.blocks.length) this.blocks = ensureCapacity(this.blocks, index);
    this.blocks[index] |= getBitMask(row);
  }

  delete(row) {
    const index = getBlockIndex(row);
    if (index < this.blocks.length) this.blocks[index] &= ~getBitMask(row);
  }

  has(row) {
    const index = getBlockIndex(row);
    return index < this.blocks.length && (this.blocks[index] & getBitMask(row)) !== 0;
  }

  without(rows) {
    if (rows.length === 0) return this;
    const copy = new RowSet(this.blocks.slice());
    for (const row of rows) copy.delete(row);
    return copy;
  }

  and(other) {
    const [shorter, longer] = sortByLength(this.blocks, other.blocks);
    const blocks = shorter.slice();
    for (let index = 0; index < blocks.length; index++) blocks[index] &= longer[index];
    return new RowSet(blocks);
  }

  /** Adds these rows to the set `target`. */
  copyRowsTo(target) {
    const { blocks } = this;
    const targetBlocks = (target.blocks = ensureCapacity(target.blocks, blocks.length - 1));
    for (let index = 0; index < blocks.length; index++) targetBlocks[index] |= blocks[index];
  }

  hasMoreRowsThan(limit) {
    const { blocks } = this;
    let rowCount = 0;
    for (let index = 0; index < blocks.length && rowCount <= limit; index++) {
      if (blocks[index] !== 0) rowCount += countBits(blocks[index]);
    }
    return rowCount > limit;
  }

  isEmpty() {
    return !this.hasMoreRowsThan(0);
  }

  /** The row numbers in ascending order. */
  toArray() {
    return selection.selectRows([this]).getRows().slice();
  }
}
