import { fold, wordsOf } from './fold.js';
import { keyOf } from './lexicon.js';

const CHARACTER = /.[\p{M}\p{Grapheme_Extend}]*/gsu;
const LETTER = /[\p{L}\p{N}]/gu;

const lettersOf = (folded) => folded.normalize('NFD').match(LETTER) ?? [];

/** Each folded word with its place in the text. Folding changes lengths, so letters are counted. */
function locatedWords(text) {
  const places = [...text.matchAll(CHARACTER)].flatMap(({ 0: typed, index }) =>
    lettersOf(fold(typed)).map(() => ({ start: index, end: index + typed.length })),
  );
  return wordsOf(text).map((word) => {
    const own = places.splice(0, lettersOf(word).length);
    return { word, start: own[0].start, end: own.at(-1).end };
  });
}

function findLongestPhrase({ getPhrase, maxWordCount }, words) {
  for (let length = Math.min(maxWordCount, words.length); length > 0; length--) {
    const phrase = getPhrase(keyOf(words.slice(0, length)));
    if (phrase) return { phrase, length };
  }
  return { phrase: null, length: 1 };
}

/**
 * Cuts a query into `{ words, start, end, phrase }`, longest phrase first. A word that the lexicon
 * lacks is a part of its own, with no phrase.
 */
export function splitQuery(lexicon, text) {
  const located = locatedWords(text);
  const words = located.map(({ word }) => word);
  const parts = [];
  for (let at = 0; at < words.length;) {
    const { phrase, length } = findLongestPhrase(lexicon, words.slice(at));
    const { start } = located[at];
    const { end } = located[at + length - 1];
    parts.push({ words: words.slice(at, at + length), start, end, phrase });
    at += length;
  }
  return parts;
}

export const isText = (part) => !part.phrase;
export const isMeaningful = (part) => part.phrase?.senses.length > 0;
export const isFiller = (part) => !isText(part) && !isMeaningful(part);
export const asFiller = (part) => ({ ...part, phrase: { ...part.phrase, senses: [] } });
export const asText = (part) => ({ ...part, phrase: null });
