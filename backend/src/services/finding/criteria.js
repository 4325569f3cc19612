import { mergeFilters, overrideFilters } from '@levelpitch/domain/finding/filters.js';
import { readTypedQuery } from './typedQuery.js';

/** `readTypedQuery` on a search's `q`, with `filters`: those that it chose and those understood. */
export function readSearch(view, { q = '', literal, preferTyped, ...chosen }) {
  const reading =
    literal || !q ? { understood: {}, text: q.trim(), suggestions: [] } : readTypedQuery(view, q);

  const combineFilters = preferTyped ? overrideFilters : mergeFilters;
  const entries = Object.entries(combineFilters(view.list, chosen, reading.understood));
  const filters = Object.fromEntries(entries.filter(([, values]) => values.length > 0));
  return { filters, ...reading };
}

/** The search that asks for exactly this text and these filters. */
export function writeSearch(view, { text, filters }) {
  if (!text) return filters;
  const staysText = readSearch(view, { q: text }).text === text;
  return { q: text, ...(!staysText && { literal: true }), ...filters };
}
