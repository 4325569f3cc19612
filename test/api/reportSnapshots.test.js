import { beforeAll, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { deleteExpiredData } from '@levelpitch/backend/src/jobs/expiredData.js';
import { DAY } from '@levelpitch/domain/time.js';
import { dataOf } from '../support/client.js';
import { listMediaFiles } from '../support/media.js';
import { moderatorIn } from '../support/moderator.js';
import { photo } from '../support/photos.js';
import { publishPost } from '../support/posts.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

let moderator, reporter;
beforeAll(async () => {
  moderator = await moderatorIn(world);
  reporter = await world.person();
});

async function createReportedPost(text) {
  const author = await world.person();
  const { url } = await dataOf(author.upload(await photo()));
  const post = await publishPost(author, { text, mediaUrl: url });
  const { id } = await dataOf(
    reporter.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' }),
  );
  return { author, postPath: `/posts/${post.id}`, reportId: id };
}

async function findReport(reportId, status = 'open') {
  const reports = await dataOf(moderator.get(`/admin/reports?status=${status}`));
  return reports.find(({ id }) => id === reportId);
}

function decideReport(reportId, decision) {
  const body = { remove: false, suspend: false, note: 'Spam.', ...decision };
  return dataOf(moderator.post(`/admin/reports/${reportId}/decision`, body));
}

test('unchanged content is shown once', async () => {
  const { reportId } = await createReportedPost('Unchanged');
  expect(await findReport(reportId)).toMatchObject({
    content: { texts: ['Unchanged'] },
    snapshot: null,
  });
});

test('edited content is shown as reported and as it is now', async () => {
  const { author, postPath, reportId } = await createReportedPost('Pay for a trial');
  await dataOf(author.patch(postPath, { text: 'Trials are free' }));
  expect(await findReport(reportId)).toMatchObject({
    snapshot: { texts: ['Pay for a trial'] },
    content: { texts: ['Trials are free'] },
  });
});

test('a reported photo outlives its post and the removal of unused uploads', async () => {
  const { author, postPath, reportId } = await createReportedPost('Deleted');
  await dataOf(author.delete(postPath));
  world.clock.advance(2 * DAY);
  await deleteExpiredData(world.ctx);
  await world.jobsDone();

  const { snapshot } = await findReport(reportId);
  expect((await moderator.download(snapshot.photoUrl)).status).toBe(200);
});

test('a suspension keeps the snapshot for an appeal', async () => {
  const { author, postPath, reportId } = await createReportedPost('Grounds');
  await dataOf(author.delete(postPath));
  await decideReport(reportId, { suspend: true });
  expect((await findReport(reportId, 'resolved')).snapshot.texts).toEqual(['Grounds']);
});

test.each([
  ['a dismissal', ({ reportId }) => decideReport(reportId)],
  ['a removal', ({ reportId }) => decideReport(reportId, { remove: true })],
  [
    "the author's deletion",
    ({ author }) => world.ctx.db.run(sql`DELETE FROM actors WHERE id = ${author.id}`),
  ],
])('%s deletes the snapshot and its file', async (_name, endRetention) => {
  const filesBefore = await listMediaFiles(world);
  const reported = await createReportedPost('Retained text');
  await dataOf(reported.author.delete(reported.postPath));

  await endRetention(reported);
  expect(await tablesHolding(world, 'Retained text')).toEqual([]);
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});
