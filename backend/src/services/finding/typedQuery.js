import { isMeaningful, isText } from '@levelpitch/domain/words/parts.js';
import { readQuery } from '@levelpitch/domain/words/query.js';
import { Selection } from './engine/selection.js';
import { findRowsByFilter, findText, matchText } from './matching.js';

// "France" can be an unfinished "Francesca", but "pro" starts too many names.
const MIN_PREFIX_LENGTH = 5;

const selection = new Selection();

/** Whether `parts` are consecutive in a name. "Pro" is a whole word, not a prefix of "Promesas". */
function isExactName({ table, scope }, parts) {
  const { names } = table.shape;
  // An alias often describes a job, as "London Physio" does, and must not disable that filter.
  const texts = parts.some(isMeaningful) ? names.filter((name) => name !== 'alias') : names;
  const query = { phrase: parts.flatMap(({ words }) => words), isComplete: !isText(parts.at(-1)) };
  return !table.findPhrases(scope, texts, [query]).isEmpty();
}

/** Whether one name or alias has all of `parts`. Those that are not vocabulary may have a typo. */
function isSimilarName({ table, scope }, parts) {
  const canBePrefix = (part) =>
    part === parts.at(-1) && part.words.at(-1).length >= MIN_PREFIX_LENGTH;
  const queries = parts.map((part) => ({
    phrase: part.words,
    allowsTypo: isText(part),
    isComplete: !isText(part) && !canBePrefix(part),
  }));
  return table.shape.names.some((name) => !table.findPhrases(scope, [name], queries).isEmpty());
}

function hasResults({ table, scope, now }, { understood, text }) {
  const filterSets = Object.values(findRowsByFilter(table, understood, now));
  return selection.selectRows([findText(table, scope, text).rows, ...filterSets]).rowCount > 0;
}

/**
 * `readQuery` with the names in `view`. An alias or a misspelt name overrides a filter only if the
 * query has no results otherwise. Chosen filters are ignored, or an option's count could be wrong.
 */
export function readTypedQuery(view, q) {
  const { table, scope, list, language, now } = view;
  const hasExactMatch = (text) => !matchText(table, scope, { text }).isEmpty();
  const readWithNames = (isName) => readQuery(q, { language, list, now, isName, hasExactMatch });

  const reading = readWithNames((parts) => isExactName(view, parts));
  const hasFiltersAndText = Object.keys(reading.understood).length > 0 && reading.text !== '';
  if (!hasFiltersAndText || hasResults(view, reading)) return reading;

  const fallback = readWithNames((parts) => isSimilarName(view, parts));
  return fallback.text !== reading.text && hasResults(view, fallback) ? fallback : reading;
}
