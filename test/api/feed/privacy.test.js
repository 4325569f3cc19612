import { describe, expect, test } from '@jest/globals';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { dataOf } from '../../support/client.js';
import { addComment, followActor, getFeedTexts, publishPost } from '../../support/posts.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

test('an anonymous author appears by alias in posts and comments', async () => {
  const author = await world.person({ alias: 'Overlap 3', realName: 'Iago Castromil' });
  const club = await world.club({ verified: true });
  const post = await publishPost(author);
  await addComment(author, post);
  await followActor(club, author);

  const rows = [
    ...(await dataOf(club.get('/feed'))),
    ...(await dataOf(club.get(`/posts/${post.id}/comments`))),
  ];
  expect(rows.map((row) => row.author.name)).toEqual(['Overlap 3', 'Overlap 3']);
  expect(JSON.stringify(rows)).not.toContain('Castromil');
});

const EXCLUSIONS = [
  [
    'hides from the page',
    (author, club) => author.put(`/profiles/${author.id}/hidden-from/${club.id}`),
  ],
  ['blocks the page', (author, club) => author.put(`/blocks/${club.id}`)],
  ['is suspended', (author) => changeStanding(world.ctx, author.accountId, { suspended: true })],
];

describe.each([
  ...EXCLUSIONS,
  ['is blocked by the page', (author, club) => club.put(`/blocks/${author.id}`)],
])('an author who %s', (_name, conceal) => {
  test('has no posts for it', async () => {
    const [author, club] = [await world.person(), await world.club()];
    const { id } = await publishPost(author);
    await followActor(club, author);
    await conceal(author, club);

    const responses = await Promise.all([
      club.get(`/posts/${id}`),
      club.get(`/posts/${id}/comments`),
      club.post(`/posts/${id}/comments`, { text: 'Hello' }),
      club.put(`/posts/${id}/reaction`),
      club.get(`/actors/${author.id}/posts`),
      club.get(`/actors/${author.id}/stats`),
      club.put(`/following/${author.id}`),
    ]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
    expect(await getFeedTexts(club)).toEqual([]);
    expect(await dataOf(club.get('/following/ids'))).toEqual([]);
  });

  test('has no comments in its lists or counts', async () => {
    const [author, club] = [await world.person(), await world.club()];
    const post = await publishPost(club);
    await addComment(author, post);
    await conceal(author, club);

    expect(await dataOf(club.get(`/posts/${post.id}/comments`))).toEqual([]);
    expect((await club.get(`/posts/${post.id}`)).data.commentCount).toBe(0);
  });

  test('has no comments under its posts for anyone else', async () => {
    const [author, club, reader] = [await world.person(), await world.club(), await world.person()];
    const post = await publishPost(club);
    await addComment(author, post);
    await conceal(author, club);

    expect(await dataOf(reader.get(`/posts/${post.id}/comments`))).toEqual([]);
    expect((await reader.get(`/posts/${post.id}`)).data.commentCount).toBe(0);
  });
});

// The page's own block changes neither of these counts: see test/leaks/inference.test.js.
test.each(EXCLUSIONS)('an author who %s is not in its follower count', async (_name, conceal) => {
  const [author, club] = [await world.person(), await world.club()];
  await followActor(author, club);
  await conceal(author, club);

  expect((await club.get(`/actors/${club.id}/stats`)).data.followerCount).toBe(0);
});

test.each(EXCLUSIONS)('an author who %s is not in its like counts', async (_name, conceal) => {
  const [author, club] = [await world.person(), await world.club()];
  const post = await publishPost(club);
  await dataOf(author.put(`/posts/${post.id}/reaction`));
  await conceal(author, club);

  expect((await club.get(`/posts/${post.id}`)).data.reactionCount).toBe(0);
});

test('commenting on a page that one hides from is refused', async () => {
  const [person, club] = [await world.person(), await world.club()];
  const post = await publishPost(club);
  await person.put(`/profiles/${person.id}/hidden-from/${club.id}`);
  const { error } = await person.post(`/posts/${post.id}/comments`, { text: 'Hello' });
  expect(error.code).toBe('hidden_from_page');
});

test('a comment can be deleted after hiding from the page that it is for', async () => {
  const [person, club] = [await world.person(), await world.club()];
  const comment = await addComment(person, await publishPost(club));
  await person.put(`/profiles/${person.id}/hidden-from/${club.id}`);
  expect((await person.delete(`/comments/${comment.id}`)).status).toBe(200);
});

test('follows ended by a block do not return after it', async () => {
  const [first, second] = [await world.person(), await world.person()];
  await followActor(first, second);
  await followActor(second, first);
  await dataOf(first.put(`/blocks/${second.id}`));
  await dataOf(first.delete(`/blocks/${second.id}`));

  expect(await dataOf(first.get('/following/ids'))).toEqual([]);
  expect(await dataOf(second.get('/following/ids'))).toEqual([]);
});

test('an unsearchable profile can be opened only while it has a post', async () => {
  const [author, reader] = [await world.person({ searchable: false }), await world.person()];
  const post = await publishPost(author);
  expect((await reader.get(`/profiles/${author.id}`)).status).toBe(200);
  await author.delete(`/posts/${post.id}`);
  expect((await reader.get(`/profiles/${author.id}`)).status).toBe(404);
});

test('a follow does not list a profile that became unsearchable', async () => {
  const [person, reader] = [await world.person(), await world.person()];
  await followActor(reader, person);
  await person.patch(`/profiles/${person.id}`, { searchable: false });
  expect(await dataOf(reader.get('/following'))).toEqual([]);
});

test("an unconfirmed account reads a page's post, but no person's post or comments", async () => {
  const reader = await world.person({}, { confirmed: false });
  const pagePost = await publishPost(await world.club());
  const profilePost = await publishPost(await world.person());

  expect((await reader.get(`/posts/${pagePost.id}`)).status).toBe(200);
  expect((await reader.get(`/posts/${pagePost.id}/comments`)).status).toBe(403);
  expect((await reader.get(`/posts/${profilePost.id}`)).status).toBe(403);
});
