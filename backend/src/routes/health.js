import { Router } from 'express';
import { sql } from '../db/sql.js';
import { ok } from './answers.js';

export const createHealthRouter = (ctx) =>
  Router().get(
    '/healthz',
    ok(() => ctx.db.one(sql`SELECT 'ok' AS status`)),
  );
