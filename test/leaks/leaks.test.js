import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { OPERATIONS } from '../support/contract.js';
import { useWorld } from '../support/useWorld.js';
import { readPrivileges } from './databaseState.js';
import { createFixture, ROUTE_CASES } from './fixture.js';
import { isDisclosureAllowed, listExpectedRecipients } from './markers.js';
import { collectOutputs, isRead } from './outputs.js';
import { sendAndRollBack, sendRequest } from './requests.js';
import { EXCLUDED_VIEWERS } from './viewers.js';

const RESTRICTED_CASES = ROUTE_CASES.filter(({ allowed }) => allowed);

const world = useWorld();
let fixture, outputs, changedTables;

beforeAll(async () => {
  fixture = await createFixture(world);
  ({ outputs, changedTables } = await collectOutputs(fixture));
});

const isSuccess = ({ response }) => response.status < 400;
const listOutputs = (routeCase) => outputs.filter((output) => output.routeCase === routeCase);
const listDistinct = (values) => [...new Set(values)].sort();
const listViewerNames = (selected) => listDistinct(selected.map(({ viewerName }) => viewerName));
const describeOutput = ({ viewerName, source }) => `${viewerName} in ${source}`;

const findDisclosures = ({ value }) =>
  outputs.filter(({ text, requestText }) => text.includes(value) && !requestText.includes(value));

test('every route of the API reference has a case in test/leaks/areas', () => {
  const documented = OPERATIONS.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(listDistinct(ROUTE_CASES.map(({ route }) => route))).toEqual(documented.sort());
});

describe('markers', () => {
  test('no viewer receives a marker that the rules forbid', () => {
    const leaks = fixture.markers.entries.flatMap((marker) =>
      findDisclosures(marker)
        .filter((output) => !isDisclosureAllowed(marker, output))
        .map((output) => `${marker.label} reached ${describeOutput(output)}`),
    );
    expect(listDistinct(leaks)).toEqual([]);
  });

  test('every viewer receives the markers that the rules allow', () => {
    const missing = fixture.markers.entries.flatMap((marker) => {
      const recipients = listViewerNames(findDisclosures(marker));
      return listExpectedRecipients(marker)
        .filter((viewerName) => !recipients.includes(viewerName))
        .map((viewerName) => `${marker.label} never reached ${viewerName}`);
    });
    expect(missing).toEqual([]);
  });

  test.each(['verifiedPage', 'hiddenFromMember', 'blockedPage'])(
    'a search by %s for a forbidden marker counts nothing',
    async (viewerName) => {
      const forbidden = fixture.markers.entries.filter(
        ({ isText, visibleTo }) => isText && !visibleTo.includes(viewerName),
      );
      const counted = [];
      for (const { label, value } of forbidden) {
        for (const path of ['/people', '/board']) {
          const { meta } = await fixture.viewers[viewerName].get(`${path}?q=${value}`);
          if (meta.total !== 0) counted.push(`${label} in ${path}`);
        }
      }
      expect(counted).toEqual([]);
    },
  );
});

test('nothing sent to another account links two actors of the owner', () => {
  const countGroups = (text) =>
    fixture.identityGroups.filter((values) => values.some((value) => text.includes(value))).length;
  const links = outputs
    .filter(({ viewerName }) => viewerName !== 'owner')
    .filter(({ items, requestText }) => items.some((item) => countGroups(item + requestText) > 1));
  expect(listDistinct(links.map(describeOutput))).toEqual([]);
});

test('a profile that hides or blocks gets the same response as an unknown id', async () => {
  const profileId = fixture.profiles.anonymous.id;
  const attempts = outputs.filter(
    ({ viewerName, requestText }) =>
      EXCLUDED_VIEWERS.includes(viewerName) && requestText.includes(profileId),
  );
  const differences = [];
  for (const attempt of attempts) {
    const request = JSON.parse(JSON.stringify(attempt.request).replaceAll(profileId, randomUUID()));
    const { error } = await sendRequest(fixture.viewers[attempt.viewerName], request);
    if (error?.code !== attempt.response.error?.code) differences.push(describeOutput(attempt));
  }
  expect(attempts).not.toEqual([]);
  expect(differences).toEqual([]);
});

describe('access', () => {
  test.each(ROUTE_CASES.filter(({ allowed }) => !allowed))(
    '$route succeeds for at least one viewer',
    (routeCase) => {
      expect(listViewerNames(listOutputs(routeCase).filter(isSuccess))).not.toEqual([]);
    },
  );

  test.each(RESTRICTED_CASES)('$route succeeds for the allowed viewers', (routeCase) => {
    const refusals = listOutputs(routeCase)
      .filter((output) => routeCase.allowed.includes(output.viewerName) && !isSuccess(output))
      .map(({ viewerName, response }) => ({ viewerName, ...response.error }));
    expect(refusals).toEqual([]);
  });

  test.each(RESTRICTED_CASES.filter(isRead))('$route refuses every other viewer', (routeCase) => {
    const served = listViewerNames(listOutputs(routeCase).filter(isSuccess));
    expect(served.filter((viewerName) => !routeCase.allowed.includes(viewerName))).toEqual([]);
  });

  test.each(RESTRICTED_CASES.filter((routeCase) => !isRead(routeCase)))(
    '$route by any other viewer changes no table',
    (routeCase) => {
      expect(changedTables.get(routeCase)).toEqual([]);
    },
  );
});

test.each(ROUTE_CASES.filter(({ getCount }) => getCount))(
  '$route counts only what the viewer may know of',
  (routeCase) => {
    const counts = listOutputs(routeCase)
      .filter(isSuccess)
      .map(({ viewerName, response }) => [viewerName, routeCase.getCount(response)])
      .filter(([, count]) => count > 0);
    expect(Object.fromEntries(counts)).toEqual(routeCase.expectedCounts);
  },
);

test('no body sets verified, kycStatus, completionPct or an owner', async () => {
  const { accountId } = await world.account();
  const protectedFields = {
    verified: true,
    confirmed: true,
    verificationStatus: 'verified',
    kycStatus: 'verified',
    emailVerified: true,
    moderator: true,
    completionPct: 73,
    accountId,
    ownerAccountId: accountId,
    reporterId: accountId,
  };
  const readState = (ctx) => readPrivileges(ctx, accountId);

  for (const routeCase of ROUTE_CASES.filter((routeCase) => !isRead(routeCase))) {
    const accepted = listOutputs(routeCase).filter(isSuccess);
    // The unconfirmed account has no privilege yet, so any that it gained would show.
    const attempt = accepted.find(({ viewerName }) => viewerName === 'unconfirmed') ?? accepted[0];
    if (!attempt) continue;

    const { request, viewerName, source } = attempt;
    const viewer = fixture.viewers[viewerName];
    const extended = { ...request, body: { ...protectedFields, ...request.body } };
    const calls = [
      { viewer, request },
      { viewer, request: extended },
    ];
    const [expected, actual] = await sendAndRollBack(world, calls, readState);
    expect({ source, ...actual.state }).toEqual({ source, ...expected.state });
    expect(JSON.stringify(actual.response)).not.toContain('"completionPct":73');
  }
});
