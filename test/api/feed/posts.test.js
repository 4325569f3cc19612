import { describe, expect, test } from '@jest/globals';
import { EDIT_WINDOW_MS } from '@levelpitch/domain/editWindow.js';
import { MINUTE } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { addComment, followActor, getFeedTexts, publishPost } from '../../support/posts.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

describe('the feed', () => {
  test('holds own and followed posts, newest first', async () => {
    const [reader, club, stranger] = [
      await world.person(),
      await world.club(),
      await world.person(),
    ];
    await publishPost(club, { text: 'Before the follow' });
    await followActor(reader, club);
    await publishPost(reader, { text: 'Own' });
    await publishPost(stranger, { text: 'Not followed' });
    await publishPost(club, { text: 'After the follow' });
    expect(await getFeedTexts(reader)).toEqual(['After the follow', 'Own', 'Before the follow']);
  });

  test('drops an author who is unfollowed', async () => {
    const [reader, author] = [await world.person(), await world.person()];
    await followActor(reader, author);
    await publishPost(author);
    await reader.delete(`/following/${author.id}`);
    expect(await getFeedTexts(reader)).toEqual([]);
  });

  test('pages through more authors than fit a page, with tied timestamps', async () => {
    const reader = await world.person();
    const authors = await Promise.all(Array.from({ length: 5 }, () => world.person()));
    await Promise.all(authors.map((author) => followActor(reader, author)));
    world.clock.freeze();
    const posts = [];
    for (const authorIndex of [0, 0, 0, 0, 1, 2, 3, 4, 4, 1, 0, 2, 2, 2, 2]) {
      if (posts.length % 3 === 0) world.clock.advance(MINUTE);
      posts.push(await publishPost(authors[authorIndex]));
    }
    const getSortKey = ({ createdAt, id }) => `${createdAt} ${id}`;

    const actualKeys = [];
    let cursor = '';
    while (cursor !== null) {
      const { data, meta } = await reader.get(`/feed?limit=2&cursor=${cursor}`);
      actualKeys.push(...data.map(getSortKey));
      cursor = meta.nextCursor;
    }
    expect(actualKeys).toEqual(posts.map(getSortKey).sort().reverse());
  });

  test('is empty for an account with no profile', async () => {
    expect(await getFeedTexts(await world.account())).toEqual([]);
  });
});

describe('following', () => {
  test('counts a repeated follow once', async () => {
    const [reader, club] = [await world.person(), await world.club()];
    await followActor(reader, club);
    await followActor(reader, club);
    expect((await reader.get(`/actors/${club.id}/stats`)).data.followerCount).toBe(1);
    expect((await reader.get('/following/ids')).data).toEqual([club.id]);
    expect((await reader.get('/following')).data).toMatchObject([{ id: club.id, kind: 'page' }]);
  });

  test('refuses oneself', async () => {
    const reader = await world.person();
    expect((await reader.put(`/following/${reader.id}`)).error.code).toBe('not_oneself');
  });
});

