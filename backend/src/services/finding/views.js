import { earliestToday } from '@levelpitch/domain/time.js';
import { getBirthYearRange } from '@levelpitch/domain/youth.js';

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

/** Hands `look` a list as the viewer may search it now. `look` must not wait. */
export const withView = (ctx, viewer, list, look) =>
  ctx.catalogue.read(list, viewer, (table, shown) => {
    const now = ctx.now();
    const scope = scopeOf(list, table, shown, now);
    return look({ table, scope, list, language: viewer.language, now });
  });
