import { getApplicableFilters } from '@levelpitch/domain/finding/filters.js';
import { nearestSearches } from '@levelpitch/domain/finding/nearest.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { readSearch, writeSearch } from './criteria.js';
import { RowSet } from './engine/rowSet.js';
import { findRowsByFilter, findText, intersectConditions } from './matching.js';

const ZERO_LEVEL_COUNTS = Object.fromEntries(LEVELS.map((level) => [level, 0]));

/** A counter of the rows that are in `countedRows`. */
export const createRowCounter = (countedRows) => ({
  countedRows,
  countTotal: (set, rows) => rows?.length ?? set.count(),
  countOptions: (facet, set, rows) => facet.countRows(set, rows),
});

/** A counter of the distinct values of `column` in the rows that are in `countedRows`. */
export const createGroupCounter = (countedRows, column) => ({
  countedRows,
  countTotal: (set, rows = set.toArray()) => column.countCodes(rows).filter(Boolean).length,
  countOptions: (facet, set, rows = set.toArray()) => facet.countGroups(rows, column),
});

/**
 * Runs `query` on a view `{ table, scope, list, language, now }`; rows outside `scope` have no
 * effect. Returns the set of `matches`, the array of counted `rows`, and the response's `meta`.
 */
export function search(view, query, counter = createRowCounter(view.scope)) {
  const { table, scope, list, now } = view;
  const { filters, ...parsedQuery } = readSearch(view, query);
  const textMatches = findText(table, scope, parsedQuery.text).rows;
  const conditions = findRowsByFilter(table, filters, now);
  const matches = intersectConditions(textMatches, conditions);
  const keepCountedRows = (set) =>
    counter.countedRows === scope ? set : set.and(counter.countedRows);
  const countedMatches = keepCountedRows(matches);
  const rows = countedMatches.toArray();
  const temporarySet = new RowSet();

  function countOptions(filter) {
    const facet = table.getFacet(filter, now);
    if (!filters[filter]) return counter.countOptions(facet, countedMatches, rows);
    const otherConditions = conditions.filter((condition) => condition.filter !== filter);
    const set = intersectConditions(textMatches, otherConditions, temporarySet);
    return counter.countOptions(facet, keepCountedRows(set));
  }

  function countAlternative(alternative) {
    const set = intersectConditions(
      alternative.text ? textMatches : scope,
      findRowsByFilter(table, alternative.filters, now),
      temporarySet,
    );
    return counter.countTotal(keepCountedRows(set));
  }

  const facets = Object.fromEntries(
    getApplicableFilters(list, filters.category).map((filter) => [filter, countOptions(filter)]),
  );
  const total = counter.countTotal(countedMatches, rows);
  const nearest =
    total > 0 ? [] : nearestSearches({ text: parsedQuery.text, filters }, countAlternative);
  return {
    matches,
    rows,
    meta: {
      ...parsedQuery,
      total,
      facets: { ...facets, level: { ...ZERO_LEVEL_COUNTS, ...facets.level } },
      nearest: nearest.map((alternative) => ({
        ...alternative,
        search: writeSearch(view, alternative.search),
      })),
    },
  };
}
