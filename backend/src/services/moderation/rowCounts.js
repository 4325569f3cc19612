import { sql } from '../../db/sql.js';

/** SQL: the number of rows in `tableName` that have `status`, or any status if it is null. */
export const selectRowCount = (tableName, status = null) => sql`
  SELECT coalesce(sum(row_count), 0) FROM row_counts
  WHERE table_name = ${tableName} AND status = coalesce(${status}, status)`;

/** Replaces the rows that triggers have appended to `row_counts` with one row for each count. */
export const compactRowCounts = (ctx) =>
  ctx.db.run(sql`
    WITH deleted AS (DELETE FROM row_counts RETURNING *)
    INSERT INTO row_counts SELECT table_name, status, sum(row_count) FROM deleted GROUP BY table_name, status`);
