import { sql } from '@levelpitch/backend/src/db/sql.js';

/** The names of the tables in which `text` appears, in any column. */
export async function tablesHolding(world, text) {
  const tables = await world.ctx.db.many(sql`
    SELECT tablename FROM pg_tables,
      format('SELECT 1 AS hit FROM %I.%I AS t WHERE strpos(t::text, %L) > 0', schemaname, tablename, ${text}::text) AS search
    WHERE CASE WHEN schemaname = 'public' THEN query_to_xml(search, false, true, '')::text <> '' END
    ORDER BY tablename`);
  return tables.map(({ tablename }) => tablename);
}