describe('a post', () => {
  test('is published as the acting page', async () => {
    const club = await world.club();
    await publishPost(club);
    const { data } = await (await world.person()).get(`/actors/${club.id}/posts`);
    expect(data).toMatchObject([{ authorPageId: club.id, authorProfileId: null, isOwn: false }]);
  });

  test('accepts a link without a scheme and adds its player', async () => {
    const post = await publishPost(await world.person(), {
      text: '',
      linkUrl: ' youtu.be/aqz-KE-bpKQ ',
    });
    expect(post).toMatchObject({
      linkUrl: 'https://youtu.be/aqz-KE-bpKQ',
      embed: { provider: 'youtube', url: 'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ' },
    });
  });

  test.each([
    ['no content', { text: ' \n ' }, { text: { code: 'required' } }],
    ['too much text', { text: 'a'.repeat(5001) }, { text: { code: 'too_long', limit: 5000 } }],
    ['a script link', { linkUrl: 'javascript:alert(1)' }, { linkUrl: { code: 'bad_link' } }],
    [
      'a foreign file',
      { mediaUrl: 'https://example.test/a.mp4' },
      { mediaUrl: { code: 'unknown_upload' } },
    ],
  ])('with %s is refused', async (_name, input, expectedFields) => {
    const { error } = await (await world.person()).post('/posts', input);
    expect(error.fields).toEqual(expectedFields);
  });

  test('needs a confirmed e-mail', async () => {
    const author = await world.person({}, { confirmed: false });
    expect((await author.post('/posts', { text: 'Hello' })).error.code).toBe('email_unconfirmed');
  });

  test('can be deleted while others like it and comment on it', async () => {
    const [author, reader] = [await world.person(), await world.person()];
    const posts = await Promise.all(Array.from({ length: 8 }, () => publishPost(author)));
    for (const { id } of posts) {
      const responses = await Promise.all([
        reader.post(`/posts/${id}/comments`, { text: 'Hello' }),
        author.delete(`/posts/${id}`),
        reader.put(`/posts/${id}/reaction`),
      ]);
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    }
  });

  test('counts one like per actor until it is taken back', async () => {
    const reader = await world.person();
    const path = `/posts/${(await publishPost(await world.person())).id}`;
    await Promise.all([reader.put(`${path}/reaction`), reader.put(`${path}/reaction`)]);
    expect((await reader.get(path)).data).toMatchObject({ reactionCount: 1, hasReacted: true });
    await reader.delete(`${path}/reaction`);
    expect((await reader.get(path)).data).toMatchObject({ reactionCount: 0, hasReacted: false });
  });
});

describe('a comment', () => {
  test("notifies the post's author", async () => {
    const [author, reader] = [await world.person(), await world.person()];
    const post = await publishPost(author);
    await addComment(reader, post);
    await addComment(author, post);
    expect(await dataOf(author.get('/notifications'))).toMatchObject([
      { kind: 'post_commented', subjectId: post.id, source: { id: reader.id } },
    ]);
  });

  test("can be deleted by the post's author, along with its notification", async () => {
    const author = await world.person();
    const post = await publishPost(author);
    const comment = await addComment(await world.person(), post);
    await dataOf(author.delete(`/comments/${comment.id}`));
    expect(await dataOf(author.get(`/posts/${post.id}/comments`))).toEqual([]);
    expect(await dataOf(author.get('/notifications'))).toEqual([]);
  });
});

describe.each([
  ['posts', (author) => publishPost(author, { text: 'Original' })],
  [
    'comments',
    async (author) => addComment(author, await publishPost(await world.club()), 'Original'),
  ],
])('the edit window of %s', (collection, publish) => {
  async function publishAndAge(ageMs) {
    const author = await world.person();
    world.clock.freeze();
    const { id } = await publish(author);
    world.clock.advance(ageMs);
    return { author, path: `/${collection}/${id}` };
  }

  test('is open at exactly ten minutes', async () => {
    const { author, path } = await publishAndAge(10 * MINUTE);
    expect((await author.patch(path, { text: 'Changed' })).data).toMatchObject({
      text: 'Changed',
      editedAt: world.clock.now().toISOString(),
      editableForMs: 0,
    });
  });

  test('is closed one millisecond later', async () => {
    const { author, path } = await publishAndAge(10 * MINUTE + 1);
    const { status, error } = await author.patch(path, { text: 'Changed' });
    expect([status, error.code]).toEqual([403, 'edit_window_closed']);
  });

  test('does not mark an unchanged text as edited', async () => {
    const { author, path } = await publishAndAge(MINUTE);
    expect((await author.patch(path, { text: 'Original ' })).data.editedAt).toBeNull();
  });

  test('does not limit deletion', async () => {
    const { author, path } = await publishAndAge(2 * EDIT_WINDOW_MS);
    expect((await author.delete(path)).status).toBe(200);
    expect((await author.delete(path)).status).toBe(404);
  });

  test('is open to the author alone', async () => {
    const { path } = await publishAndAge(MINUTE);
    const stranger = await world.person();
    expect((await stranger.patch(path, { text: 'Changed' })).error.code).toBe('not_yours');
    expect((await stranger.delete(path)).error.code).toBe('not_yours');
  });
});
