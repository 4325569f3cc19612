import { ensureCapacity } from './arrays.js';
import { StringPool } from './stringPool.js';

const NULL_JSON = 'null';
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
  #jsonPool = new StringPool();
  #changeListeners = [];

  constructor(capacity = 0) {
    this.codes = new Uint8Array(capacity);
    this.#jsonPool.internString(NULL_JSON, 0, NULL_JSON.length);
  }

  /** `listener(row, previousCode, code)` is called whenever a row is set. */
  addChangeListener(listener) {
    this.#changeListeners.push(listener);
  }

  removeChangeListeners() {
    this.#changeListeners = [];
  }

  /** Sets `row` to the value whose JSON is `entry.slice(start, end)`. */
  setCell(row, entry, start, end) {
    const code = this.#jsonPool.internString(entry, start, end);
    if (code === this.values.length) this.#addValue(JSON.parse(entry.slice(start, end)));
    if (row >= this.codes.length) this.codes = ensureCapacity(this.codes, row);
    const previousCode = this.codes[row];
    this.codes[row] = code;
    for (const listener of this.#changeListeners) listener(row, previousCode, code);
  }

  #addValue(value) {
    const code = this.values.push(value) - 1;
    const WiderArray = ARRAY_TYPE_BY_FIRST_CODE.get(code);
    if (WiderArray) this.codes = new WiderArray(this.codes);
    return code;
  }

  countDistinctValues(rows) {
    const isCodeSeen = new Uint8Array(this.values.length);
    let valueCount = 0;
    for (let index = 0; index < rows.length; index++) {
      const code = this.codes[rows[index]];
      if (!isCodeSeen[code]) valueCount++;
      isCodeSeen[code] = 1;
    }
    return valueCount;
  }

  /** Adds the number of `rows` with each code to `counts`, and returns `counts`. */
  countCodes(rows, counts = new Int32Array(this.values.length)) {
    const { codes } = this;
    let index = 0;
    // Four reads before any write let the processor overlap them, which halves the time.
    for (; index + 3 < rows.length; index += 4) {
      const code0 = codes[rows[index]];
      const code1 = codes[rows[index + 1]];
      const code2 = codes[rows[index + 2]];
      const code3 = codes[rows[index + 3]];
      counts[code0]++;
      counts[code1]++;
      counts[code2]++;
      counts[code3]++;
    }
    for (; index < rows.length; index++) counts[codes[rows[index]]]++;
    return counts;
  }
}
