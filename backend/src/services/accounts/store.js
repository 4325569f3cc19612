import { sql } from '../../db/sql.js';

export const findAccount = (ctx, id) => ctx.db.one(sql`SELECT * FROM accounts WHERE id = ${id}`);

export const findAccountByEmail = (ctx, email) =>
  ctx.db.one(sql`SELECT * FROM accounts WHERE email = ${email}`);

/** Writes to an account or its profiles take turns on this lock. Take it before a page's. */
export const lockAccount = (ctx, id) =>
  ctx.db.one(sql`SELECT * FROM accounts WHERE id = ${id} FOR NO KEY UPDATE`);
