import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK, countBits } from './bits.js';
import { StringPool } from './stringPool.js';

/** Two words that differ by one typo share two of their first three letters, in the same order. */
const getLetterPairs = ([a = '', b = '', c]) => (c ? [a + b, a + c, b + c] : [a + b]);

/** A 32-bit Bloom filter of the characters of `word`. */
function getCharacterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) % BITS_PER_BLOCK);
  }
  return mask;
}

/** The distinct words of a text field, each with a numeric code, searchable by prefix. */
export class WordDictionary {
  #words = new StringPool();
  #characterMasks = new Int32Array();
  #codeListsByLetters = new Map();

  getWord(code) {
    return this.#words.getString(code);
  }

  /** Returns the code of the word `text.slice(start, end)`, and adds it first if it is new. */
  internWord(text, start, end) {
    const wordCount = this.#words.size;
    const code = this.#words.internString(text, start, end);
    if (code === wordCount) this.#indexWord(code, text.slice(start, end));
    return code;
  }

  #appendCode(letters, code) {
    if (!this.#codeListsByLetters.has(letters)) {
      this.#codeListsByLetters.set(letters, { codes: new Int32Array(), length: 0 });
    }
    const list = this.#codeListsByLetters.get(letters);
    list.codes = ensureCapacity(list.codes, list.length);
    list.codes[list.length++] = code;
  }

  #indexWord(code, word) {
    this.#characterMasks = ensureCapacity(this.#characterMasks, code);
    this.#characterMasks[code] = getCharacterMask(word);
    const [initial] = word;
    this.#appendCode(initial, code);
    for (const pair of getLetterPairs(word)) this.#appendCode(pair, code);
  }

  findCodesByWord(word) {
    const code = this.#words.findCode(word);
    return code === null ? [] : [code];
  }

  findCodesByPrefix(prefix, allowsTypo) {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;
    const maxMissingCharacters = allowsTypo ? 1 : 0;
    const prefixMask = getCharacterMask(prefix);
    const pairs = getLetterPairs(prefix);
    const matches = new Set();
    for (const pair of allowsTypo ? pairs : pairs.slice(0, 1)) {
      const { codes, length = 0 } = this.#codeListsByLetters.get(pair) ?? {};
      for (let index = 0; index < length; index++) {
        const code = codes[index];
        // The mask rules out most words without reading their characters.
        if (countBits(prefixMask & ~this.#characterMasks[code]) > maxMissingCharacters) continue;
        if (isPrefixMatch(prefix, this.getWord(code))) matches.add(code);
      }
    }
    return matches;
  }
}
