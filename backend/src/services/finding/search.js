import { setImmediate } from 'node:timers/promises';
import { getApplicableFilters } from '@levelpitch/domain/finding/filters.js';
import { nearestSearches } from '@levelpitch/domain/finding/nearest.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { readSearch, writeSearch } from './criteria.js';
import { Selection } from './engine/selection.js';
import { findRowsByFilter, findText } from './matching.js';
import { hasWaitingTasks } from './searchQueue.js';
import { withView } from './views.js';

const ZERO_LEVEL_COUNTS = Object.fromEntries(LEVELS.map((level) => [level, 0]));

// The catalogue runs one search at a time, so all searches can share this memory.
const resultSelection = new Selection();
const temporarySelection = new Selection();

/** A counter of the rows that are in `countedRows`. */
export const createRowCounter = (countedRows) => ({
  countedRows,
  countTotal: (selection) => selection.rowCount,
  countOptions: (facet, selection) => facet.countRows(selection),
});

/** A counter of the distinct values of `column` in the rows that are in `countedRows`. */
export const createGroupCounter = (countedRows, column) => ({
  countedRows,
  countTotal: (selection) => column.countDistinctValues(selection.getRows()),
  countOptions: (facet, selection) => facet.countGroups(selection.getRows(), column),
});

/**
 * Runs `query` on a view `{ table, scope, list, language, now }`; rows outside `scope` have no
 * effect. Returns the `conditions` (the sets that every match is in), the counted `rows`, and
 * `buildMeta`, which computes the counts. The last two are valid until the next search.
 */
export function runSearch(view, query, counter = createRowCounter(view.scope)) {
  const { table, scope, list, now } = view;
  const { filters, ...parsedQuery } = readSearch(view, query);
  const textMatches = findText(table, scope, parsedQuery.text).rows;
  const rowsByFilter = findRowsByFilter(table, filters, now);
  const conditions = [...Object.values(rowsByFilter), textMatches];
  const results = resultSelection.selectRows([...conditions, counter.countedRows]);
  const selectVariant = (sets) => temporarySelection.selectRows([...sets, counter.countedRows]);

  function countOptions(filter) {
    const { [filter]: ownRows, ...otherRows } = rowsByFilter;
    const selection = ownRows ? selectVariant([...Object.values(otherRows), textMatches]) : results;
    return counter.countOptions(table.getFacet(filter, now), selection);
  }

  function countAlternative(alternative) {
    const sets = Object.values(findRowsByFilter(table, alternative.filters, now));
    return counter.countTotal(selectVariant([...sets, alternative.text ? textMatches : scope]));
  }

  function buildMeta() {
    const facets = Object.fromEntries(
      getApplicableFilters(list, filters.category).map((filter) => [filter, countOptions(filter)]),
    );
    const total = counter.countTotal(results);
    const nearest =
      total > 0 ? [] : nearestSearches({ text: parsedQuery.text, filters }, countAlternative);
    return {
      ...parsedQuery,
      total,
      facets: { ...facets, level: { ...ZERO_LEVEL_COUNTS, ...facets.level } },
      nearest: nearest.map((alternative) => ({
        ...alternative,
        search: writeSearch(view, alternative.search),
      })),
    };
  }

  return { conditions, rows: results.getRows(), buildMeta };
}

/**
 * Returns the `{ data, meta }` of a search, and counts while PostgreSQL reads the cards.
 * `startSearch(view, extraRow)` returns `pendingData` (a promise of the cards), the `buildMeta` of
 * `runSearch`, and `pageMeta` to add to its result.
 */
export async function searchList(ctx, viewer, { list, extraQuery }, startSearch) {
  async function searchAndCount(view, extraRow) {
    const { pendingData, buildMeta, pageMeta } = startSearch(view, extraRow);
    // Lets the pool send the query for the cards, unless that would delay other searches.
    if (!hasWaitingTasks()) await Promise.race([setImmediate(), pendingData]);
    return { pendingData, meta: { ...buildMeta(), ...pageMeta } };
  }
  const { pendingData, meta } = await withView(ctx, viewer, list, searchAndCount, extraQuery);
  return { data: await pendingData, meta };
}
