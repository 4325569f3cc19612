import { ensureCapacity } from './arrays.js';

/** A set of few rows, which takes far less memory as a list than as a `RowSet`. */
export class RowList {
  #rows;
  #rowCount = 0;

  constructor(capacity) {
    this.#rows = new Int32Array(capacity);
  }

  get byteLength() {
    return this.#rows.byteLength;
  }

  /** `row` must not be in the list. */
  add(row) {
    this.#rows = ensureCapacity(this.#rows, this.#rowCount);
    this.#rows[this.#rowCount++] = row;
  }

  delete(row) {
    const index = this.#rows.subarray(0, this.#rowCount).indexOf(row);
    if (index >= 0) this.#rows[index] = this.#rows[--this.#rowCount];
  }

  /** Adds these rows to the `RowSet` `target`. */
  copyRowsTo(target) {
    for (let index = 0; index < this.#rowCount; index++) target.add(this.#rows[index]);
  }
}
