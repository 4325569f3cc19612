import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import { ensureCapacity } from './arrays.js';
import { countBits } from './bits.js';

/** Two words that differ by one typo share two of their first three letters, in the same order. */
const getBucketKeys = ([a = '', b = '', c]) => (c ? [a + b, a + c, b + c] : [a + b]);

/** A 32-bit Bloom filter of the characters of `word`. */
function getCharacterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

/** The distinct words of a text field, each with a numeric code, searchable by prefix. */
export class WordDictionary {
  #words = [];
  #characterMasks = new Int32Array();
  #codesByWord = new Map();
  #buckets = new Map();

  getWord(code) {
    return this.#words[code];
  }

  getCode(word) {
    return this.#codesByWord.get(word);
  }

  /** Returns the code of `word`, and adds the word first if it is new. */
  internWord(word) {
    // A new string, because a substring would keep its whole entry in memory.
    return this.getCode(word) ?? this.#addWord(Buffer.from(word).toString());
  }

  #addWord(word) {
    const code = this.#words.push(word) - 1;
    this.#codesByWord.set(word, code);
    this.#characterMasks = ensureCapacity(this.#characterMasks, code);
    this.#characterMasks[code] = getCharacterMask(word);
    const [initial] = word;
    for (const key of new Set([initial, ...getBucketKeys(word)])) {
      if (!this.#buckets.has(key)) this.#buckets.set(key, []);
      this.#buckets.get(key).push(code);
    }
    return code;
  }

  findCodesByPrefix(prefix, allowsTypo) {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;
    const maxMissingCharacters = allowsTypo ? 1 : 0;
    const prefixMask = getCharacterMask(prefix);
    const bucketKeys = getBucketKeys(prefix);
    const codes = new Set();
    for (const key of allowsTypo ? bucketKeys : bucketKeys.slice(0, 1)) {
      for (const code of this.#buckets.get(key) ?? []) {
        // The mask rules out most words without reading their strings.
        if (countBits(prefixMask & ~this.#characterMasks[code]) > maxMissingCharacters) continue;
        if (isPrefixMatch(prefix, this.#words[code])) codes.add(code);
      }
    }
    return codes;
  }
}
