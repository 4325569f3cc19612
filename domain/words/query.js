import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { buildLexicon, combineLexicons } from './lexicon.js';
import { LOCALES } from './locales.js';
import { readWith } from './reader.js';

const lexicons = {};

const getLexicon = (language) => (lexicons[language] ??= buildLexicon(LOCALES[language]));

/** Call at startup, or a language's first query blocks the event loop while it builds the lexicon. */
export function preloadLexicons() {
  for (const language of LANGUAGES) getLexicon(language);
}

/**
 * Reads a query typed in a `list` ('people' or 'board') into
 * - `understood`: filters, as `{ level: ['semi_pro'], position: ['LB'] }`;
 * - `text`: the rest, spelt as it was typed;
 * - `suggestions`: completions of the last words, each `{ filter, value, text }`, where `text` is
 *   the query without the words that the suggestion replaces.
 *
 * `isName(words)` says whether folded words follow one another in a listed name, the last of them
 * perhaps unfinished.
 */
export function readQuery(text, { language = DEFAULT_LANGUAGE, list, isName }) {
  const languages = [...new Set([language, DEFAULT_LANGUAGE])];
  return readWith(combineLexicons(languages.map(getLexicon)), text, { list, isName });
}
