import { beforeAll, expect, test } from '@jest/globals';
import { dataOf } from '../../support/client.js';
import { readVideo } from '../../support/media.js';
import { moderatorIn } from '../../support/moderator.js';
import { addComment, publishPost } from '../../support/posts.js';
import { useWorld } from '../../support/useWorld.js';

const REMOVAL = { remove: true, suspend: false, note: 'Advertises a paid trial.' };

const world = useWorld();
let moderator;
beforeAll(async () => {
  moderator = await moderatorIn(world);
});

/** Files a report and returns it as the desk lists it. */
async function fileReport(targetType, target) {
  const reporter = await world.person();
  const { id } = await dataOf(
    reporter.post('/reports', { targetType, targetId: target.id, reason: 'spam' }),
  );
  const reports = await dataOf(moderator.get('/admin/reports'));
  return reports.find((report) => report.id === id);
}

test("the desk gets a reported post's text and video", async () => {
  const author = await world.person();
  const { url } = await dataOf(author.upload(await readVideo('vp9.webm')));
  const { content } = await fileReport(
    'post',
    await publishPost(author, { text: 'Trial', mediaUrl: url }),
  );
  expect(content.texts).toEqual(['Trial']);
  expect((await moderator.download(content.videoUrl)).headers['content-type']).toBe('video/webm');
});

test.each([
  ['post', (author) => publishPost(author)],
  ['comment', async (author) => addComment(author, await publishPost(await world.club()))],
])('removing a reported %s deletes it and notifies its author', async (targetType, publish) => {
  const author = await world.person();
  const target = await publish(author);
  const { id } = await fileReport(targetType, target);
  await dataOf(moderator.post(`/admin/reports/${id}/decision`, REMOVAL));

  expect((await author.patch(`/${targetType}s/${target.id}`, { text: 'Again' })).status).toBe(404);
  expect(await dataOf(author.get('/notifications'))).toMatchObject([
    { kind: `${targetType}_removed`, details: { note: REMOVAL.note } },
  ]);
});
