import { inspect } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { DatabaseUnavailableError } from '@levelpitch/backend/src/db/errors.js';
import { createFixture } from '../leaks/fixture.js';
import { sendRequest } from '../leaks/requests.js';
import { useWorld } from '../support/useWorld.js';
import { listInputs, listMutations } from './mutations.js';
import { startSandbox } from './sandbox.js';
import { findValidCall, listCalls, NAMED_OPERATIONS } from './validCalls.js';
import { createValueGenerator } from './values.js';

const ROW_COPIES = 3;

const WRITE_OPERATIONS = NAMED_OPERATIONS.filter(({ method }) => method !== 'get');
const LIST_OPERATIONS = NAMED_OPERATIONS.filter(
  ({ method, responses }) =>
    method === 'get' &&
    responses[200]?.content['application/json']?.schema.properties?.data?.type === 'array',
);
const LENGTH_LIMITED_INPUTS = NAMED_OPERATIONS.flatMap((operation) =>
  listInputs(operation)
    .filter(({ schema }) => schema.maxLength)
    .map((input) => ({ ...input, route: operation.route })),
);

const world = useWorld();
let fixture, sandbox;

const getValidCall = (route) => findValidCall(sandbox, listCalls(fixture, route));

/** A search takes its rows from memory, so repeating the database's rows cannot lengthen it. */
async function addYouthProfiles() {
  const { viewer, request } = await getValidCall('POST /youth');
  for (let count = 1; count < ROW_COPIES; count += 1) await sendRequest(viewer, request);
}

beforeAll(async () => {
  fixture = await createFixture(world);
  sandbox = await startSandbox(world);
  await addYouthProfiles();
});

afterAll(() => sandbox.close());

function listResourceIds({ viewers, ownerPage, opening, application, post }) {
  const resources = [viewers.owner, viewers.stranger, viewers.unlockingPage, ownerPage];
  return [...resources, opening, application, post].map(({ id }) => id.toUpperCase());
}

describe('malformed input causes no server error, and no write when it is refused', () => {
  test.each(NAMED_OPERATIONS)('$route', async (operation) => {
    const { viewer, request } = await getValidCall(operation.route);
    const generateValues = createValueGenerator(listResourceIds(fixture));

    const failures = [];
    for (const mutation of listMutations(operation, request, generateValues)) {
      const { response, changedTables, errors } = await sandbox.send(viewer, mutation);
      const isPartialWrite = response.error && changedTables.length > 0;
      if (response.status >= 500 || errors.length > 0 || isPartialWrite) {
        failures.push(inspect({ mutation, changedTables, errors }, { maxStringLength: 400 }));
      }
    }

    expect(failures).toEqual([]);
  });
});

describe('a text is refused from one character past its documented length', () => {
  test.each(LENGTH_LIMITED_INPUTS)('$route $name', async ({ route, name, schema, setValue }) => {
    const { viewer, request } = await getValidCall(route);
    async function getFieldError(length) {
      const { response } = await sandbox.send(viewer, setValue(request, 'é'.repeat(length)));
      return response.error?.fields?.[name];
    }

    const tooLong = { code: 'too_long', limit: schema.maxLength };
    expect(await getFieldError(schema.maxLength)).not.toEqual(tooLong);
    expect(await getFieldError(schema.maxLength + 1)).toEqual(tooLong);
  });
});

describe('a write that loses the database at any statement is complete or absent', () => {
  test.each(WRITE_OPERATIONS)('$route', async ({ route }) => {
    const { viewer, request } = await getValidCall(route);
    const complete = await sandbox.send(viewer, request);

    for (const failingIndex of complete.statements.keys()) {
      const { changedTables } = await sandbox.send(viewer, request, (runStatement, index) => {
        if (index >= failingIndex)
          throw new DatabaseUnavailableError(new Error('Simulated outage'));
        return runStatement();
      });

      expect([[], complete.changedTables]).toContainEqual(changedTables);
    }
  });
});

describe('a list runs no statement once per row', () => {
  // Every read returns each of its rows several times, which lengthens a list with no more fixtures.
  const repeatRows = async (runStatement) =>
    (await runStatement()).flatMap((row) => Array(ROW_COPIES).fill(row));

  async function readLongList(route) {
    for (const { viewer, request } of listCalls(fixture, route)) {
      const result = await sandbox.send(viewer, request, repeatRows);
      if (result.response.data?.length >= ROW_COPIES) return result;
    }
    throw new Error(`No case of ${route} in test/leaks/areas returns ${ROW_COPIES} rows`);
  }

  test.each(LIST_OPERATIONS)('$route', async ({ route }) => {
    const { statements } = await readLongList(route);

    const countRuns = (text) => statements.filter((other) => other === text).length;
    expect(statements.filter((text) => countRuns(text) >= ROW_COPIES)).toEqual([]);
  });
});
