import { ensureCapacity } from './arrays.js';
import { WordDictionary } from './wordDictionary.js';

const SPACE_CODE = ' '.charCodeAt(0);
const DELETED_ROW = -1;
const EXPECTED_WORDS_PER_ROW = 2;

/**
 * An inverted index over one text of every row. A `phrase` is a list of folded words that must be
 * consecutive: the last matches as a prefix, with one typo if `allowsTypo`, and the others exactly.
 */
export class WordIndex {
  #dictionary = new WordDictionary();
  // Every occurrence of a word has a position, from 1. A row's positions are consecutive, and a
  // word's positions form a linked list, so millions of occurrences need no object each.
  #positionCount = 0;
  #codeByPosition;
  #rowByPosition;
  #previousByPosition;
  #firstPositionByRow;
  #lastPositionByCode = new Int32Array();

  constructor(rowCapacity) {
    const positionCapacity = rowCapacity * EXPECTED_WORDS_PER_ROW;
    this.#codeByPosition = new Int32Array(positionCapacity);
    this.#rowByPosition = new Int32Array(positionCapacity);
    this.#previousByPosition = new Int32Array(positionCapacity);
    this.#firstPositionByRow = new Int32Array(rowCapacity);
  }

  #appendWord(row, code) {
    const position = ++this.#positionCount;
    if (position >= this.#codeByPosition.length) {
      this.#codeByPosition = ensureCapacity(this.#codeByPosition, position);
      this.#rowByPosition = ensureCapacity(this.#rowByPosition, position);
      this.#previousByPosition = ensureCapacity(this.#previousByPosition, position);
    }
    this.#lastPositionByCode = ensureCapacity(this.#lastPositionByCode, code);
    this.#codeByPosition[position] = code;
    this.#rowByPosition[position] = row;
    this.#previousByPosition[position] = this.#lastPositionByCode[code];
    this.#lastPositionByCode[code] = position;
  }

  #getWord(position, row) {
    if (this.#rowByPosition[position] !== row) return null;
    return this.#dictionary.getWord(this.#codeByPosition[position]);
  }

  #getPositions(row) {
    const positions = [];
    const firstPosition = this.#firstPositionByRow[row];
    if (!firstPosition) return positions;
    for (let position = firstPosition; this.#rowByPosition[position] === row; position++) {
      positions.push(position);
    }
    return positions;
  }

  /** Sets `row` to `entry.slice(start, end)`: folded words separated by spaces. */
  setCell(row, entry, start, end) {
    if (this.#firstPositionByRow[row] > 0) {
      const oldPositions = this.#getPositions(row);
      const oldText = oldPositions.map((position) => this.#getWord(position, row)).join(' ');
      if (oldText === entry.slice(start, end)) return;
      for (const position of oldPositions) this.#rowByPosition[position] = DELETED_ROW;
    }
    if (start === end) return;

    this.#firstPositionByRow = ensureCapacity(this.#firstPositionByRow, row);
    this.#firstPositionByRow[row] = this.#positionCount + 1;
    let wordStart = start;
    for (let index = start; index <= end; index++) {
      if (index < end && entry.charCodeAt(index) !== SPACE_CODE) continue;
      this.#appendWord(row, this.#dictionary.internWord(entry, wordStart, index));
      wordStart = index + 1;
    }
  }

  /** Returns `(position, row) => boolean`: whether `phrase` starts at that position of that row. */
  #createPhraseTest({ phrase, allowsTypo }) {
    const leadingCodes = phrase.slice(0, -1).map((word) => this.#dictionary.findCode(word));
    const testLastWord = this.#dictionary.createPrefixTest(phrase.at(-1), allowsTypo);
    return (position, row) => {
      const lastPosition = position + leadingCodes.length;
      return (
        this.#rowByPosition[lastPosition] === row &&
        testLastWord(this.#codeByPosition[lastPosition]) &&
        leadingCodes.every((code, index) => this.#codeByPosition[position + index] === code)
      );
    };
  }

  /** Returns `(row) => boolean`: whether its text matches `query`, a `{ phrase, allowsTypo }`. */
  createRowTest(query) {
    const testPhrase = this.#createPhraseTest(query);
    return (row) => {
      let position = this.#firstPositionByRow[row];
      for (; position > 0 && this.#rowByPosition[position] === row; position++) {
        if (testPhrase(position, row)) return true;
      }
      return false;
    };
  }

  /** Appends to `output` each row in the set `candidates`, once for every match of `query`. */
  collectRows(query, candidates, output) {
    const [firstTerm] = query.phrase;
    const isSingleTerm = query.phrase.length === 1;
    const codes = isSingleTerm
      ? this.#dictionary.findCodesByPrefix(firstTerm, query.allowsTypo)
      : [this.#dictionary.findCode(firstTerm)].filter((code) => code !== null);
    const testPhrase = this.#createPhraseTest(query);

    for (const code of codes) {
      let position = this.#lastPositionByCode[code];
      for (; position > 0; position = this.#previousByPosition[position]) {
        const row = this.#rowByPosition[position];
        if (row === DELETED_ROW || !candidates.has(row)) continue;
        if (isSingleTerm || testPhrase(position, row)) output.push(row);
      }
    }
  }
}
