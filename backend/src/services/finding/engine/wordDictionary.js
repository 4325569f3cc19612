import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import { ensureCapacity } from './arrays.js';
import { BITS_PER_BLOCK } from './bits.js';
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

/** A list of word codes. Each is stored with its character mask, so a search reads in sequence. */
class CodeList {
  #length = 0;
  #masksAndCodes = new Int32Array();

  appendCode(code, mask) {
    this.#masksAndCodes = ensureCapacity(this.#masksAndCodes, this.#length + 1);
    this.#masksAndCodes[this.#length++] = mask;
    this.#masksAndCodes[this.#length++] = code;
  }

  /** The codes whose mask has every bit of `requiredMask`, or all but one if `allowsTypo`. */
  findCandidates(requiredMask, allowsTypo) {
    const [masksAndCodes, length] = [this.#masksAndCodes, this.#length];
    const codes = [];
    for (let index = 0; index < length; index += 2) {
      let missingBits = requiredMask & ~masksAndCodes[index];
      if (allowsTypo) missingBits &= missingBits - 1;
      if (missingBits === 0) codes.push(masksAndCodes[index + 1]);
    }
    return codes;
  }
}

/** The distinct words of a text field, each with a numeric code, searchable by prefix. */
export class WordDictionary {
  #words = new StringPool();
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

  #indexWord(code, word) {
    const mask = getCharacterMask(word);
    const [initial] = word;
    for (const letters of [initial, ...getLetterPairs(word)]) {
      const list = this.#codeListsByLetters.get(letters) ?? this.#addCodeList(letters);
      list.appendCode(code, mask);
    }
  }

  #addCodeList(letters) {
    const list = new CodeList();
    this.#codeListsByLetters.set(letters, list);
    return list;
  }

  findCodesByWord(word) {
    const code = this.#words.findCode(word);
    return code === null ? [] : [code];
  }

  findCodesByPrefix(prefix, allowsTypo) {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;
    const prefixMask = getCharacterMask(prefix);
    const pairs = getLetterPairs(prefix);
    const matches = new Set();
    for (const pair of allowsTypo ? pairs : pairs.slice(0, 1)) {
      const list = this.#codeListsByLetters.get(pair);
      for (const code of list?.findCandidates(prefixMask, allowsTypo) ?? []) {
        if (isPrefixMatch(prefix, this.getWord(code))) matches.add(code);
      }
    }
    return matches;
  }
}
