import { sql } from '../db/sql.js';
import { ok } from './answers.js';

export const addHealthRoute = (router, ctx) =>
  router.get(
    '/healthz',
    ok(() => ctx.db.one(sql`SELECT 'ok' AS status`)),
  );
