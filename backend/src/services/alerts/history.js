import { SHAPES } from '@levelpitch/domain/finding/listings.js';
import { RowSet } from '../finding/engine/rowSet.js';
import { Table } from '../finding/engine/table.js';
import { findRowsByFilter, matchText } from '../finding/matching.js';
import { ofClubs, ofKind, scopeOf } from '../finding/views.js';

/** Each state that a listing was in, `from` one change's number `until` the next. */
function statesOf({ id, ownerId, entry, changes }) {
  const states = [...changes, { until: Infinity, entry }];
  return states.map((state, at) => ({ ...state, id, ownerId, from: states[at - 1]?.until ?? 0 }));
}

/**
 * Puts every recent state of some listings in a small table of their own, so that the engine behind
 * the lists also decides alerts. Gives a function from a saved search to the ids that have
 * `entered` and `left` its results.
 */
export function createMatchDetector(list, listings, now) {
  const states = listings.flatMap(statesOf);
  const table = new Table(SHAPES[list]);
  states.forEach((state, index) => table.upsertListing({ ...state, slot: index + 1, version: 1 }));
  const statesByRow = new Map(states.map((state, index) => [table.getRow(index + 1), state]));

  const { listed } = table;
  const findable = new Set(scopeOf(list, table, listed, now).toArray());
  const [usual, clubs] =
    list === 'board'
      ? [ofKind(table, 'opening').and(listed), ofClubs(table).and(listed)]
      : [listed];

  return ({ criteria, since }) => {
    const isOfClubs = criteria.kind === 'club';
    const filterSets = Object.values(findRowsByFilter(table, criteria.filters, now));
    const filtered = RowSet.intersection([isOfClubs ? clubs : usual, ...filterSets]);
    const [before, after] = [new Set(), new Set()];
    for (const row of matchText(table, filtered, criteria).toArray()) {
      const { id, ownerId, from, until } = statesByRow.get(row);
      const result = isOfClubs ? ownerId : id;
      if (from < since && since < until) before.add(result);
      if (until === Infinity && findable.has(row)) after.add(result);
    }
    return {
      entered: [...after].filter((id) => !before.has(id)),
      left: [...before].filter((id) => !after.has(id)),
    };
  };
}
