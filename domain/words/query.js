import { DEFAULT_LANGUAGE } from '../languages.js';
import { buildLexicon } from './lexicon.js';
import { LOCALES } from './locales.js';
import { readWith } from './reader.js';

const lexicons = {};

function lexiconOf(language) {
  const languages = [...new Set([language, DEFAULT_LANGUAGE])];
  return (lexicons[language] ??= buildLexicon(languages.map((code) => LOCALES[code])));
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
export const readQuery = (text, { language = DEFAULT_LANGUAGE, list, isName }) =>
  readWith(lexiconOf(language), text, { list, isName });
