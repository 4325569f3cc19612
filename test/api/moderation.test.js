import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { OPERATIONS } from '../support/contract.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';

const COMMAND = fileURLToPath(new URL('../../backend/src/moderator.js', import.meta.url));

const world = useWorld();

let moderator;
beforeAll(async () => void (moderator = await moderatorIn(world)));

const signIn = ({ email }) => world.guest.post('/auth/login', { email, password: PASSWORD });

function runCommand(...args) {
  const env = { ...process.env, DATABASE_URL: world.ctx.config.databaseUrl };
  return promisify(execFile)(process.execPath, [COMMAND, ...args], { env });
}

test('every route of the desk is for moderators only', async () => {
  const club = await world.club({ verified: true });
  const routes = OPERATIONS.filter(({ path }) => path.startsWith('/admin/'));
  expect(routes).not.toHaveLength(0);
  for (const { method, path } of routes) {
    const url = path.replace('{id}', club.id);
    expect((await club[method](url)).error.code).toBe('moderators_only');
    expect((await world.guest[method](url)).status).toBe(401);
  }
});

test('in the app a moderator sees what anyone does', async () => {
  const [person, stranger] = [
    await world.person({ realName: 'Iria Souto' }),
    await world.account(),
  ];
  const unlisted = await world.person({ searchable: false });
  const path = `/profiles/${person.id}`;
  expect((await moderator.get(path)).data).toEqual((await stranger.get(path)).data);
  expect((await moderator.get(`/profiles/${unlisted.id}`)).status).toBe(404);
});

test('the command makes a moderator at once, with the database as its only setting', async () => {
  const account = await world.account();

  await runCommand(` ${account.email.toUpperCase()}`);
  expect((await account.get('/admin/audit?limit=1')).data).toMatchObject([
    { action: 'moderator_appointed', accountEmail: account.email, moderatorEmail: null },
  ]);
  await expect(runCommand('nobody@example.test')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the e-mail'),
  });
});

test('the command with --remove ends the role at once', async () => {
  const former = await moderatorIn(world);
  await runCommand('--remove', former.email);
  expect((await former.get('/admin/overview')).error.code).toBe('moderators_only');
  expect((await moderator.get('/admin/audit?limit=1')).data).toMatchObject([
    { action: 'moderator_removed', accountEmail: former.email },
  ]);
});

test('identity results flag one person behind two accounts, and a review changes no status', async () => {
  const [first, second, third] = [
    await world.account(),
    await world.account(),
    await world.account(),
  ];
  await takeIdentityCheck(first);
  await takeIdentityCheck(second);
  await takeIdentityCheck(third, { result: 'fail' });
  const queues = async () => (await moderator.get('/admin/overview')).data.queues;
  expect(await queues()).toMatchObject({
    identityResults: { count: 3 },
    sharedIdentities: { count: 2 },
  });
  expect((await moderator.get('/admin/identity-results?status=shared')).data).toMatchObject([
    { account: { email: first.email, sameIdentityAs: [second.email] } },
    { account: { email: second.email, sameIdentityAs: [first.email] } },
  ]);

  const { id, outcome } = (await moderator.get('/admin/identity-results')).data.at(-1);
  const review = () =>
    moderator.post(`/admin/identity-results/${id}/review`, { kycStatus: 'verified' });
  expect([outcome, (await review()).status, (await review()).status]).toEqual([
    'declined',
    200,
    409,
  ]);
  expect((await third.get('/account/kyc')).data.kycStatus).toBe('rejected');
  expect((await queues()).identityResults.count).toBe(2);
});

describe('search', () => {
  test('finds an account by the start of its e-mail, and none of its profiles', async () => {
    const person = await world.person({ alias: 'Overlap 3' });
    const { data } = await moderator.get(`/admin/accounts?q=${person.email.toUpperCase()}`);
    expect(data).toMatchObject([{ id: person.accountId }]);
    expect(JSON.stringify(data)).not.toContain(person.id);

    for (const q of ['Overlap', 'example.test', '%25%25%25']) {
      expect((await moderator.get(`/admin/accounts?q=${q}`)).data).toEqual([]);
    }
    expect((await moderator.get('/admin/accounts?q=u%00')).error.fields.q.code).toBe('too_short');
  });

  test('finds any page by its id or a part of its name, without case or accents', async () => {
    const { id } = await world.club({ name: 'Atlético Ribamar' }, { confirmed: false });
    for (const q of ['ATLETICO', 'tico%20rib', id]) {
      expect((await moderator.get(`/admin/pages?q=${q}`)).data).toMatchObject([{ id }]);
    }
  });

  test('finds a name whose letters Unicode does not decompose', async () => {
    const { id } = await world.club({ name: 'Bødø Łąkı' }, { confirmed: false });
    expect((await moderator.get('/admin/pages?q=bodo%20laki')).data).toMatchObject([{ id }]);
  });
});

test('a suspension ends sessions and unlists at once, until the account is restored', async () => {
  const person = await world.person();
  const act = (action, note, { accountId } = person) =>
    moderator.post(`/admin/accounts/${accountId}/${action}`, { note });
  expect((await act('suspension')).error.fields.note.code).toBe('required');
  expect((await act('suspension', 'Tired.', moderator)).error.code).toBe('own_case');

  const answers = await Promise.all([act('suspension', 'Spam.'), act('suspension', 'Spam.')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await signIn(person)).error.code).toBe('suspended');
  expect((await moderator.get(`/profiles/${person.id}`)).status).toBe(404);
  expect(await world.findMails(person.email, 'Spam.')).toHaveLength(1);

  await dataOf(act('restoration'));
  expect((await person.get('/account')).status).toBe(401);
  expect((await signIn(person)).status).toBe(200);
  expect((await moderator.get(`/profiles/${person.id}`)).status).toBe(200);
});

describe("a suspended account is given the operator's contact", () => {
  async function createSuspendedAccount() {
    const account = await world.account();
    await dataOf(
      moderator.post(`/admin/accounts/${account.accountId}/suspension`, { note: 'Spam.' }),
    );
    return account;
  }

  test('at sign-in', async () => {
    const { error } = await signIn(await createSuspendedAccount());
    expect(error.contact).toBe(world.ctx.config.operator.contact);
  });

  test('by e-mail', async () => {
    const { email } = await createSuspendedAccount();
    const expected = `delete your data, contact us: ${world.ctx.config.operator.contact}`;
    expect(await world.findMails(email, expected)).toHaveLength(1);
  });
});

test("once an account's rows are deleted, its decisions stay and nothing names it", async () => {
  const person = await world.person({ alias: 'Quintela' });
  await takeIdentityCheck(person, { name: 'Xoana Quintela' });
  const note = `Quintela, ${person.email}`;
  const { id } = await dataOf(
    moderator.post('/reports', { targetType: 'profile', targetId: person.id, reason: note }),
  );
  await dataOf(
    moderator.post(`/admin/reports/${id}/decision`, { remove: false, suspend: true, note }),
  );
  await dataOf(moderator.post(`/admin/accounts/${person.accountId}/restoration`, { note }));

  await world.ctx.db.run(sql`DELETE FROM actors WHERE id = ${person.id}`);
  await world.ctx.db.run(sql`DELETE FROM accounts WHERE id = ${person.accountId}`);
  expect(await tablesHolding(world, 'Quintela')).toEqual([]);
  expect(await tablesHolding(world, person.email)).toEqual([]);
  expect((await moderator.get('/admin/audit?limit=2')).data).toMatchObject([
    { action: 'author_restored', moderatorEmail: moderator.email, party: null },
    { action: 'author_suspended', party: null },
  ]);
});
