import { describe, expect, test } from '@jest/globals';
import { OPENING } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { photo } from '../support/photos.js';
import { useWorld } from '../support/useWorld.js';
import { YOUTH_INPUT } from '../support/youth.js';

const PROFILE = { category: 'player', role: 'player', alias: 'Second', country: 'ES' };
const PAGE = { type: 'club', name: 'CD Faro', country: 'ES' };
const EXPERIENCE = { title: 'Left-back', organization: 'CD Faro', fromDate: '2023-07-01' };
const POST = { text: 'Clean sheet.' };

const world = useWorld();

const addKey = (client, key = 'key') => client.withHeaders({ 'Idempotency-Key': key });

const postAndGetId = async (client, path, body) => (await dataOf(client.post(path, body))).id;

describe('a request that is repeated with its Idempotency-Key', () => {
  test.each([
    ['profile', () => '/profiles', PROFILE],
    ['page', () => '/pages', PAGE],
    ['youth profile', () => '/youth', YOUTH_INPUT],
    ['post', () => '/posts', POST],
    [
      'comment',
      async (user) => `/posts/${await postAndGetId(user, '/posts', POST)}/comments`,
      POST,
    ],
    [
      'opening',
      async (user) => `/pages/${await postAndGetId(user, '/pages', PAGE)}/openings`,
      OPENING,
    ],
    [
      'shortlist',
      async (user) => `/pages/${await postAndGetId(user, '/pages', PAGE)}/shortlists`,
      { name: 'Targets' },
    ],
    ['saved search', () => '/saved-searches', { name: 'All', list: 'board', search: {} }],
  ])('returns the first %s', async (_name, getPath, body) => {
    const user = await world.person({ verified: true, realName: 'Iria Couto' });
    const path = await getPath(user);
    world.clock.freeze();
    const expected = await dataOf(addKey(user).post(path, body));

    const response = await addKey(user).post(path, body);

    expect(response).toMatchObject({ status: 201, data: expected });
  });

  test('adds no second experience entry', async () => {
    const user = await world.person();
    const path = `/profiles/${user.id}/experience`;
    await dataOf(addKey(user).post(path, EXPERIENCE));

    const { experience } = await dataOf(addKey(user).post(path, EXPERIENCE));

    expect(experience).toHaveLength(1);
  });

  test('creates one row if both arrive at once', async () => {
    const user = await world.person();

    await Promise.all([1, 2].map(() => postAndGetId(addKey(user), '/posts', POST)));

    expect(await dataOf(user.get(`/actors/${user.id}/posts`))).toHaveLength(1);
  });

  test('succeeds although the first has used its upload', async () => {
    const user = await world.person();
    const { url: mediaUrl } = await dataOf(user.upload(await photo()));
    const expectedId = await postAndGetId(addKey(user), '/posts', { mediaUrl });

    expect(await postAndGetId(addKey(user), '/posts', { mediaUrl })).toBe(expectedId);
  });

  test('is refused with the first id if its body differs', async () => {
    const user = addKey(await world.person());
    const id = await postAndGetId(user, '/profiles', PROFILE);

    const response = await user.post('/profiles', { ...PROFILE, searchable: false });

    expect(response).toMatchObject({ status: 409, error: { code: 'already_saved', id } });
  });
});

test('a refused request does not use its key', async () => {
  const user = addKey(await world.person());
  await user.post('/posts', { text: '' });

  expect((await user.post('/posts', POST)).status).toBe(201);
});

test('two accounts can use the same key', async () => {
  const otherId = await postAndGetId(addKey(await world.person()), '/posts', POST);

  expect(await postAndGetId(addKey(await world.person()), '/posts', POST)).not.toBe(otherId);
});
