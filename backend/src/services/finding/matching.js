import { runsOf } from '@levelpitch/domain/words/match.js';
import { RowSet } from './engine/rowSet.js';

/** The rows of `scope` with every word of `text`. Text without a word, such as "%", matches none. */
export function matchText(table, scope, { text, forgiving }, texts = table.shape.texts) {
  if (!text) return scope;
  // The longest phrase is usually the rarest, which leaves few rows to check for the others.
  const phrases = runsOf(text).sort((a, b) => b.join('').length - a.join('').length);
  if (phrases.length === 0) return new RowSet();
  const queries = phrases.map((phrase) => ({ phrase, allowsTypo: forgiving }));
  return table.findPhrases(scope, texts, queries);
}

/** Tolerates typos only if `text` has no exact match, so that "Marta" does not also match "Maria". */
export function findText(table, scope, text, texts) {
  const exactRows = matchText(table, scope, { text }, texts);
  if (!text || !exactRows.isEmpty()) return { rows: exactRows, forgiving: false };
  const rows = matchText(table, scope, { text, forgiving: true }, texts);
  return { rows, forgiving: !rows.isEmpty() };
}

/** The set of rows that each of `filters` matches, keyed by filter. */
export const findRowsByFilter = (table, filters, now) =>
  Object.fromEntries(
    Object.entries(filters).map(([filter, values]) => [
      filter,
      table.getFacet(filter, now).findRows(values),
    ]),
  );
