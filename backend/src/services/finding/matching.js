import { joinInitials } from '@levelpitch/domain/words/fold.js';
import { runsOf } from '@levelpitch/domain/words/match.js';
import { RowSet } from './engine/rowSet.js';

const RARE_PHRASE_LENGTH = 5;

const estimateRarity = (phrase) => Math.min(phrase.join('').length, RARE_PHRASE_LENGTH);

function matchWords(table, scope, { text, forgiving }, texts) {
  // Starting with a rare phrase leaves few rows to check. Of the long ones, a surname is usually last.
  const phrases = runsOf(text)
    .reverse()
    .sort((a, b) => estimateRarity(b) - estimateRarity(a));
  if (phrases.length === 0) return new RowSet();
  const queries = phrases.map((phrase) => ({ phrase, allowsTypo: forgiving }));
  return table.findPhrases(scope, texts, queries);
}

/** The rows of `scope` with every word of `text`. Text without a word, such as "%", matches none. */
export function matchText(table, scope, { text, forgiving }, texts = table.shape.texts) {
  if (!text) return scope;
  const rows = matchWords(table, scope, { text, forgiving }, texts);
  // "J. R. Smith" can be "John Robert Smith", and "F. C. Norte" can be "FC Norte".
  const joinedText = joinInitials(text);
  if (joinedText !== text)
    matchWords(table, scope, { text: joinedText, forgiving }, texts).copyRowsTo(rows);
  return rows;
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
