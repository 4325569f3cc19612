import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, countBits } from './bits.js';
import { Selection } from './selection.js';

const getBlockIndex = (bitIndex) => bitIndex >>> 5;
const getBitMask = (bitIndex) => 1 << (bitIndex & (BITS_PER_BLOCK - 1));

const selection = new Selection();

/** A bitmap of row numbers. `and` and `without` do not modify the set. */
export class RowSet {
  /** One bit for each row. */
  blocks;
  /** One bit for each of `blocks`, set if that block has a row, so that loops skip the empty ones. */
  summary;

  constructor(rowCapacity = 0) {
    this.summary = new Int32Array(Math.ceil(rowCapacity / BITS_PER_BLOCK ** 2));
    this.blocks = new Int32Array(this.summary.length * BITS_PER_BLOCK);
  }

  /** The rows for which `bitByCode[codes[row]]` is 1. */
  static fromCodes(codes, bitByCode) {
    const set = new RowSet(codes.length);
    for (let firstRow = 0; firstRow < codes.length; firstRow += BITS_PER_BLOCK) {
      const bitCount = Math.min(BITS_PER_BLOCK, codes.length - firstRow);
      let bits = 0;
      for (let bit = 0; bit < bitCount; bit++) bits |= bitByCode[codes[firstRow + bit]] << bit;
      if (bits !== 0) set.#addBits(getBlockIndex(firstRow), bits);
    }
    return set;
  }

  static intersection(sets) {
    return sets.reduce((intersection, set) => intersection.and(set));
  }

  get byteLength() {
    return this.blocks.byteLength + this.summary.byteLength;
  }

  #ensureBlockCapacity(blockIndex) {
    if (blockIndex < this.blocks.length) return;
    this.summary = ensureCapacity(this.summary, getBlockIndex(blockIndex));
    const blocks = new Int32Array(this.summary.length * BITS_PER_BLOCK);
    blocks.set(this.blocks);
    this.blocks = blocks;
  }

  /** `bits` must not be 0. */
  #addBits(blockIndex, bits) {
    this.#ensureBlockCapacity(blockIndex);
    this.blocks[blockIndex] |= bits;
    this.summary[getBlockIndex(blockIndex)] |= getBitMask(blockIndex);
  }

  add(row) {
    this.#addBits(getBlockIndex(row), getBitMask(row));
  }

  delete(row) {
    const index = getBlockIndex(row);
    if (index >= this.blocks.length) return;
    this.blocks[index] &= ~getBitMask(row);
    if (this.blocks[index] === 0) this.summary[getBlockIndex(index)] &= ~getBitMask(index);
  }

  clear() {
    this.blocks.fill(0);
    this.summary.fill(0);
  }

  has(row) {
    const index = getBlockIndex(row);
    return index < this.blocks.length && (this.blocks[index] & getBitMask(row)) !== 0;
  }

  without(rows) {
    if (rows.length === 0) return this;
    const copy = new RowSet();
    copy.blocks = this.blocks.slice();
    copy.summary = this.summary.slice();
    for (const row of rows) copy.delete(row);
    return copy;
  }

  and(other) {
    const blockCount = Math.min(this.blocks.length, other.blocks.length);
    const intersection = new RowSet(blockCount * BITS_PER_BLOCK);
    for (let index = 0; index < blockCount; index++) {
      const bits = this.blocks[index] & other.blocks[index];
      if (bits !== 0) intersection.#addBits(index, bits);
    }
    return intersection;
  }

  /** Adds these rows to the set `target`. */
  copyRowsTo(target) {
    const { blocks, summary } = this;
    target.#ensureBlockCapacity(blocks.length - 1);
    const { blocks: targetBlocks, summary: targetSummary } = target;
    for (let summaryIndex = 0; summaryIndex < summary.length; summaryIndex++) {
      if (summary[summaryIndex] === 0) continue;
      targetSummary[summaryIndex] |= summary[summaryIndex];
      const endIndex = (summaryIndex + 1) * BITS_PER_BLOCK;
      for (let index = endIndex - BITS_PER_BLOCK; index < endIndex; index++) {
        targetBlocks[index] |= blocks[index];
      }
    }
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
    return !this.summary.some(Boolean);
  }

  /** The row numbers in ascending order. */
  toArray() {
    return selection.selectRows([this]).getRows().slice();
  }
}
