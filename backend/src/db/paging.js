import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { empty, sql } from './sql.js';

const PLACE = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

function before(cursor) {
  const [, time, id] = PLACE.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor', 'invalid');
  return sql`WHERE (sort_at, id) < (${new Date(Number(time))}, ${id})`;
}

/** SQL: the `rowCount` newest rows of `query` that are older than `cursor`. */
export const buildPageQuery = (query, cursor, rowCount) => sql`
  SELECT * FROM (${query}) AS list
  ${cursor ? before(cursor) : empty}
  ORDER BY sort_at DESC, id DESC LIMIT ${rowCount}`;

/**
 * One page of a query's rows, newest first, by its `sort_at` and `id` columns. The cursor is a
 * place in that order, so no row repeats or goes missing while others come and go.
 */
export async function newestFirst(ctx, query, { cursor, limit = PAGE_SIZE.usual } = {}) {
  const rows = await ctx.db.many(buildPageQuery(query, cursor, limit + 1));
  const last = rows.length > limit && rows[limit - 1];
  return {
    rows: rows.slice(0, limit),
    meta: { nextCursor: last ? `${last.sortAt.getTime()}_${last.id}` : null },
  };
}
