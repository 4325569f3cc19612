import { ensureCapacity } from './arrays.js';
import { appendBitIndexes, BITS_PER_BLOCK, countBits } from './bits.js';

const ALL_BITS = -1;

/**
 * The intersection of some `RowSet`s, stored as its non-empty blocks only. It reuses its memory, so
 * each call of `selectRows` replaces the previous content.
 */
export class Selection {
  blockCount = 0;
  rowCount = 0;
  #summary = new Int32Array();
  #blockIndexes = new Int32Array();
  #blocks = new Int32Array();
  #rowBuffer = new Int32Array();
  #rows = null;

  /** Selects all rows of the blocks in which each of `sets` has a row. */
  #selectCommonBlocks(sets) {
    const length = Math.min(...sets.map((set) => set.summary.length));
    const summary = (this.#summary = ensureCapacity(this.#summary, length)).fill(
      ALL_BITS,
      0,
      length,
    );
    for (const set of sets) {
      const otherSummary = set.summary;
      for (let index = 0; index < length; index++) summary[index] &= otherSummary[index];
    }

    this.#blockIndexes = ensureCapacity(this.#blockIndexes, length * BITS_PER_BLOCK);
    const indexes = this.#blockIndexes;
    let blockCount = 0;
    for (let index = 0; index < length; index++) {
      blockCount = appendBitIndexes(indexes, blockCount, index, summary[index]);
    }
    this.#blocks = ensureCapacity(this.#blocks, blockCount).fill(ALL_BITS, 0, blockCount);
    this.blockCount = blockCount;
  }

  #intersectBlocks(other) {
    const [indexes, blocks, blockCount] = [this.#blockIndexes, this.#blocks, this.blockCount];
    for (let offset = 0; offset < blockCount; offset++) blocks[offset] &= other[indexes[offset]];
  }

  #removeEmptyBlocks() {
    const [indexes, blocks, oldCount] = [this.#blockIndexes, this.#blocks, this.blockCount];
    let blockCount = 0;
    let rowCount = 0;
    for (let offset = 0; offset < oldCount; offset++) {
      const bits = blocks[offset];
      indexes[blockCount] = indexes[offset];
      blocks[blockCount] = bits;
      // An `if` here would often be mispredicted.
      blockCount += Number(bits !== 0);
      rowCount += countBits(bits);
    }
    this.blockCount = blockCount;
    this.rowCount = rowCount;
  }

  /** Selects the rows that are in all `sets`. */
  selectRows(sets) {
    const distinctSets = [...new Set(sets)];
    this.#selectCommonBlocks(distinctSets);
    for (const set of distinctSets) this.#intersectBlocks(set.blocks);
    this.#removeEmptyBlocks();
    this.#rows = null;
    return this;
  }

  countIntersection(set) {
    const [indexes, blocks, other] = [this.#blockIndexes, this.#blocks, set.blocks];
    let rowCount = 0;
    for (let offset = 0; offset < this.blockCount && indexes[offset] < other.length; offset++) {
      rowCount += countBits(blocks[offset] & other[indexes[offset]]);
    }
    return rowCount;
  }

  #listRows() {
    const [indexes, blocks] = [this.#blockIndexes, this.#blocks];
    const rows = (this.#rowBuffer = ensureCapacity(this.#rowBuffer, this.rowCount));
    let rowCount = 0;
    for (let offset = 0; offset < this.blockCount; offset++) {
      rowCount = appendBitIndexes(rows, rowCount, indexes[offset], blocks[offset]);
    }
    return rows.subarray(0, rowCount);
  }

  /** The row numbers in ascending order. The array is valid until the next `selectRows`. */
  getRows() {
    return (this.#rows ??= this.#listRows());
  }
}
