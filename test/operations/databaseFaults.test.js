import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { waitUntil } from '../support/waitUntil.js';
import { lockTable } from './tableLock.js';
import { useDeployment } from './useDeployment.js';

const PROFILE = { category: 'player', role: 'player', alias: 'Overlap 3', country: 'ES' };
const UNAVAILABLE = { status: 503, error: { code: 'unavailable' } };
const SHORT_TIMEOUT = { DATABASE_TIMEOUT_SECONDS: '1' };

const deployment = useDeployment();

const countActors = () => deployment.ctx.db.one(sql`SELECT count(*) FROM actors`);

const waitUntilHealthy = (client) =>
  waitUntil(async () => (await client.get('/healthz')).status === 200);

test('requests get 503 while the database is down, and succeed once it is back', async () => {
  const account = await deployment.account();

  deployment.databaseProxy.refuseConnections();
  expect(await account.get('/healthz')).toMatchObject(UNAVAILABLE);
  expect(await account.get('/board')).toMatchObject(UNAVAILABLE);
  expect(await account.post('/profiles', PROFILE)).toMatchObject(UNAVAILABLE);

  deployment.databaseProxy.resumeForwarding();
  expect((await account.get('/board')).status).toBe(200);
  expect((await account.post('/profiles', PROFILE)).status).toBe(201);
});

test('a connection lost in mid-transaction gives 503 and leaves no partial write', async () => {
  const account = await deployment.account();
  const countBefore = await countActors();
  const lock = await lockTable(deployment.ctx, 'profiles');
  const response = account.post('/profiles', PROFILE);
  await lock.waitForBlockedWrite();

  deployment.databaseProxy.refuseConnections();
  await lock.release();

  expect(await response).toMatchObject(UNAVAILABLE);
  expect(await countActors()).toEqual(countBefore);
});

test('a session that PostgreSQL terminates gives 503', async () => {
  const account = await deployment.account();
  const lock = await lockTable(deployment.ctx, 'profiles');
  const response = account.post('/profiles', PROFILE);
  const { pid } = await lock.waitForBlockedWrite();

  await deployment.ctx.db.run(sql`SELECT pg_terminate_backend(${pid})`);

  expect(await response.finally(lock.release)).toMatchObject(UNAVAILABLE);
});

test('jobs run again after an outage that interrupted one', async () => {
  const lock = await lockTable(deployment.ctx, 'codes');
  const account = await deployment.account({ confirmed: false });
  await lock.waitForBlockedWrite();
  deployment.databaseProxy.refuseConnections();
  await deployment.servers[0].waitForLog('Unhandled rejection');
  await lock.release();

  deployment.databaseProxy.resumeForwarding();
  await account.post('/account/email/resend');

  const code = await deployment.waitForCode(account.email);
  expect((await account.post('/account/email/confirm', { code })).status).toBe(200);
});

test('a statement that exceeds the timeout gives 503', async () => {
  const server = await deployment.addServer(SHORT_TIMEOUT);
  const client = server.createClient(await deployment.account());
  const lock = await lockTable(deployment.ctx, 'profiles');

  const response = await client.post('/profiles', PROFILE).finally(lock.release);

  expect(response).toMatchObject(UNAVAILABLE);
  await server.waitForLog('statement timeout');
});

test('a database that stops answering gives 503 until it answers again', async () => {
  const { guest } = await deployment.addServer(SHORT_TIMEOUT);

  deployment.databaseProxy.dropPackets();
  expect(await guest.get('/healthz')).toMatchObject(UNAVAILABLE);

  deployment.databaseProxy.resumeForwarding();
  await waitUntilHealthy(guest);
});

test("a server recovers after a newer one's migration adds a column", async () => {
  const person = await deployment.person();
  const editProfile = () => person.patch(`/profiles/${person.id}`, { level: 'pro' });
  await editProfile();

  await deployment.ctx.db.run(sql`ALTER TABLE accounts ADD COLUMN added_later text`);

  const response = await waitUntil(async () => {
    const attempt = await editProfile();
    return attempt.status !== UNAVAILABLE.status && attempt;
  });
  expect(response.status).toBe(200);
});
