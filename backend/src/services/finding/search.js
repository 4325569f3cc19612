import { getApplicableFilters } from '@levelpitch/domain/finding/filters.js';
import { nearestSearches } from '@levelpitch/domain/finding/nearest.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { readSearch, writeSearch } from './criteria.js';
import { findText, meetingAll, rowsByFilter } from './matching.js';

const EMPTY_LADDER = Object.fromEntries(LEVELS.map((level) => [level, 0]));

/** Counts the rows that are `among` a set. */
export const countingRows = (among) => ({
  among,
  total: (set) => set.count(),
  options: (facet, set, rows) => facet.count(set, rows),
});

/** Counts the distinct values that a column holds in the rows that are `among` a set. */
export const countingGroups = (among, column) => ({
  among,
  total: (set) => column.tally(set.toArray()).filter(Boolean).length,
  options: (facet, _set, rows) => facet.countGroups(rows, column),
});

/**
 * Runs a search on a view `{ table, scope, list, language, now }`; nothing outside `scope` has any
 * effect. Gives the set of `matches`, the `rows` of those that are counted, and the list's `meta`.
 */
export function search(view, query, counting = countingRows(view.scope)) {
  const { table, scope, list, now } = view;
  const { filters, ...reading } = readSearch(view, query);
  const withText = findText(table, scope, reading.text).rows;
  const conditions = rowsByFilter(table, filters, now);
  const matches = meetingAll(withText, conditions);
  const counted = (set) => (counting.among === scope ? set : set.and(counting.among));
  const results = counted(matches);
  const rows = results.toArray();

  function countOptions(filter) {
    const facet = table.facet(filter, now);
    if (!filters[filter]) return counting.options(facet, results, rows);
    const others = conditions.filter((condition) => condition.filter !== filter);
    const set = counted(meetingAll(withText, others));
    return counting.options(facet, set, set.toArray());
  }

  const totalOf = (other) =>
    counting.total(
      counted(meetingAll(other.text ? withText : scope, rowsByFilter(table, other.filters, now))),
    );

  const facets = Object.fromEntries(
    getApplicableFilters(list, filters.category).map((filter) => [filter, countOptions(filter)]),
  );
  const total = counting.total(results);
  const nearest = total > 0 ? [] : nearestSearches({ text: reading.text, filters }, totalOf);
  return {
    matches,
    rows,
    meta: {
      ...reading,
      total,
      facets: { ...facets, level: { ...EMPTY_LADDER, ...facets.level } },
      nearest: nearest.map((offer) => ({ ...offer, search: writeSearch(view, offer.search) })),
    },
  };
}
