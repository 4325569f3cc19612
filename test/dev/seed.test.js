import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { startServer } from '@levelpitch/backend/src/server.js';
import { APPLICATION_STATUSES, OPENING_STATUSES } from '@levelpitch/domain/statuses.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { CATEGORIES } from '@levelpitch/domain/vocabulary/roles.js';
import { withPool } from '../../dev/databases.js';
import { LOGINS, PASSWORD } from '../../dev/logins.js';
import { seed } from '../../dev/seed/index.js';
import { createClient, dataOf } from '../support/client.js';
import { pauseSchedule } from '../support/schedule.js';
import { startStandIns } from './standIns.js';

const SCALE = 0.08;
const SEED_TIME = new Date();

const CONTENT = `
  SELECT concat_ws(' ', alias, real_name, level, positions, bio, verified, confirmed) FROM profiles
  UNION ALL SELECT concat_ws(' ', name, about, verification_status) FROM pages
  UNION ALL SELECT concat_ws(' ', title, description, pay, status) FROM openings
  UNION ALL SELECT concat_ws(' ', alias, note, status)
    FROM applications JOIN profiles ON profiles.id = profile_id
  ORDER BY 1`;

let dev, server;
const worlds = [];

async function fillDatabase(ctx) {
  await seed({ ...ctx, now: () => SEED_TIME }, { scale: SCALE });
  await pauseSchedule(ctx);
}

beforeAll(async () => {
  dev = await startStandIns();
  while (worlds.length < 2) {
    await dev.prepare({ fill: fillDatabase, reset: true });
    worlds.push((await withPool(dev.config.databaseUrl, (pool) => pool.query(CONTENT))).rows);
  }
  server = await startServer(dev.config, { log: dev.log });
});

afterAll(async () => {
  await server?.close();
  await dev.close();
});

async function signIn(login) {
  const guest = createClient(dev.config.publicUrl);
  const { token, account } = await dataOf(
    guest.post('/auth/login', { email: LOGINS[login].email, password: PASSWORD }),
  );
  return { ...guest.withHeaders({ Authorization: `Bearer ${token}` }), actor: account.actors[0] };
}

const FOR_ALL = ['/feed', '/following', '/board', '/people'];
const FOR_USERS = [...FOR_ALL, '/applications', '/notifications', '/saved-searches'];
const FOR_PEOPLE = [...FOR_USERS, '/saved-openings', '/profiles/:id/unlocks'];
const FOR_PAGES = [...FOR_USERS, '/pages/:id/openings'];
const FOR_REPRESENTATIVES = ['/account/youth', '/contact-requests', '/conversations', '/feed'];
const AT_THE_DESK = [
  'contact-requests',
  'page-requests',
  'identity-results',
  'identity-results?status=shared',
  'reports',
  'reports?status=resolved',
  'audit',
].map((list) => `/admin/${list}`);

test.each([
  [
    'player',
    { alias: 'Overlap 3', level: 'semi_pro', verified: true, confirmed: true },
    FOR_PEOPLE,
  ],
  ['physio', { role: 'physiotherapist' }, FOR_PEOPLE],
  [
    'club',
    { name: 'Atlético Ribamar', verified: true },
    [...FOR_PAGES, '/pages/:id/confirmations', '/youth', '/contact-requests/sent'],
  ],
  ['agency', { type: 'agency', verified: false }, FOR_PAGES],
  ['guardian', { alias: 'Touchline Parent' }, FOR_REPRESENTATIVES],
  ['academy', { role: 'academy_manager' }, FOR_REPRESENTATIVES],
  ['moderator', { kind: 'profile' }, [...FOR_ALL, ...AT_THE_DESK]],
])('the %s login has something in every list', async (login, actor, paths) => {
  const user = await signIn(login);
  expect(user.actor).toMatchObject(actor);

  const lists = await Promise.all(
    paths.map((path) => dataOf(user.get(path.replace(':id', user.actor.id)))),
  );
  expect(paths.filter((_path, index) => lists[index].length === 0)).toEqual([]);
});

test('the test club finds the test player first, and can still unlock them and get an application', async () => {
  const [club, player] = await Promise.all([signIn('club'), signIn('player')]);
  const [first] = await dataOf(club.get('/people?q=semi-pro+left+back+spain'));
  expect(first).toMatchObject({ name: 'Overlap 3', unlocked: false });

  const openings = await dataOf(player.get(`/pages/${club.actor.id}/openings`));
  const { id } = openings.find(({ position }) => position === 'LB');
  const { data } = await player.post(`/openings/${id}/applications`, { profileId: first.id });
  expect(data.status).toBe('submitted');
});

test.each([
  ['category of person', sql`SELECT category AS value FROM profiles`, CATEGORIES],
  ['level of person', sql`SELECT level AS value FROM profiles WHERE searchable`, LEVELS],
  ['category of opening', sql`SELECT category AS value FROM openings`, CATEGORIES],
  ['status of opening', sql`SELECT status AS value FROM openings`, OPENING_STATUSES],
  ['status of application', sql`SELECT status AS value FROM applications`, APPLICATION_STATUSES],
])('the world holds every %s', async (_what, query, values) => {
  const rows = await server.ctx.db.many(query);
  expect(new Set(rows.map(({ value }) => value))).toEqual(new Set(values));
});

test('a seeded crest is served', async () => {
  const player = await signIn('player');
  const clubs = await dataOf(player.get('/board?kind=club'));
  const { headers } = await player.download(clubs.find((club) => club.photoUrl).photoUrl);
  expect(headers['content-type']).toBe('image/webp');
});

test('no seeded mail is sent or left waiting', async () => {
  const jobs = await server.ctx.db.many(sql`
    SELECT task_identifier FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%'`);
  expect([...jobs, ...dev.mailbox.messages]).toEqual([]);
});

test('seeding again makes the same world', () => {
  expect(worlds[1]).toEqual(worlds[0]);
});
