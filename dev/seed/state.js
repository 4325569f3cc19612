import { sql } from '@levelpitch/backend/src/db/sql.js';

// The seed writes on many connections, so no transaction can hold it. This table stands for one.
export const markUnfinished = (ctx) => ctx.db.run(sql`CREATE TABLE unfinished_seed ()`);
export const markFinished = (ctx) => ctx.db.run(sql`DROP TABLE unfinished_seed`);

/** Whether the database is `empty`, holds an `unfinished` seed, or is `filled`. */
export async function seedState(ctx) {
  const { state } = await ctx.db.one(sql`
    SELECT CASE
      WHEN to_regclass('unfinished_seed') IS NOT NULL THEN 'unfinished'
      WHEN EXISTS (SELECT FROM accounts) THEN 'filled'
      ELSE 'empty'
    END AS state`);
  return state;
}
