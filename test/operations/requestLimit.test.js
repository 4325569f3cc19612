import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from '@jest/globals';
import {
  createRequestCounts,
  REQUEST_BATCH_SIZE,
} from '@levelpitch/backend/src/services/accounts/requestCounts.js';
import { RATES } from '@levelpitch/domain/limits.js';
import { connectSocket } from '../support/sockets.js';
import { useWorld } from '../support/useWorld.js';

const CLIENT_ADDRESS = '127.0.0.1';
const { limit, window } = RATES.requests;

const world = useWorld();

async function countRequests(requestCounts, key, requestCount) {
  for (let index = 0; index < requestCount; index += 1) await requestCounts.increment(key);
}

async function createAccountAtLimit() {
  const account = await world.account();
  await countRequests(world.ctx.requestCounts, account.accountId, limit);
  return account;
}

beforeEach(() => {
  world.clock.freeze();
  world.ctx.requestCounts.resetKey(CLIENT_ADDRESS);
});

test('the request after the limit is the first to be refused, and the refusal names the limit', async () => {
  const account = await world.account();
  await countRequests(world.ctx.requestCounts, account.accountId, limit - 1);

  expect((await account.get('/account')).status).toBe(200);
  expect(await account.get('/account')).toMatchObject({
    status: 429,
    error: { code: 'too_many_requests', limit: 1200 },
  });
});

test('requests that another process served count after at most one batch', async () => {
  const account = await world.account();
  await countRequests(createRequestCounts(world.ctx), account.accountId, limit + 1);

  await countRequests(world.ctx.requestCounts, account.accountId, REQUEST_BATCH_SIZE);

  expect((await account.get('/account')).status).toBe(429);
});

test('a request for an unknown actor is limited', async () => {
  const account = await createAccountAtLimit();

  expect((await account.as(randomUUID()).get('/account')).status).toBe(429);
});

test('a socket handshake is limited', async () => {
  const account = await createAccountAtLimit();

  await expect(connectSocket(world.origin, account)).rejects.toMatchObject({
    data: { code: 'too_many_requests' },
  });
});

test('the count restarts in the next window', async () => {
  const account = await createAccountAtLimit();

  world.clock.advance(window);
  await countRequests(world.ctx.requestCounts, account.accountId, REQUEST_BATCH_SIZE);

  expect((await account.get('/account')).status).toBe(200);
});

test("one account's requests do not count for another", async () => {
  await createAccountAtLimit();
  const other = await world.account();

  expect((await other.get('/account')).status).toBe(200);
});

test('sign-in attempts with different e-mails are limited for each network address', async () => {
  await countRequests(world.ctx.requestCounts, CLIENT_ADDRESS, limit);

  const { error } = await world.guest.post('/auth/login', {
    email: 'a@example.test',
    password: 'x',
  });

  expect(error.code).toBe('too_many_requests');
});

test.each([
  '/api/public/openings/ID',
  '/api/public/pages/ID',
  '/api/public/pages/ID/openings',
  '/openings/ID',
  '/pages/ID',
  '/pages/ID/logo',
])('%s is limited for each network address', async (path) => {
  await countRequests(world.ctx.requestCounts, CLIENT_ADDRESS, limit);

  const { status } = await fetch(world.origin + path.replace('ID', randomUUID()));

  expect(status).toBe(429);
});
