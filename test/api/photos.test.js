import { expect, test } from '@jest/globals';
import { deleteExpiredData } from '@levelpitch/backend/src/jobs/expiredData.js';
import { mediaIdIn } from '@levelpitch/backend/src/services/media/links.js';
import { PHOTO } from '@levelpitch/domain/limits.js';
import { DAY, MINUTE } from '@levelpitch/domain/time.js';
import sharp from 'sharp';
import { listMediaFiles } from '../support/media.js';
import { CAMERA, photo } from '../support/photos.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

const upload = async (owner) => (await owner.upload(await photo())).data.url;
const wear = (owner, photoUrl) => owner.patch(`/profiles/${owner.id}`, { photoUrl });

test('a photo is served upright, without its camera or place', async () => {
  expect((await photo()).includes(CAMERA)).toBe(true);
  const { bytes } = await world.guest.download(await upload(await world.person()));
  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
});

test('its URL needs the signature and stops working within ten minutes', async () => {
  const url = await upload(await world.person());
  expect((await world.guest.download(url.split('?')[0])).status).toBe(404);
  expect((await world.guest.download(url.replace('expires=', 'expires=1'))).status).toBe(404);
  world.clock.advance(10 * MINUTE);
  expect((await world.guest.download(url)).status).toBe(404);
});

test('it belongs to one actor: not to another account, nor to a second profile', async () => {
  const [owner, other] = [await world.person(), await world.person()];
  const photoUrl = await upload(owner);
  expect((await wear(other, photoUrl)).error.fields.photoUrl.code).toBe('unknown_upload');
  expect((await wear(owner, photoUrl)).status).toBe(200);

  const page = await owner.post('/pages', { type: 'scout', name: 'Ojeo', country: 'ES', photoUrl });
  expect(page.error.fields.photoUrl.code).toBe('unknown_upload');
  expect((await owner.get('/account')).data.actors).toHaveLength(1);
});

test('a replaced photo goes at once, and an unused one after a day', async () => {
  const owner = await world.person();
  const [first, second, unused] = [await upload(owner), await upload(owner), await upload(owner)];
  await wear(owner, first);
  await wear(owner, second);
  expect((await world.guest.download(first)).status).toBe(404);
  expect(await listMediaFiles(world)).not.toContain(mediaIdIn(first));

  world.clock.advance(DAY + MINUTE);
  await deleteExpiredData(world.ctx);
  const files = await listMediaFiles(world);
  expect(files).toContain(mediaIdIn(second));
  expect(files).not.toContain(mediaIdIn(unused));
});

test('what is not a photo within the limits is refused and leaves no file', async () => {
  const owner = await world.person();
  const before = await listMediaFiles(world);
  const faultOf = async (bytes) => (await owner.upload(bytes)).error;
  const vast = sharp({ create: { width: 7100, height: 7100, channels: 3, background: 'black' } });
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect((await faultOf(Buffer.from('plain text'))).fields.file.code).toBe('unsupported_file');
  expect((await faultOf(Buffer.from(drawing))).fields.file.code).toBe('unsupported_file');
  expect(
    (await faultOf((await photo({ width: 900, height: 900 })).subarray(0, 3000))).fields.file.code,
  ).toBe('not_a_photo');
  expect((await faultOf(await vast.jpeg().toBuffer())).fields.file).toEqual({
    code: 'too_many_pixels',
    limit: 50,
  });
  expect(await faultOf(Buffer.concat([await photo()], PHOTO.maxBytes + 1))).toMatchObject({
    code: 'too_large',
    limit: PHOTO.maxBytes,
  });
  expect(await listMediaFiles(world)).toEqual(before);
});
