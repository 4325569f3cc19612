import { RowSet } from './rowSet.js';

/** A set of few rows, which takes far less memory as a list than as a `RowSet`. */
export class RowList {
  #rows;

  constructor(rows) {
    this.#rows = [...rows];
  }

  /** `row` must not be in the list. */
  add(row) {
    this.#rows.push(row);
  }

  delete(row) {
    const index = this.#rows.indexOf(row);
    if (index >= 0) this.#rows.splice(index, 1);
  }

  toRowSet() {
    return RowSet.fromRows(this.#rows);
  }
}
