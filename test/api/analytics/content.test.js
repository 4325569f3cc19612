import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { DAY } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { addComment, publishPost } from '../../support/posts.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

let club, reader;
beforeEach(async () => {
  [club, reader] = await Promise.all([world.club(), world.person({ anonymous: false })]);
});

const getSummary = (subject) => dataOf(club.get(`/analytics/views?subject=${subject}`));

describe('posts', () => {
  let post;
  beforeEach(async () => {
    post = await publishPost(club);
  });

  const sendImpressions = (viewer, postIds = [post.id]) =>
    dataOf(viewer.post('/impressions', { postIds }));

  test('are listed with their views, reactions and comments', async () => {
    await sendImpressions(reader);
    await dataOf(reader.put(`/posts/${post.id}/reaction`));
    await addComment(reader, post);
    expect(await dataOf(club.get('/analytics/posts'))).toMatchObject([
      { id: post.id, viewCount: 1, reactionCount: 1, commentCount: 1 },
    ]);
  });

  test('are not viewed by being fetched', async () => {
    await dataOf(reader.get(`/actors/${club.id}/posts`));
    expect((await getSummary('post')).total).toBe(0);
  });

  test('count a viewer once a day', async () => {
    await sendImpressions(reader, [post.id, post.id]);
    await sendImpressions(reader);
    world.clock.advance(DAY);
    await sendImpressions(reader);
    expect((await getSummary('post')).total).toBe(2);
  });

  test('count although another id of the batch is unknown', async () => {
    await sendImpressions(reader, [randomUUID(), post.id]);
    expect((await getSummary('post')).total).toBe(1);
  });

  test('do not count their author', async () => {
    await sendImpressions(club);
    expect((await getSummary('post')).total).toBe(0);
  });

  test('do not count a reader who hides from their author', async () => {
    await dataOf(reader.put(`/profiles/${reader.id}/hidden-from/${club.id}`));
    await sendImpressions(reader);
    expect((await getSummary('post')).total).toBe(0);
  });
});

describe('openings', () => {
  test('are listed with their views and applicants, without drafts', async () => {
    const { id } = await club.publish();
    await club.publish({ status: 'draft' });
    await dataOf(reader.get(`/openings/${id}`));
    await dataOf(reader.post(`/openings/${id}/applications`, { profileId: reader.id }));
    expect(await dataOf(club.get('/analytics/openings'))).toMatchObject([
      { id, viewCount: 1, applicantCount: 1 },
    ]);
  });

  test('never name who looked', async () => {
    const { id } = await club.publish();
    await dataOf(reader.get(`/openings/${id}`));
    expect((await getSummary('opening')).viewers).toMatchObject([{ id: null, viewCount: 1 }]);
  });
});
