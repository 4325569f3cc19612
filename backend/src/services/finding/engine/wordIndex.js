import { reaching } from './arrays.js';

const GONE = -1;

/** A word and the same with one typo always share two of their first three letters, in order. */
const pairsOf = ([a = '', b = '', c]) => (c ? [a + b, a + c, b + c] : [a + b]);

/** One text of every row, as folded words. */
export class WordIndex {
  #words = [];
  #codeOf = new Map();
  #codesByLetters = new Map();
  // Every use of a word has a place, from 1. A row's places are consecutive, and those of one word
  // are chained from its latest back, so millions of uses need no object each.
  #places = 0;
  #codeAt = new Int32Array();
  #rowAt = new Int32Array();
  #earlierAt = new Int32Array();
  #latestOfCode = new Int32Array();
  #firstOfRow = new Int32Array();

  #learn(slice) {
    // A fresh string: a slice would keep its whole entry in memory.
    const word = Buffer.from(slice).toString();
    const code = this.#words.push(word) - 1;
    this.#codeOf.set(word, code);
    this.#latestOfCode = reaching(this.#latestOfCode, code);
    const [initial] = word;
    for (const letters of new Set([initial, ...pairsOf(word)])) {
      if (!this.#codesByLetters.has(letters)) this.#codesByLetters.set(letters, []);
      this.#codesByLetters.get(letters).push(code);
    }
    return code;
  }

  #append(row, word) {
    const code = this.#codeOf.get(word) ?? this.#learn(word);
    const place = ++this.#places;
    this.#codeAt = reaching(this.#codeAt, place);
    this.#rowAt = reaching(this.#rowAt, place);
    this.#earlierAt = reaching(this.#earlierAt, place);
    this.#codeAt[place] = code;
    this.#rowAt[place] = row;
    this.#earlierAt[place] = this.#latestOfCode[code];
    this.#latestOfCode[code] = place;
  }

  #wordAt(place, row) {
    return place > 0 && this.#rowAt[place] === row ? this.#words[this.#codeAt[place]] : null;
  }

  /** `text` is folded words with a space between them. Rows are numbered from 1. */
  set(row, text) {
    this.#firstOfRow = reaching(this.#firstOfRow, row);
    const first = this.#firstOfRow[row];
    if (first > 0) {
      const held = [];
      for (let at = first; this.#rowAt[at] === row; at++) held.push(this.#wordAt(at, row));
      if (held.join(' ') === text) return;
      this.#rowAt.fill(GONE, first, first + held.length);
    }
    this.#firstOfRow[row] = text ? this.#places + 1 : 0;
    if (text) for (const word of text.split(' ')) this.#append(row, word);
  }

  #codesLike(typed, matches) {
    const lists = pairsOf(typed).map((letters) => this.#codesByLetters.get(letters) ?? []);
    return new Set(
      lists.flatMap((codes) => codes.filter((code) => matches(typed, this.#words[code]))),
    );
  }

  /**
   * Adds to the set `found` each row where the words of `run` follow one another: the last as
   * `matches(typed, word)` allows, the others exactly.
   */
  find(run, matches, found) {
    const [head, ...rest] = run;
    const continues = (place, row) =>
      rest.every((typed, at) => {
        const word = this.#wordAt(place + 1 + at, row);
        return at < rest.length - 1 ? word === typed : word && matches(typed, word);
      });

    const isAlone = rest.length === 0;
    for (const code of isAlone ? this.#codesLike(head, matches) : [this.#codeOf.get(head)]) {
      for (let place = this.#latestOfCode[code]; place > 0; place = this.#earlierAt[place]) {
        const row = this.#rowAt[place];
        if (row !== GONE && (isAlone || continues(place, row))) found.add(row);
      }
    }
  }
}
