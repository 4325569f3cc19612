import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { buildLexicon, combineLexicons } from './lexicon.js';
import { LOCALES } from './locales.js';
import { readWith } from './reader.js';
import { createYouthLexicon, expandYearRanges } from './youth.js';

const lexicons = {};

const getLexicon = (language) => (lexicons[language] ??= buildLexicon(LOCALES[language]));

/** Call at startup, or a language's first query blocks the event loop while it builds the lexicon. */
export function preloadLexicons() {
  for (const language of LANGUAGES) getLexicon(language);
}

/**
 * Reads a query typed in a `list` (a key of `LISTS`) into
 * - `understood`: filters, as `{ level: ['semi_pro'], position: ['LB'] }`;
 * - `text`: the rest, spelt as it was typed;
 * - `suggestions`: completions of the last words, each `{ filter, value, text }`, where `text` is
 *   the query without the words that the suggestion replaces.
 *
 * `isName(parts)` says whether consecutive parts of the query are in a listed name, and
 * `hasExactMatch(text)` whether a listing has all the words of `text`. The youth list needs `now`.
 */
export function readQuery(text, { language = DEFAULT_LANGUAGE, now, ...options }) {
  const languages = [...new Set([language, DEFAULT_LANGUAGE])];
  const lexicon = combineLexicons(languages.map(getLexicon));
  if (options.list !== 'youth') return readWith(lexicon, text, options);
  return readWith(createYouthLexicon(lexicon, now), expandYearRanges(text), options);
}
