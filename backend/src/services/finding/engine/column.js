import { ensureCapacity } from './arrays.js';

const ARRAY_TYPE_BY_FIRST_CODE = new Map([
  [2 ** 8, Uint16Array],
  [2 ** 16, Int32Array],
]);

/** One field of every row, dictionary-encoded: a row stores the code of its value. */
export class Column {
  /** Indexed by code. Code 0 is null, the value of a row that was never set. */
  values = [null];
  /** Indexed by row. */
  codes;
  #codesByJson = new Map([['null', 0]]);
  #changeListeners = [];

  constructor(capacity = 0) {
    this.codes = new Uint8Array(capacity);
  }

  /** `listener(row, previousCode, code)` is called whenever a row is set. */
  addChangeListener(listener) {
    this.#changeListeners.push(listener);
  }

  removeChangeListeners() {
    this.#changeListeners = [];
  }

  set(row, json) {
    const code = this.#codesByJson.get(json) ?? this.#addValue(JSON.parse(json));
    if (row >= this.codes.length) this.codes = ensureCapacity(this.codes, row);
    const previousCode = this.codes[row];
    this.codes[row] = code;
    for (const listener of this.#changeListeners) listener(row, previousCode, code);
  }

  #addValue(value) {
    const code = this.values.push(value) - 1;
    // A new string, because a substring would keep its whole entry in memory.
    this.#codesByJson.set(JSON.stringify(value), code);
    const WiderArray = ARRAY_TYPE_BY_FIRST_CODE.get(code);
    if (WiderArray) this.codes = new WiderArray(this.codes);
    return code;
  }

  /** The number of `rows` with each code. */
  countCodes(rows) {
    const { codes } = this;
    const counts = new Int32Array(this.values.length);
    for (let index = 0; index < rows.length; index++) counts[codes[rows[index]]]++;
    return counts;
  }
}
