import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { beforeAll, expect, test } from '@jest/globals';
import { deleteExpiredData } from '@levelpitch/backend/src/jobs/expiredData.js';
import { VIDEO } from '@levelpitch/domain/limits.js';
import { DAY, MINUTE } from '@levelpitch/domain/time.js';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { dataOf } from '../support/client.js';
import { listMediaFiles, readVideo } from '../support/media.js';
import { photo } from '../support/photos.js';
import { publishPost } from '../support/posts.js';
import { useWorld } from '../support/useWorld.js';
import { waitUntil } from '../support/waitUntil.js';

// The fixtures carry this as their title, device and track name.
const METADATA_MARKER = 'MarkerCamera';

const world = useWorld();
let author;
beforeAll(async () => {
  author = await world.person();
});

async function uploadVideo(name) {
  const { url } = await dataOf(author.upload(await readVideo(name), 'IMG_0042.JPG'));
  return url;
}

const openVideo = (bytes) =>
  new Input({ formats: ALL_FORMATS, source: new BufferSource(new Uint8Array(bytes)) });

async function describeTracks(bytes) {
  const tracks = await openVideo(bytes).getTracks();
  return Promise.all(
    tracks.map(async (track) => ({
      codec: await track.getCodec(),
      rotation: await track.getRotation?.(),
      packetCount: (await track.computePacketStats()).packetCount,
    })),
  );
}

async function readFirstHalf(name) {
  const bytes = await readVideo(name);
  return bytes.subarray(0, bytes.length / 2);
}

/** Sends the beginning of an upload that declares `contentLength` bytes. */
function startUpload(contentLength) {
  const upload = request(`${world.origin}/api/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${author.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': contentLength,
    },
  });
  // Destroying an unfinished request emits ECONNRESET.
  upload.on('error', () => {});
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n',
  );
  upload.write(Buffer.alloc(100_000));
  return upload;
}

const ACCEPTED_VIDEOS = [
  ['fast-start.mp4', 'video/mp4'],
  ['silent-index-last.mp4', 'video/mp4'],
  ['fragmented.mp4', 'video/mp4'],
  ['portrait.mov', 'video/mp4'],
  ['hevc.mov', 'video/mp4'],
  ['vp9.webm', 'video/webm'],
  ['no-duration.webm', 'video/webm'],
];

test.each(ACCEPTED_VIDEOS)(
  '%s keeps its frames, sound and rotation under a wrong extension',
  async (name, contentType) => {
    const { bytes, headers } = await author.download(await uploadVideo(name));
    expect(headers['content-type']).toBe(contentType);
    expect(await describeTracks(bytes)).toEqual(await describeTracks(await readVideo(name)));
  },
);

test.each(ACCEPTED_VIDEOS)('%s loses its metadata', async (name, _contentType) => {
  expect((await readVideo(name)).includes(METADATA_MARKER)).toBe(true);
  const { bytes } = await author.download(await uploadVideo(name));
  const { raw = {}, ...tags } = await openVideo(bytes).getMetadataTags();
  expect(bytes.includes(METADATA_MARKER)).toBe(false);
  expect({ ...raw, ...tags }).toEqual({});
});

test('a post describes its video with the rotation applied', async () => {
  const { media } = await publishPost(author, { mediaUrl: await uploadVideo('portrait.mov') });
  expect(media).toMatchObject({ kind: 'video', width: 72, height: 128, durationMs: 3000 });
});

test('a video of exactly three minutes is accepted', async () => {
  expect((await author.upload(await readVideo('180-seconds.mp4'))).status).toBe(201);
});

test('a range request gets that range', async () => {
  const url = await uploadVideo('fast-start.mp4');
  const whole = await world.guest.download(url);
  const part = await world.guest.withHeaders({ Range: 'bytes=100-199' }).download(url);
  expect([part.status, part.bytes]).toEqual([206, whole.bytes.subarray(100, 200)]);
});

test.each([
  ['an overlong MP4', () => readVideo('181-seconds.mp4'), 'video_too_long'],
  [
    'an overlong WebM that declares no duration',
    () => readVideo('200-seconds-no-duration.webm'),
    'video_too_long',
  ],
  ['a truncated MP4', () => readFirstHalf('fast-start.mp4'), 'unreadable_video'],
  [
    'an MP4 truncated before its index',
    () => readFirstHalf('silent-index-last.mp4'),
    'unreadable_video',
  ],
  ['a truncated WebM', () => readFirstHalf('vp9.webm'), 'unreadable_video'],
  ['an MP4 with no picture', () => readVideo('audio-only.mp4'), 'unreadable_video'],
  ['a web page named .mp4', () => Buffer.from('<!doctype html><p>Hello'), 'unsupported_file'],
  ['an empty file', () => Buffer.alloc(0), 'required'],
])('%s is refused and leaves no file', async (_name, getBytes, expectedCode) => {
  const filesBefore = await listMediaFiles(world);
  const { error } = await author.upload(await getBytes(), 'clip.mp4');
  expect(error.fields.file.code).toBe(expectedCode);
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});

test('an oversized upload is refused before its body arrives', async () => {
  const upload = startUpload(2 * VIDEO.maxBytes);
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('a file one byte over the limit is refused and leaves no file', async () => {
  const filesBefore = await listMediaFiles(world);
  const { error } = await author.upload(Buffer.alloc(VIDEO.maxBytes + 1));
  expect(error).toMatchObject({ code: 'too_large', limit: VIDEO.maxBytes });
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});

test('an upload cut off halfway leaves no file', async () => {
  const filesBefore = await listMediaFiles(world);
  const hasPartialFile = async () => (await listMediaFiles(world)).length > filesBefore.length;
  const upload = startUpload(200_000);
  await waitUntil(hasPartialFile);
  upload.destroy();
  await waitUntil(async () => !(await hasPartialFile()));
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});

test('a temporary file left by a crash is deleted after a day', async () => {
  await writeFile(join(world.ctx.mediaFiles.temporaryDirectory, 'partial'), 'bytes');
  await deleteExpiredData(world.ctx);
  expect(await listMediaFiles(world)).toContain('partial');
  world.clock.advance(DAY + MINUTE);
  await deleteExpiredData(world.ctx);
  expect(await listMediaFiles(world)).not.toContain('partial');
});

test('deleting a post deletes its video and poster', async () => {
  const filesBefore = await listMediaFiles(world);
  const { id } = await publishPost(author, {
    mediaUrl: await uploadVideo('vp9.webm'),
    posterUrl: (await author.upload(await photo())).data.url,
  });
  expect(await listMediaFiles(world)).toHaveLength(filesBefore.length + 2);
  await author.delete(`/posts/${id}`);
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});

test('editing the text of a post keeps its video', async () => {
  const { id } = await publishPost(author, { mediaUrl: await uploadVideo('vp9.webm') });
  const { data } = await author.patch(`/posts/${id}`, { text: '' });
  expect((await author.download(data.mediaUrl)).status).toBe(200);
});

test('a video cannot be a profile photo', async () => {
  const { error } = await author.patch(`/profiles/${author.id}`, {
    photoUrl: await uploadVideo('vp9.webm'),
  });
  expect(error.fields.photoUrl.code).toBe('unknown_upload');
});
