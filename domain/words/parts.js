import { fold, splitAtApostrophes, wordsOf } from './fold.js';
import { keyOf } from './lexicon.js';

const CHARACTER = /.[\p{M}\p{Grapheme_Extend}]*/gsu;
const LETTER = /[\p{L}\p{N}]/gu;
const NO_PHRASE = { phrase: null, length: 1 };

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
  return NO_PHRASE;
}

/** The phrase after elided filler, as in "d'attaquant". A name such as "N'Golo" has none. */
function findElidedPhrase(lexicon, typedWord, nextWords) {
  const pieces = splitAtApostrophes(typedWord).map(fold);
  if (pieces.length !== 2 || !lexicon.getPhrase(pieces[0])?.isFiller) return NO_PHRASE;
  return findLongestPhrase(lexicon, [pieces[1], ...nextWords]);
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
    const { start } = located[at];
    const match = findLongestPhrase(lexicon, words.slice(at));
    const { phrase, length } = match.phrase
      ? match
      : findElidedPhrase(lexicon, text.slice(start, located[at].end), words.slice(at + 1));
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
