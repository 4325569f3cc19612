import { reaching } from './arrays.js';

const WIDER_AT = new Map([
  [2 ** 8, Uint16Array],
  [2 ** 16, Int32Array],
]);

/** One field of every row. Each distinct value is kept once, and a row holds its code. */
export class Column {
  /** By code. Code 0 is null, which is what a row holds until it is set. */
  values = [null];
  /** By row. */
  codes = new Uint8Array();
  #codeOf = new Map([['null', 0]]);

  set(row, json) {
    const code = this.#codeOf.get(json) ?? this.#learn(JSON.parse(json));
    this.codes = reaching(this.codes, row);
    this.codes[row] = code;
  }

  #learn(value) {
    const code = this.values.push(value) - 1;
    // A fresh string: a slice would keep its whole entry in memory.
    this.#codeOf.set(JSON.stringify(value), code);
    if (WIDER_AT.has(code)) this.codes = new (WIDER_AT.get(code))(this.codes);
    return code;
  }

  /** How many of `rows` hold each code. */
  tally(rows) {
    const { codes } = this;
    const counts = new Int32Array(this.values.length);
    for (let at = 0; at < rows.length; at++) counts[codes[rows[at]]]++;
    return counts;
  }
}
