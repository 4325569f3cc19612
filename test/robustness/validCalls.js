import { ROUTE_CASES } from '../leaks/fixture.js';
import { buildRequests } from '../leaks/requests.js';
import { SIGNED_IN_VIEWERS } from '../leaks/viewers.js';
import { OPERATIONS } from '../support/contract.js';

/** Every operation of the API reference, with its `route`, such as "GET /profiles/{id}". */
export const NAMED_OPERATIONS = OPERATIONS.map((operation) => ({
  ...operation,
  route: `${operation.method.toUpperCase()} ${operation.path}`,
}));

/** The leak test's requests for `route`, as `{ viewer, request }` for each viewer who may succeed. */
export const listCalls = (fixture, route) =>
  ROUTE_CASES.filter((routeCase) => routeCase.route === route).flatMap((routeCase) => {
    const viewerNames = routeCase.allowed?.length > 0 ? routeCase.allowed : SIGNED_IN_VIEWERS;
    return buildRequests(fixture, routeCase).flatMap((request) =>
      viewerNames.map((name) => ({ viewer: fixture.viewers[name], request })),
    );
  });

/** The first of `calls` that succeeds, or the first of all if none does. */
export async function findValidCall(sandbox, calls) {
  for (const call of calls) {
    const { response } = await sandbox.send(call.viewer, call.request);
    if (!response.error) return call;
  }
  return calls[0];
}
