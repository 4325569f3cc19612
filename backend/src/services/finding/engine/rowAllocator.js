import { ensureCapacity } from './arrays.js';

/**
 * Maps the slots of `listings` to rows, numbered from 1. Rows of one partition share chunks, so a
 * search within it reads little memory. This only affects speed.
 */
export class RowAllocator {
  rowCount = 0;
  #rowsPerChunk;
  #rowBySlot;
  // Each partition is `{ nextRow, freeRows }`. Chunk 0 is not used.
  #partitionByKey = new Map();
  #partitionByChunk = [null];

  constructor({ capacity, rowsPerChunk }) {
    this.#rowsPerChunk = rowsPerChunk;
    this.#rowBySlot = new Int32Array(capacity);
  }

  /** Returns 0 if `slot` has no row. */
  getRow(slot) {
    return this.#rowBySlot[slot] ?? 0;
  }

  #addPartition(key) {
    const partition = { nextRow: 0, freeRows: [] };
    this.#partitionByKey.set(key, partition);
    return partition;
  }

  #appendRow(partition) {
    if (partition.nextRow % this.#rowsPerChunk === 0) {
      const chunkIndex = this.#partitionByChunk.push(partition) - 1;
      partition.nextRow = chunkIndex * this.#rowsPerChunk;
    }
    this.rowCount += 1;
    return partition.nextRow++;
  }

  /** Returns the row of `slot` in that partition. Its row in another is freed for a later slot. */
  assignRow(slot, partitionKey) {
    const partition = this.#partitionByKey.get(partitionKey) ?? this.#addPartition(partitionKey);
    const oldRow = this.getRow(slot);
    const oldPartition = this.#partitionByChunk[Math.floor(oldRow / this.#rowsPerChunk)];
    if (oldPartition === partition) return oldRow;

    oldPartition?.freeRows.push(oldRow);
    const row = partition.freeRows.pop() ?? this.#appendRow(partition);
    this.#rowBySlot = ensureCapacity(this.#rowBySlot, slot);
    this.#rowBySlot[slot] = row;
    return row;
  }
}
