import { earliestToday } from '@levelpitch/domain/time.js';
import { getBirthYearRange } from '@levelpitch/domain/youth.js';
import { sql } from '../../db/sql.js';
import { selectBlockers } from '../privacy/hidden.js';

export const ofKind = (table, ...kinds) => table.where('kind', (kind) => kinds.includes(kind));

/** The rows of verified clubs and of their openings. */
export const ofClubs = (table) =>
  table.where('type', (type) => type === 'club').and(table.where('verified', Boolean));

const SCOPES = {
  board(table, shown, now) {
    const today = earliestToday(now);
    const expired = table.where('closesOn', (day) => day !== null && day < today);
    return shown.and(ofKind(table, 'opening', 'club')).without(expired.and(shown).toArray());
  },
  youth: (table, shown, now) =>
    shown.and(table.where('birthYear', (year) => year >= getBirthYearRange(now).min)),
};

/** Those of the `shown` rows that belong in a list at this moment. */
export const scopeOf = (list, table, shown, now) => SCOPES[list]?.(table, shown, now) ?? shown;

/** SQL: the actors whose listings the viewer may not find. For youth, it mirrors `allowsViewer`. */
function selectHiddenOwners(viewer, list) {
  const { accountId, actorId } = viewer;
  return list === 'youth'
    ? sql`SELECT id FROM hidden_actors(${accountId}, NULL) UNION ALL ${selectBlockers(viewer)}`
    : sql`SELECT id FROM hidden_actors(${accountId}, ${actorId})`;
}

/**
 * Calls `callback(view, extraRow)`, which must not wait for I/O, with `list` as the viewer may search
 * it now. `extraRow` is the row of the optional `extraQuery`, or null.
 */
export function withView(ctx, viewer, list, callback, extraQuery) {
  const request = { list, hiddenOwnerQuery: selectHiddenOwners(viewer, list), extraQuery };
  return ctx.catalogue.readList(request, (table, visibleRows, extraRow) => {
    const now = ctx.now();
    const scope = scopeOf(list, table, visibleRows, now);
    return callback({ table, visibleRows, scope, list, language: viewer.language, now }, extraRow);
  });
}
