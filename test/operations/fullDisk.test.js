import { readdir } from 'node:fs/promises';
import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import sharp from 'sharp';
import { readVideo } from '../support/media.js';
import { photo } from '../support/photos.js';
import { useDeployment } from './useDeployment.js';

const MAX_FILE_BYTES = 8192;
const NOISE = { type: 'gaussian', mean: 128, sigma: 60 };

const deployment = useDeployment({ maxFileBytes: MAX_FILE_BYTES });

/** A JPEG of so low a quality that it is under MAX_FILE_BYTES, and its stored copy is over it. */
const createExpandingPhoto = () =>
  sharp({ create: { width: 300, height: 300, channels: 3, noise: NOISE } })
    .jpeg({ quality: 5 })
    .toBuffer();

const getStoredMedia = async ({ config, db }) => ({
  files: await readdir(config.mediaDir, { recursive: true }),
  rows: await db.many(sql`SELECT id FROM media`),
});

test.each([
  ['received', () => readVideo('portrait.mov')],
  ['re-encoded', createExpandingPhoto],
  ['remuxed', () => readVideo('180-seconds.mp4')],
])(
  'an upload that fills the disk while it is %s gets 503 and leaves nothing',
  async (_, create) => {
    const account = await deployment.account();
    const mediaBefore = await getStoredMedia(deployment.ctx);

    const response = await account.upload(await create());

    expect(response).toMatchObject({ status: 503, error: { code: 'unavailable' } });
    expect(await getStoredMedia(deployment.ctx)).toEqual(mediaBefore);
  },
);

test('other requests, and an upload that fits, succeed after the failed upload', async () => {
  const person = await deployment.person();
  await person.upload(Buffer.alloc(1000 * MAX_FILE_BYTES));

  const { data } = await person.upload(await photo());
  const response = await person.patch(`/profiles/${person.id}`, { photoUrl: data.url });

  expect(response.status).toBe(200);
});
