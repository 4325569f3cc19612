import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { empty, sql } from './sql.js';

const CURSOR_PATTERN = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const DESCENDING = { direction: sql`DESC`, comparison: sql`<` };
const ASCENDING = { direction: sql`ASC`, comparison: sql`>` };

function buildCursorClause(cursor, order) {
  const [, time, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor', 'invalid');
  return sql`WHERE (sort_at, id) ${order.comparison} (${new Date(Number(time))}, ${id})`;
}

/** SQL: the first `rowCount` rows of `query` that follow `cursor` in `order`. */
export const buildPageQuery = (query, cursor, rowCount, order = DESCENDING) => sql`
  SELECT * FROM (${query}) AS list
  ${cursor ? buildCursorClause(cursor, order) : empty}
  ORDER BY sort_at ${order.direction}, id ${order.direction} LIMIT ${rowCount}`;

async function queryPage(ctx, query, order, { cursor, limit = PAGE_SIZE.usual } = {}) {
  const rows = await ctx.db.many(buildPageQuery(query, cursor, limit + 1, order));
  const lastRow = rows.length > limit && rows[limit - 1];
  return {
    rows: rows.slice(0, limit),
    meta: { nextCursor: lastRow ? `${lastRow.sortAt.getTime()}_${lastRow.id}` : null },
  };
}

/**
 * One page of a query's rows, newest first, by its `sort_at` and `id` columns. The cursor is a
 * key in that order, so no row repeats or goes missing while others are inserted or deleted.
 */
export const listNewestFirst = (ctx, query, paging) => queryPage(ctx, query, DESCENDING, paging);

/** Like `listNewestFirst`, in the order of a queue. */
export const listOldestFirst = (ctx, query, paging) => queryPage(ctx, query, ASCENDING, paging);
