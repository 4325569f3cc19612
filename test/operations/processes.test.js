import { readdir } from 'node:fs/promises';
import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { RATES } from '@levelpitch/domain/limits.js';
import { PASSWORD } from '../support/cast.js';
import { useDeployment } from './useDeployment.js';

const MIGRATIONS_DIRECTORY = new URL('../../backend/src/db/migrations', import.meta.url);

const deployment = useDeployment({ processCount: 2 });

test('two processes that start together on an empty database apply each migration once', async () => {
  const rows = await deployment.ctx.db.many(sql`SELECT name FROM migrations ORDER BY id`);

  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});

test('a sign-out on one process ends the token on the other', async () => {
  const account = await deployment.account();
  const [first, second] = deployment.servers.map((server) => server.createClient(account));
  expect((await second.get('/account')).status).toBe(200);

  await first.post('/auth/logout');

  expect((await second.get('/account')).status).toBe(401);
});

test("an edit on one process is in the other's next search counts", async () => {
  const person = await deployment.person({ level: 'pro' });
  const searcher = deployment.servers[1].createClient(await deployment.club());
  const getLevelCounts = async () => (await searcher.get('/people')).meta.facets.level;
  expect(await getLevelCounts()).toMatchObject({ pro: 1, elite: 0 });

  await person.patch(`/profiles/${person.id}`, { level: 'elite' });

  expect(await getLevelCounts()).toMatchObject({ pro: 0, elite: 1 });
});

test('failed sign-ins on both processes count towards one limit', async () => {
  const { email } = await deployment.account();
  const { servers } = deployment;
  await Promise.all(
    Array.from({ length: RATES.failedSignIns.limit }, (_, index) =>
      servers[index % 2].guest.post('/auth/login', { email, password: 'wrong password' }),
    ),
  );

  const { error } = await servers[0].guest.post('/auth/login', { email, password: PASSWORD });

  expect(error.code).toBe('too_many_sign_ins');
});

test('each queued job runs once', async () => {
  const accounts = await Promise.all(
    Array.from({ length: 10 }, () => deployment.account({ confirmed: false })),
  );

  await deployment.waitForJobs('mailCode');

  for (const { email } of accounts) expect(deployment.getMails(email)).toHaveLength(1);
});
