import { randomUUID } from 'node:crypto';
import { savedSearchInput, savedSearchPatch } from '@levelpitch/domain/inputs/search.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { listNewestFirst } from '../../db/paging.js';
import { insert, sql, update } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { readSearch } from '../finding/criteria.js';
import { findText } from '../finding/matching.js';
import { withView } from '../finding/views.js';
import { STILL_THEIRS, UNSEEN_MATCHES } from './matches.js';

const ownedBy = ({ accountId }) => sql`
  FROM saved_searches WHERE account_id = ${accountId} AND ${STILL_THEIRS}`;

const SHOWN = sql`
  id, name, list, search, daily_email, created_at, (SELECT count(*) ${UNSEEN_MATCHES}) AS new_count`;

const notificationsOf = ({ accountId }, id) =>
  sql`account_id = ${accountId} AND subject_id = ${id}`;

const lockOwn = async (ctx, viewer, id) =>
  found(
    await ctx.db.one(
      sql`SELECT name, daily_email ${ownedBy(viewer)} AND id = ${id} FOR NO KEY UPDATE`,
    ),
  );

/** How words are read depends on all who are listed, so it is settled now, for the alerts to come. */
const criteriaOf = (ctx, viewer, { list, search }) =>
  withView(ctx, viewer, list, (view) => {
    const { text, filters } = readSearch(view, { ...search, preferTyped: true });
    const { forgiving } = findText(view.table, view.scope, text);
    return { text, forgiving, filters, kind: search.kind };
  });

export const getSavedSearch = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`SELECT ${SHOWN} ${ownedBy(viewer)} AND id = ${id}`));

export async function listSavedSearches(ctx, viewer, paging) {
  const ofActor = sql`
    SELECT ${SHOWN}, created_at AS sort_at ${ownedBy(viewer)}
      AND (actor_id = ${viewer.actorId} OR actor_id IS NULL)`;
  const { rows, meta } = await listNewestFirst(ctx, ofActor, paging);
  return { data: rows.map(({ sortAt, ...saved }) => saved), meta };
}

/** Returns the values for `saveSearch`. It takes a connection, so call it outside a transaction. */
export async function parseSavedSearch(ctx, viewer, input) {
  const values = accept(savedSearchInput, input);
  if (values.list === 'people') requireConfirmedEmail(viewer);
  return { ...values, criteria: await criteriaOf(ctx, viewer, values) };
}

export function saveSearch(ctx, viewer, values) {
  const { accountId, actorId } = viewer;
  return transaction(ctx, async (ctx) => {
    const [, { count }] = await Promise.all([
      lockAccount(ctx, accountId),
      ctx.db.one(sql`SELECT count(*) ${ownedBy(viewer)}`),
    ]);
    requireBelowLimit(count, MAX_COUNT.savedSearches);
    const row = { ...values, id: randomUUID(), accountId, actorId, createdAt: ctx.now() };
    await ctx.db.run(insert('saved_searches', row));
    return getSavedSearch(ctx, viewer, row.id);
  });
}

export const updateSavedSearch = (ctx, viewer, id, patch) =>
  transaction(ctx, async (ctx) => {
    const stored = await lockOwn(ctx, viewer, id);
    const { seen, ...changes } = accept(savedSearchPatch, patch);
    await ctx.db.run(update('saved_searches', id, { ...stored, ...changes }));
    if (seen) {
      await ctx.db.run(sql`
        UPDATE search_matches SET state = 'past' WHERE search_id = ${id} AND state IN ('told', 'mailed')`);
      await ctx.db.run(sql`
        UPDATE notifications SET read_at = ${ctx.now()}
        WHERE ${notificationsOf(viewer, id)} AND read_at IS NULL`);
    }
    return getSavedSearch(ctx, viewer, id);
  });

export const deleteSavedSearch = (ctx, viewer, id) =>
  transaction(ctx, async (ctx) => {
    await lockOwn(ctx, viewer, id);
    await ctx.db.run(sql`DELETE FROM saved_searches WHERE id = ${id}`);
    await ctx.db.run(sql`DELETE FROM notifications WHERE ${notificationsOf(viewer, id)}`);
  });
