import { beforeEach, describe, expect, test } from '@jest/globals';
import { dataOf } from '../support/client.js';
import { setVerificationStatus } from '../support/pages.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();
const COACH = { category: 'coaching', role: 'head_coach', alias: 'Mister', country: 'ES' };
let club, person, path;

beforeEach(async () => {
  club = await world.club({ verified: true });
  person = await world.person({
    verified: true,
    realName: 'Iria Couto',
    bio: 'Quick.',
    fieldVisibility: { bio: 'hidden' },
  });
  path = `/profiles/${person.id}`;
});

const nameSeenBy = async (viewer) => (await viewer.get(path)).data.realName;
const secondProfileOf = async (owner) =>
  owner.as((await dataOf(owner.post('/profiles', COACH))).id);

describe('a profile is verified', () => {
  test.each([
    ['iria COUTO', true],
    ['Couto', true],
    ['Iria Souto', false],
    [null, false],
  ])('with the real name %j: %s', async (realName, verified) => {
    expect((await person.patch(path, { realName })).data.verified).toBe(verified);
  });
});

describe('unlocking', () => {
  test('shows what is not hidden, and tells the person once', async () => {
    const answers = await Promise.all([club.post(`${path}/unlocks`), club.post(`${path}/unlocks`)]);
    expect(answers.map(({ data }) => data)).toMatchObject(
      Array(2).fill({ name: 'Iria Couto', bio: null, unlocked: true }),
    );
    expect((await person.get('/notifications')).data).toMatchObject([
      { kind: 'profile_unlocked', source: { id: club.id } },
    ]);
    expect((await person.get(`${path}/unlocks`)).data).toMatchObject([
      { id: club.id, revoked: false },
    ]);
  });

  test('needs a verified page and a verified profile', async () => {
    expect((await (await world.club()).post(`${path}/unlocks`)).error.code).toBe(
      'verified_pages_only',
    );
    const unchecked = await world.person({ realName: 'Brais Neira' });
    expect((await club.post(`/profiles/${unchecked.id}/unlocks`)).error.code).toBe(
      'profile_unverified',
    );
  });

  test('reaches an unsearchable profile only while the page is verified', async () => {
    await dataOf(club.post(`${path}/unlocks`));
    await dataOf(person.patch(path, { searchable: false }));
    expect((await club.get(path)).status).toBe(200);

    await setVerificationStatus(world.ctx, club.id, 'rejected');

    expect((await club.get(path)).status).toBe(404);
  });

  test('holds only while the page is verified and is the one acting', async () => {
    await club.post(`${path}/unlocks`);
    expect(await nameSeenBy(await secondProfileOf(club))).toBeNull();
    await setVerificationStatus(world.ctx, club.id, 'none');
    expect(await nameSeenBy(club)).toBeNull();
  });

  test('is revoked for good', async () => {
    await club.post(`${path}/unlocks`);
    await dataOf(person.delete(`${path}/unlocks?pageId=${club.id}`));
    expect(await nameSeenBy(club)).toBeNull();
    expect((await club.post(`${path}/unlocks`)).error.code).toBe('unlock_revoked');
  });

  test('stays when the profile leaves search, and cannot be made after', async () => {
    await club.post(`${path}/unlocks`);
    await person.patch(path, { searchable: false });
    expect(await nameSeenBy(club)).toBe('Iria Couto');
    expect((await (await world.club({ verified: true })).post(`${path}/unlocks`)).status).toBe(404);
  });
});

test('"View as" gives exactly what each audience gets', async () => {
  const previewed = async (audience) => (await person.get(`${path}/preview?as=${audience}`)).data;
  expect(await previewed('anyone')).toEqual((await (await world.person()).get(path)).data);
  expect(await previewed('verified_page')).toEqual((await club.get(path)).data);
  expect(await previewed('unlocking_page')).toEqual((await club.post(`${path}/unlocks`)).data);
  expect((await person.get(`${path}/preview?as=owner`)).status).toBe(400);
  expect((await club.get(`${path}/preview?as=unlocking_page`)).status).toBe(403);
});

test('hiding covers every member, and all that the profile did before', async () => {
  const opening = await club.publish();
  const apply = ({ id }) => person.post(`/openings/${id}/applications`, { profileId: person.id });
  const application = await dataOf(apply(opening));
  await dataOf(person.put(`${path}/hidden-from/${club.id}`));

  for (const member of [club, await secondProfileOf(club)]) {
    expect((await member.get(path)).status).toBe(404);
    expect((await member.get(`/applications/${application.id}`)).status).toBe(404);
    expect((await member.get(`/openings/${opening.id}/applications`)).data).toEqual([]);
    expect((await member.get(`/openings/${opening.id}`)).data.applicantCount).toBe(0);
    expect(await member.get('/notifications')).toMatchObject({ data: [], meta: { unread: 0 } });
  }
  expect((await apply(await club.publish())).error.code).toBe('hidden_from_page');

  await person.delete(`${path}/hidden-from/${club.id}`);
  expect((await club.get(path)).status).toBe(200);
});

test('a block works both ways, and for that pair alone', async () => {
  const opening = await club.publish();
  await dataOf(person.put(`/blocks/${club.id}`));
  expect((await club.get(path)).status).toBe(404);
  expect((await person.get(`/openings/${opening.id}`)).status).toBe(404);
  expect((await club.get('/blocks')).data).toEqual([]);
  expect((await person.get('/blocks')).data).toMatchObject([{ id: club.id }]);

  const coach = await secondProfileOf(person);
  expect((await coach.get(`/openings/${opening.id}`)).status).toBe(200);
  expect(
    (await coach.post(`/openings/${opening.id}/applications`, { profileId: person.id })).status,
  ).toBe(404);
  expect((await (await secondProfileOf(club)).get(path)).status).toBe(200);

  await person.delete(`/blocks/${club.id}`);
  expect((await club.get(path)).status).toBe(200);
});
