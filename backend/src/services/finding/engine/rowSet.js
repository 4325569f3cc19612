import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, countBits, findLowestBit } from './bits.js';
import { Selection } from './selection.js';

const getBlockIndex = (row) => row >>> 5;
const getBitMask = (row) => 1 << (row & (BITS_PER_BLOCK - 1));

const selection = new Selection();

const sortByLength = (a, b) => (a.length <= b.length ? [a, b] : [b, a]);

/** A bitmap of row numbers. `and`, `or` and `without` do not modify the set. */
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

  /** Returns `setCount` sets. Set `n` has the rows for which bit `n` of `maskByCode[codes[row]]` is 1. */
  static fromMasks(codes, maskByCode, setCount) {
    const sets = Array.from({ length: setCount }, () => RowSet.withCapacity(codes.length));
    for (let row = 0; row < codes.length; row++) {
      for (let mask = maskByCode[codes[row]]; mask !== 0; mask &= mask - 1) {
        sets[findLowestBit(mask)].add(row);
      }
    }
    return sets;
  }

  static union(sets) {
    return sets.length > 0 ? sets.reduce((union, set) => union.or(set)) : new RowSet();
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

  or(other) {
    const [shorter, longer] = sortByLength(this.blocks, other.blocks);
    const blocks = longer.slice();
    for (let index = 0; index < shorter.length; index++) blocks[index] |= shorter[index];
    return new RowSet(blocks);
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
