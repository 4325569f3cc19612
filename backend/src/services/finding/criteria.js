import { mergeFilters } from '@levelpitch/domain/finding/filters.js';
import { readQuery } from '@levelpitch/domain/words/query.js';

/** `readQuery` on a search's `q`, with `filters`: those that it chose and those understood. */
export function readSearch({ table, scope, list, language }, { q = '', literal, ...chosen }) {
  const isName = (phrase) => !table.findPhrases(scope, table.shape.names, [{ phrase }]).isEmpty();
  const reading =
    literal || !q
      ? { understood: {}, text: q.trim(), suggestions: [] }
      : readQuery(q, { language, list, isName });

  const entries = Object.entries(mergeFilters(list, chosen, reading.understood));
  const filters = Object.fromEntries(entries.filter(([, values]) => values.length > 0));
  return { filters, ...reading };
}

/** The search that asks for exactly this text and these filters. */
export function writeSearch(view, { text, filters }) {
  if (!text) return filters;
  const staysText = readSearch(view, { q: text }).text === text;
  return { q: text, ...(!staysText && { literal: true }), ...filters };
}
