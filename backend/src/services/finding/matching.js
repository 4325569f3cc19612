import { isNearlyStartOf, isStartOf, runsOf } from '@levelpitch/domain/words/match.js';
import { RowSet } from './engine/rowSet.js';

/** The rows of `scope` that have every word of `text`. Text without a word, such as "%", finds none. */
export function withText(table, scope, { text, forgiving }, texts = table.shape.texts) {
  if (!text) return scope;
  const runs = runsOf(text);
  const matches = forgiving ? isNearlyStartOf : isStartOf;
  return runs.reduce(
    (rows, run) => (rows.count() > 0 ? rows.and(table.withWords(texts, run, matches)) : rows),
    runs.length > 0 ? scope : new RowSet(),
  );
}

/** Typos are forgiven only when the text as typed finds nothing, so "Marta" never brings up Maria. */
export function findText(table, scope, text, texts) {
  const asTyped = withText(table, scope, { text }, texts);
  if (!text || asTyped.count() > 0) return { rows: asTyped, forgiving: false };
  const rows = withText(table, scope, { text, forgiving: true }, texts);
  return { rows, forgiving: rows.count() > 0 };
}

/** The rows that each filter finds, as `{ filter, rows }`. */
export const rowsByFilter = (table, filters, now) =>
  Object.entries(filters).map(([filter, values]) => ({
    filter,
    rows: table.facet(filter, now).rowsWith(values),
  }));

export const meetingAll = (scope, conditions) =>
  conditions.reduce((all, { rows }) => all.and(rows), scope);
