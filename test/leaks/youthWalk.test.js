import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { connectSocket } from '../support/sockets.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';
import { OPERATIONS } from '../support/contract.js';
import { createFixture, ROUTE_CASES } from './fixture.js';
import { buildRequests, sendAndRollBack, sendRequest } from './requests.js';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const DEFAULT_VIEWER_NAMES = ['owner', 'unlockingPage'];

const PUBLIC_ROUTES = OPERATIONS.filter(({ security }) => security?.length === 0).map(
  ({ method, path }) => `${method.toUpperCase()} ${path}`,
);

const world = useWorld();
let fixture;

beforeAll(async () => {
  fixture = await createFixture(world);
});

/** Returns a copy of `request` for each id in it, with that id replaced by `targetId`. */
function retargetRequest({ method, path, body }, targetId) {
  const text = JSON.stringify({ method, path, body });
  return [...new Set(text.match(UUID))].map((id) => JSON.parse(text.replaceAll(id, targetId)));
}

/** Sends every case outside the youth space at `targetId`, and describes each outcome. */
async function collectOutcomes(targetId) {
  const calls = ROUTE_CASES.filter(({ route }) => !route.includes('/youth/{id}')).flatMap(
    ({ route, allowed, ...routeCase }) => {
      const [request] = buildRequests(fixture, { route, ...routeCase });
      const viewerNames = allowed?.slice(0, 1) ?? DEFAULT_VIEWER_NAMES;
      return retargetRequest(request, targetId).flatMap((request) =>
        viewerNames.map((name) => ({ route, request, viewer: fixture.viewers[name] })),
      );
    },
  );
  const results = await sendAndRollBack(world, calls);
  return results.map(({ response }, index) => ({
    route: calls[index].route,
    outcome: response.error?.code ?? response.status,
    containsTarget: JSON.stringify(response).includes(targetId),
  }));
}

test('as a target, a youth profile is an unknown id to every route but the one that explains why', async () => {
  const unknownIdOutcomes = await collectOutcomes(randomUUID());
  const expected = unknownIdOutcomes.map((result) =>
    result.route === 'POST /conversations'
      ? { ...result, outcome: 'youth_not_messageable' }
      : result,
  );
  expect(expected).not.toEqual(unknownIdOutcomes);
  expect(await collectOutcomes(fixture.youth.id)).toEqual(expected);
});

test('no route lets the representative act as a youth profile', async () => {
  const client = fixture.viewers.owner.as(fixture.youth.id);
  const errorCodes = new Set();
  for (const routeCase of ROUTE_CASES.filter(({ route }) => !PUBLIC_ROUTES.includes(route))) {
    const [request] = buildRequests(fixture, routeCase);
    errorCodes.add((await sendRequest(client, request)).error?.code);
  }
  expect([...errorCodes]).toEqual(['unknown_actor']);
});

test.each(['message:send', 'message:read', 'identity:reveal'])(
  '%s accepts a youth profile neither as its sender nor as its target',
  async (eventName) => {
    const { viewers, youth, conversationId } = fixture;
    const socket = await connectSocket(world.origin, viewers.owner);
    const emitEvent = (ids) =>
      socket.emitWithAck(eventName, { body: 'Hello', clientId: randomUUID(), ...ids });

    const asSender = await emitEvent({ conversationId, senderId: youth.id });
    const asTarget = await emitEvent({ conversationId: youth.id });
    socket.close();
    expect([asSender.error.code, asTarget.error.code]).toEqual(['not_found', 'not_found']);
  },
);

test('no table outside the youth space refers to a youth profile', async () => {
  const expectedTables = ['contact_requests', 'listings', 'youth_profiles'];
  expect(await tablesHolding(world, fixture.youth.id)).toEqual(expectedTables);
});
