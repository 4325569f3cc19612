import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import { ensureCapacity } from './arrays.js';
import { CandidateList, computeSignature, createSignatureTest } from './candidateList.js';
import { StringPool } from './stringPool.js';

/** Two words that differ by one typo share two of their first three letters, in the same order. */
const getLetterPairs = ([a = '', b = '', c]) => (c ? [a + b, a + c, b + c] : [a + b]);

/** The distinct words of a table, each with a numeric code, searchable by prefix. */
export class WordDictionary {
  #words = new StringPool();
  #signatureByCode = new Int32Array();
  #listsByLetters = new Map();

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
    const signature = computeSignature(word);
    this.#signatureByCode = ensureCapacity(this.#signatureByCode, code);
    this.#signatureByCode[code] = signature;
    const [initial] = word;
    for (const letters of [initial, ...getLetterPairs(word)]) {
      const list = this.#listsByLetters.get(letters) ?? this.#addCandidateList(letters);
      list.appendCode(code, signature);
    }
  }

  #addCandidateList(letters) {
    const list = new CandidateList();
    this.#listsByLetters.set(letters, list);
    return list;
  }

  /** Returns null if no row has had `word`. */
  findCode(word) {
    return this.#words.findCode(word);
  }

  /** Returns `(code) => boolean`: whether that word is `word`. */
  createWordTest(word) {
    const wordCode = this.findCode(word);
    return (code) => code === wordCode;
  }

  /** Returns `(code) => boolean`: whether that word starts with `prefix`. */
  createPrefixTest(prefix, allowsTypo) {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;
    const testSignature = createSignatureTest(prefix, allowsTypo);
    return (code) =>
      testSignature(this.#signatureByCode[code]) && isPrefixMatch(prefix, this.getWord(code));
  }

  findCodesByPrefix(prefix, allowsTypo) {
    const testSignature = createSignatureTest(prefix, allowsTypo);
    const testPrefix = this.createPrefixTest(prefix, allowsTypo);
    const pairs = getLetterPairs(prefix);
    const matches = new Set();
    for (const pair of allowsTypo ? pairs : pairs.slice(0, 1)) {
      const list = this.#listsByLetters.get(pair);
      for (const code of list?.findCandidates(testSignature) ?? []) {
        if (!matches.has(code) && testPrefix(code)) matches.add(code);
      }
    }
    return matches;
  }
}
