import { beforeEach, expect, test } from '@jest/globals';
import { dataOf } from '../support/client.js';
import { setVerificationStatus } from '../support/pages.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();
const SPELL = {
  title: 'Left-back',
  organization: 'Ribamar',
  level: 'pro',
  fromDate: '2015-07-01',
  toDate: null,
};
let club, person, path;

beforeEach(async () => {
  club = await world.club({ verified: true, level: 'pro' });
  person = await world.person({
    verified: true,
    realName: 'Iria Couto',
    alias: 'Overlap 3',
    level: 'pro',
  });
  path = `/profiles/${person.id}`;
});

async function ask(spell, page = club) {
  const { experience } = await dataOf(person.post(`${path}/experience`, { ...SPELL, ...spell }));
  const entry = `${path}/experience/${experience[0].id}`;
  return { entry, ...(await person.post(`${entry}/confirmation`, { pageId: page.id })) };
}

const requests = async () => (await club.get(`/pages/${club.id}/confirmations`)).data;
const answer = ({ id }, status) => club.patch(`/pages/${club.id}/confirmations/${id}`, { status });
const confirm = async () => dataOf(answer((await requests())[0], 'confirmed'));
const hasBadge = async () => (await club.get(path)).data.confirmed;

test('the club sees the checked name and the entry, and nothing that leads to the profile', async () => {
  await ask();
  expect(await requests()).toMatchObject([
    { checkedName: 'Iria Couto', entry: SPELL, status: 'pending' },
  ]);

  const allItGot = JSON.stringify([
    await requests(),
    await club.get('/notifications'),
    await world.mailsTo(club.email),
  ]);
  expect(allItGot).toContain('confirmation_requested');
  expect(allItGot).not.toMatch(new RegExp(`${person.id}|Overlap`));
});

test('the badge holds for the confirmed level and below, under the checked name', async () => {
  await ask();
  expect(await hasBadge()).toBe(false);
  await confirm();

  const badgeAfter = async (patch) => (await person.patch(path, patch)).data.confirmed;
  expect(await badgeAfter({ level: 'elite' })).toBe(false);
  expect(await badgeAfter({ level: 'semi_pro' })).toBe(true);
  expect(await badgeAfter({ realName: 'Someone Else' })).toBe(false);
});

test('a spell that ended over three years ago gives no badge', async () => {
  await ask({ toDate: '2018-06-30' });
  await confirm();
  expect(await hasBadge()).toBe(false);
});

test('editing the entry clears the badge; saving it unchanged does not', async () => {
  const { entry } = await ask();
  await confirm();
  expect((await person.patch(entry, SPELL)).data.confirmed).toBe(true);
  expect((await person.patch(entry, { title: 'Captain' })).data).toMatchObject({
    confirmed: false,
    experience: [{ confirmation: null }],
  });
});

test('a request cannot be confirmed once its entry has changed', async () => {
  const { entry } = await ask({ level: 'amateur' });
  const [seen] = await requests();
  await person.patch(entry, { level: 'pro' });
  await person.post(`${entry}/confirmation`, { pageId: club.id });
  expect((await answer(seen, 'confirmed')).status).toBe(404);
});

test('a declined request is final for that club, and another can be asked', async () => {
  const { entry } = await ask();
  const [request] = await requests();
  await answer(request, 'declined');
  expect((await answer(request, 'confirmed')).error.code).toBe('already_answered');
  expect((await person.post(`${entry}/confirmation`, { pageId: club.id })).error.code).toBe(
    'already_asked',
  );

  const other = await world.club({ verified: true });
  expect((await person.post(`${entry}/confirmation`, { pageId: other.id })).status).toBe(201);
});

test("a level above the club's own is refused", async () => {
  expect((await ask({ level: 'elite' })).error.code).toBe('above_club_level');
});

test('an unverified club cannot be asked', async () => {
  expect((await ask({}, await world.club())).error.code).toBe('verified_clubs_only');
});

test('a club that has lost its badge sees no checked names', async () => {
  await ask();
  await setVerificationStatus(world.ctx, club.id, 'rejected');
  expect(await requests()).toEqual([]);
});

test('a club that has lost its badge gets no checked name by declining', async () => {
  await ask();
  const [request] = await requests();
  await setVerificationStatus(world.ctx, club.id, 'rejected');
  expect((await answer(request, 'declined')).status).toBe(404);
});

test('nobody confirms their own entry', async () => {
  const own = {
    category: 'player',
    role: 'player',
    alias: 'Boss',
    realName: 'Nuria Valcarce',
    country: 'ES',
  };
  [person, path] = [club, `/profiles/${(await dataOf(club.post('/profiles', own))).id}`];
  await ask();
  expect((await answer((await requests())[0], 'confirmed')).error.code).toBe('not_oneself');
});
