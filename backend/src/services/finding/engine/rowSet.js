import { ensureCapacity } from './arrays.js';

const BITS_PER_BLOCK = 32;

const getBlockIndex = (row) => row >>> 5;
const getBitMask = (row) => 1 << (row & (BITS_PER_BLOCK - 1));

/** The standard SWAR population count: JavaScript has no built-in for it. */
export function countBits(block) {
  const pairs = (block - ((block >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** A bitmap of row numbers. `and`, `or` and `without` do not modify the set. */
export class RowSet {
  #blocks;

  constructor(blocks = new Int32Array()) {
    this.#blocks = blocks;
  }

  static withCapacity(rowCount) {
    return new RowSet(new Int32Array(Math.ceil(rowCount / BITS_PER_BLOCK)));
  }

  static union(sets) {
    return sets.length > 0 ? sets.reduce((union, set) => union.or(set)) : new RowSet();
  }

  /** The rows that are in all `sets`. Passing an `output` set overwrites it and reuses its memory. */
  static intersect(sets, output = new RowSet()) {
    const [first, ...others] = sets.map((set) => set.#blocks);
    const length = Math.min(first.length, ...others.map((blocks) => blocks.length));
    if (output.#blocks.length !== length) output.#blocks = new Int32Array(length);
    const result = output.#blocks;
    result.set(first.length === length ? first : first.subarray(0, length));
    for (const blocks of others) {
      for (let index = 0; index < length; index++) result[index] &= blocks[index];
    }
    return output;
  }

  add(row) {
    const index = getBlockIndex(row);
    if (index >= this.#blocks.length) this.#blocks = ensureCapacity(this.#blocks, index);
    this.#blocks[index] |= getBitMask(row);
  }

  delete(row) {
    const index = getBlockIndex(row);
    if (index < this.#blocks.length) this.#blocks[index] &= ~getBitMask(row);
  }

  has(row) {
    const index = getBlockIndex(row);
    return index < this.#blocks.length && (this.#blocks[index] & getBitMask(row)) !== 0;
  }

  without(rows) {
    if (rows.length === 0) return this;
    const copy = new RowSet(this.#blocks.slice());
    for (const row of rows) copy.delete(row);
    return copy;
  }

  #sortByLength(other) {
    const [a, b] = [this.#blocks, other.#blocks];
    return a.length <= b.length ? [a, b] : [b, a];
  }

  and(other) {
    return RowSet.intersect([this, other]);
  }

  or(other) {
    const [shorter, longer] = this.#sortByLength(other);
    const blocks = longer.slice();
    for (let index = 0; index < shorter.length; index++) blocks[index] |= shorter[index];
    return new RowSet(blocks);
  }

  countIntersection(other) {
    const [shorter, longer] = this.#sortByLength(other);
    let rowCount = 0;
    for (let index = 0; index < shorter.length; index++) {
      rowCount += countBits(shorter[index] & longer[index]);
    }
    return rowCount;
  }

  count() {
    return this.countIntersection(this);
  }

  /** Equals `count() > limit`, but stops as soon as the answer is known. */
  hasMoreRowsThan(limit) {
    const blocks = this.#blocks;
    let rowCount = 0;
    for (let index = 0; index < blocks.length && rowCount <= limit; index++) {
      if (blocks[index] !== 0) rowCount += countBits(blocks[index]);
    }
    return rowCount > limit;
  }

  isEmpty() {
    return !this.hasMoreRowsThan(0);
  }

  /** Writes the row numbers to `buffer` in ascending order, and returns the filled part of it. */
  toArray(buffer = new Int32Array(this.count())) {
    const blocks = this.#blocks;
    let rowCount = 0;
    for (let index = 0; index < blocks.length; index++) {
      for (let bits = blocks[index]; bits !== 0; bits &= bits - 1) {
        buffer[rowCount++] = (index + 1) * BITS_PER_BLOCK - 1 - Math.clz32(bits & -bits);
      }
    }
    return rowCount === buffer.length ? buffer : buffer.subarray(0, rowCount);
  }
}
