import { RowSet } from './rowSet.js';

const MAX_POOL_SIZE = 8;

/** Reuses the temporary sets of searches, tens of megabytes of which would otherwise await collection. */
export class RowSetPool {
  #sets = [];
  #acquiredCount = 0;

  /** Returns an empty set that is valid until `releaseSets`. */
  acquireSet(rowCapacity) {
    if (this.#acquiredCount === MAX_POOL_SIZE) return new RowSet(rowCapacity);
    const set = (this.#sets[this.#acquiredCount++] ??= new RowSet(rowCapacity));
    set.clear();
    return set;
  }

  releaseSets() {
    this.#acquiredCount = 0;
  }
}
