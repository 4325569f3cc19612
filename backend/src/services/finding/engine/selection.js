import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, countBits, findLowestBit } from './bits.js';

/**
 * The intersection of some `RowSet`s, stored as its non-empty blocks only. It reuses its memory, so
 * each call of `selectRows` replaces the previous content.
 */
export class Selection {
  blockCount = 0;
  rowCount = 0;
  #blockIndexes = new Int32Array();
  #blocks = new Int32Array();
  #rowBuffer = new Int32Array();
  #rows = null;

  #copyBlocks(source) {
    const indexes = (this.#blockIndexes = ensureCapacity(this.#blockIndexes, source.length));
    const blocks = (this.#blocks = ensureCapacity(this.#blocks, source.length));
    let blockCount = 0;
    for (let index = 0; index < source.length; index++) {
      if (source[index] === 0) continue;
      indexes[blockCount] = index;
      blocks[blockCount++] = source[index];
    }
    this.blockCount = blockCount;
  }

  #intersectBlocks(other) {
    const [indexes, blocks, oldCount] = [this.#blockIndexes, this.#blocks, this.blockCount];
    let blockCount = 0;
    for (let offset = 0; offset < oldCount && indexes[offset] < other.length; offset++) {
      const bits = blocks[offset] & other[indexes[offset]];
      indexes[blockCount] = indexes[offset];
      blocks[blockCount] = bits;
      // An `if` here would often be mispredicted.
      blockCount += Number(bits !== 0);
    }
    this.blockCount = blockCount;
  }

  /** Selects the rows that are in all `sets`. It is fastest with the smallest set first. */
  selectRows(sets) {
    const [first, ...others] = new Set(sets);
    this.#copyBlocks(first.blocks);
    for (const set of others) this.#intersectBlocks(set.blocks);
    this.rowCount = this.countIntersection(first);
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
      const firstRow = indexes[offset] * BITS_PER_BLOCK;
      for (let bits = blocks[offset]; bits !== 0; bits &= bits - 1) {
        rows[rowCount++] = firstRow + findLowestBit(bits);
      }
    }
    return rows.subarray(0, rowCount);
  }

  /** The row numbers in ascending order. The array is valid until the next `selectRows`. */
  getRows() {
    return (this.#rows ??= this.#listRows());
  }
}
