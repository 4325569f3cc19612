import { createApp } from '@levelpitch/backend/src/app.js';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { createRequestCounts } from '@levelpitch/backend/src/services/accounts/requestCounts.js';
import { createClient } from '../support/client.js';

/** The requests of a case, each `{ method, path, body, file }`. */
export function buildRequests(fixture, { route, request }) {
  const [method, template] = route.split(' ');
  return [request?.(fixture) ?? {}].flat().map(({ params, query, body, file }) => {
    const pathname = template.replace(/{(\w+)}/g, (_match, name) => {
      if (!params?.[name]) throw new Error(`The case of ${route} lacks params.${name}`);
      return params[name];
    });
    const path = query ? `${pathname}?${new URLSearchParams(query)}` : pathname;
    return { method: method.toLowerCase(), path, body, file };
  });
}

export const sendRequest = (client, { method, path, body, file }) =>
  file ? client.upload(file) : client[method](path, body);

/**
 * Sends each `{ viewer, request }` of `calls` to an app whose writes are rolled back, so that the
 * fixture stays as it is. Returns a `{ response, state }` for each, where `state` is the result of
 * `readState(ctx)` before the rollback.
 */
export const sendAndRollBack = (world, calls, readState) =>
  transaction(world.ctx, async (ctx) => {
    // Without `io`, a write that is rolled back emits no socket event.
    const app = createApp({ ...ctx, io: undefined, requestCounts: createRequestCounts(ctx) });
    await ctx.db.run(sql`SAVEPOINT before_request`);

    const results = [];
    for (const { viewer, request } of calls) {
      const headers = viewer.token ? { Authorization: `Bearer ${viewer.token}` } : {};
      const response = await sendRequest(createClient(app, headers), request);
      results.push({ response, state: await readState?.(ctx) });
      await ctx.db.run(sql`ROLLBACK TO SAVEPOINT before_request`);
    }
    return results;
  });
