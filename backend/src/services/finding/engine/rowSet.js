import { reaching } from './arrays.js';

const BITS = 32;

const blockOf = (row) => row >>> 5;
const bitOf = (row) => 1 << (row & (BITS - 1));

/** The usual parallel bit count: JavaScript has no instruction for it. */
function onesIn(block) {
  const pairs = (block - ((block >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** A set of row numbers, as one bit each. `and` and `or` give new sets. */
export class RowSet {
  #blocks;

  constructor(blocks = new Int32Array()) {
    this.#blocks = blocks;
  }

  static withRoomFor(rows) {
    return new RowSet(new Int32Array(Math.ceil(rows / BITS)));
  }

  static union(sets) {
    return sets.length > 0 ? sets.reduce((all, set) => all.or(set)) : new RowSet();
  }

  add(row) {
    this.#blocks = reaching(this.#blocks, blockOf(row));
    this.#blocks[blockOf(row)] |= bitOf(row);
  }

  delete(row) {
    if (blockOf(row) < this.#blocks.length) this.#blocks[blockOf(row)] &= ~bitOf(row);
  }

  without(rows) {
    if (rows.length === 0) return this;
    const rest = new RowSet(this.#blocks.slice());
    for (const row of rows) rest.delete(row);
    return rest;
  }

  #shorterFirst(other) {
    const [own, theirs] = [this.#blocks, other.#blocks];
    return own.length <= theirs.length ? [own, theirs] : [theirs, own];
  }

  and(other) {
    const [shorter, longer] = this.#shorterFirst(other);
    const blocks = shorter.slice();
    for (let at = 0; at < blocks.length; at++) blocks[at] &= longer[at];
    return new RowSet(blocks);
  }

  or(other) {
    const [shorter, longer] = this.#shorterFirst(other);
    const blocks = longer.slice();
    for (let at = 0; at < shorter.length; at++) blocks[at] |= shorter[at];
    return new RowSet(blocks);
  }

  countShared(other) {
    const [shorter, longer] = this.#shorterFirst(other);
    let count = 0;
    for (let at = 0; at < shorter.length; at++) count += onesIn(shorter[at] & longer[at]);
    return count;
  }

  count() {
    return this.countShared(this);
  }

  /** The row numbers, lowest first. */
  toArray() {
    const blocks = this.#blocks;
    const rows = new Int32Array(this.count());
    for (let at = 0, filled = 0; filled < rows.length; at++) {
      for (let left = blocks[at]; left !== 0; left &= left - 1) {
        rows[filled++] = (at + 1) * BITS - 1 - Math.clz32(left & -left);
      }
    }
    return rows;
  }
}
