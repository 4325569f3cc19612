import { memoize } from '@levelpitch/domain/memoize.js';
import { snakeCase } from 'change-case';
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';

export { default as sql, empty } from 'sql-template-tag';

/** Sorts before every id, so it starts an iteration by id. */
export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

const identifier = memoize((name) => raw(pg.escapeIdentifier(snakeCase(name))));

export const insert = (table, row) => sql`
  INSERT INTO ${identifier(table)} (${join(Object.keys(row).map(identifier))})
  VALUES (${join(Object.values(row))})`;

/** SQL for `SET`. */
export const buildAssignments = (changes) =>
  join(Object.entries(changes).map(([key, value]) => sql`${identifier(key)} = ${value}`));

export const update = (table, id, changes) => sql`
  UPDATE ${identifier(table)} SET ${buildAssignments(changes)} WHERE id = ${id}`;
