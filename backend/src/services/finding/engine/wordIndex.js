import { ensureCapacity } from './arrays.js';
import { CELL_SEPARATOR, findCellEnd } from './entry.js';
import { WordDictionary } from './wordDictionary.js';

const SPACE_CODE = ' '.charCodeAt(0);
const EXPECTED_WORDS_PER_ROW = 4;
const OCCURRENCE_LENGTH = 2;
// The row of a record that a later one has replaced.
const NO_ROW = 0;

/**
 * An inverted index over the `textCount` texts of every row. A query is `{ phrase, allowsTypo,
 * isComplete, textIndexes }`. Its `phrase` is a list of folded words that must be consecutive in one
 * of those texts. Unless `isComplete`, the last matches as a prefix, with one typo if `allowsTypo`.
 */
export class WordIndex {
  #dictionary = new WordDictionary();
  #textCount;
  // One record for each row, from offset 1: `~row`, which is negative, then two numbers for each
  // occurrence of a word: its token (the word's code with the text's index) and the offset of the
  // word's previous occurrence. Millions of occurrences thus need no object each.
  #records;
  #recordsEnd = 1;
  // The offset of the row's first occurrence.
  #firstOffsetByRow;
  #lastOffsetByCode = new Int32Array();

  constructor(rowCapacity, textCount) {
    this.#textCount = textCount;
    this.#records = new Int32Array(rowCapacity * (1 + EXPECTED_WORDS_PER_ROW * OCCURRENCE_LENGTH));
    this.#firstOffsetByRow = new Int32Array(rowCapacity);
  }

  #getCode(offset) {
    return Math.floor(this.#records[offset] / this.#textCount);
  }

  #getTextIndex(offset) {
    return this.#records[offset] % this.#textCount;
  }

  /** False at the offset that follows a record's last occurrence. */
  #isOccurrence(offset) {
    return offset > 0 && offset < this.#recordsEnd && this.#records[offset] >= 0;
  }

  #findRow(occurrenceOffset) {
    let offset = occurrenceOffset - 1;
    while (this.#records[offset] >= 0) offset -= OCCURRENCE_LENGTH;
    return ~this.#records[offset];
  }

  /** The texts of `row`, as they were given to `setCells`. */
  #getCells(row) {
    const wordsByText = Array.from({ length: this.#textCount }, () => []);
    let offset = this.#firstOffsetByRow[row];
    for (; this.#isOccurrence(offset); offset += OCCURRENCE_LENGTH) {
      wordsByText[this.#getTextIndex(offset)].push(this.#dictionary.getWord(this.#getCode(offset)));
    }
    return wordsByText.map((words) => words.join(' ')).join(CELL_SEPARATOR);
  }

  #appendNumber(number) {
    this.#records = ensureCapacity(this.#records, this.#recordsEnd);
    this.#records[this.#recordsEnd++] = number;
  }

  #appendText(textIndex, entry, start, end) {
    let wordStart = start;
    for (let index = start; index <= end; index++) {
      if (index < end && entry.charCodeAt(index) !== SPACE_CODE) continue;
      const code = this.#dictionary.internWord(entry, wordStart, index);
      this.#lastOffsetByCode = ensureCapacity(this.#lastOffsetByCode, code);
      const previousOffset = this.#lastOffsetByCode[code];
      this.#lastOffsetByCode[code] = this.#recordsEnd;
      this.#appendNumber(code * this.#textCount + textIndex);
      this.#appendNumber(previousOffset);
      wordStart = index + 1;
    }
  }

  /** Sets the texts of `row` to the cells in `entry.slice(start, end)`, each of folded words. */
  setCells(row, entry, start, end) {
    const oldOffset = this.#firstOffsetByRow[row];
    if (oldOffset > 0) {
      if (this.#getCells(row) === entry.slice(start, end)) return;
      this.#records[oldOffset - 1] = ~NO_ROW;
    }

    this.#appendNumber(~row);
    this.#firstOffsetByRow = ensureCapacity(this.#firstOffsetByRow, row);
    this.#firstOffsetByRow[row] = this.#recordsEnd;
    let cellStart = start;
    for (let textIndex = 0; textIndex < this.#textCount; textIndex++) {
      const cellEnd = findCellEnd(entry, cellStart, end);
      if (cellStart < cellEnd) this.#appendText(textIndex, entry, cellStart, cellEnd);
      cellStart = cellEnd + 1;
    }
  }

  /** Returns `(offset) => boolean`: whether the phrase starts with the occurrence at that offset. */
  #createPhraseTest({ phrase, allowsTypo, isComplete, textIndexes }) {
    const leadingCodes = phrase.slice(0, -1).map((word) => this.#dictionary.findCode(word));
    const testLastWord = isComplete
      ? this.#dictionary.createWordTest(phrase.at(-1))
      : this.#dictionary.createPrefixTest(phrase.at(-1), allowsTypo);
    return (startOffset) => {
      let offset = startOffset;
      for (const code of leadingCodes) {
        if (this.#getCode(offset) !== code) return false;
        offset += OCCURRENCE_LENGTH;
        if (!this.#isOccurrence(offset)) return false;
      }
      const textIndex = this.#getTextIndex(offset);
      const isInOneText = textIndex === this.#getTextIndex(startOffset);
      return isInOneText && textIndexes.includes(textIndex) && testLastWord(this.#getCode(offset));
    };
  }

  /** Those of `rows` that match `query`, found by reading their own words. */
  filterRows(query, rows) {
    const testPhrase = this.#createPhraseTest(query);
    return rows.filter((row) => {
      let offset = this.#firstOffsetByRow[row];
      for (; this.#isOccurrence(offset); offset += OCCURRENCE_LENGTH) {
        if (testPhrase(offset)) return true;
      }
      return false;
    });
  }

  /** The rows in the set `candidates`, each once for every match of `query`. */
  findRows(query, candidates) {
    const [firstTerm] = query.phrase;
    const isSinglePrefix = query.phrase.length === 1 && !query.isComplete;
    const codes = isSinglePrefix
      ? this.#dictionary.findCodesByPrefix(firstTerm, query.allowsTypo)
      : [this.#dictionary.findCode(firstTerm)].filter((code) => code !== null);
    const testOccurrence = isSinglePrefix
      ? (offset) => query.textIndexes.includes(this.#getTextIndex(offset))
      : this.#createPhraseTest(query);

    const rows = [];
    for (const code of codes) {
      let offset = this.#lastOffsetByCode[code];
      for (; offset > 0; offset = this.#records[offset + 1]) {
        const row = this.#findRow(offset);
        if (row !== NO_ROW && candidates.has(row) && testOccurrence(offset)) rows.push(row);
      }
    }
    return rows;
  }
}
