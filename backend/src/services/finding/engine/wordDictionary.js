import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import { CandidateList, computeSignature } from './candidateList.js';
import { StringPool } from './stringPool.js';

/** Two words that differ by one typo share two of their first three letters, in the same order. */
const getLetterPairs = ([a = '', b = '', c]) => (c ? [a + b, a + c, b + c] : [a + b]);

/** The distinct words of a text field, each with a numeric code, searchable by prefix. */
export class WordDictionary {
  #words = new StringPool();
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

  findCodesByWord(word) {
    const code = this.#words.findCode(word);
    return code === null ? [] : [code];
  }

  findCodesByPrefix(prefix, allowsTypo) {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;
    const pairs = getLetterPairs(prefix);
    const matches = new Set();
    for (const pair of allowsTypo ? pairs : pairs.slice(0, 1)) {
      const list = this.#listsByLetters.get(pair);
      for (const code of list?.findCandidates(prefix, allowsTypo) ?? []) {
        if (isPrefixMatch(prefix, this.getWord(code))) matches.add(code);
      }
    }
    return matches;
  }
}
