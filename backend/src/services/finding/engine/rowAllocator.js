import { ensureCapacity } from './arrays.js';

/**
 * Maps the slots of `listings` to rows, numbered from 1. Rows of one partition share chunks, so a
 * search within it reads little memory. This only affects speed: a row stays in its chunk when its
 * partition changes.
 */
export class RowAllocator {
  rowCount = 0;
  #rowsPerChunk;
  #rowBySlot;
  #chunkCount = 0;
  #nextRowByPartition = new Map();

  constructor({ capacity, rowsPerChunk }) {
    this.#rowsPerChunk = rowsPerChunk;
    this.#rowBySlot = new Int32Array(capacity);
  }

  /** Returns 0 if `slot` has no row. */
  getRow(slot) {
    return this.#rowBySlot[slot] ?? 0;
  }

  allocateRow(slot, partition) {
    const nextRow = this.#nextRowByPartition.get(partition) ?? 0;
    const needsNewChunk = nextRow % this.#rowsPerChunk === 0;
    const row = needsNewChunk ? ++this.#chunkCount * this.#rowsPerChunk : nextRow;
    this.#nextRowByPartition.set(partition, row + 1);
    this.#rowBySlot = ensureCapacity(this.#rowBySlot, slot);
    this.#rowBySlot[slot] = row;
    this.rowCount += 1;
    return row;
  }
}
