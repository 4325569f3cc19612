import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { dataOf } from '../support/client.js';
import { listMediaFiles, readVideo } from '../support/media.js';
import { photo } from '../support/photos.js';
import { useWorld } from '../support/useWorld.js';
import { SAMPLE_SIZE, SEED } from './values.js';

const RUNS_PER_SAMPLE = 5;
const MULTIPART = { 'Content-Type': 'multipart/form-data; boundary=b' };

const world = useWorld();

const createFilePart = (name, filename = 'a.jpg') =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="${filename}"\r\n\r\nabc\r\n`;

/** Copies of `bytes` with a few bytes overwritten, and sometimes truncated. */
function createCorruptions(bytes) {
  const index = fc.nat(bytes.length - 1);
  const edits = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1 });
  return fc.tuple(edits, fc.oneof(index, fc.constant(bytes.length))).map(([changes, length]) => {
    const copy = Buffer.from(bytes);
    for (const [offset, value] of changes) copy[offset] = value;
    return copy.subarray(0, length);
  });
}

test.each([
  ['JPEG', () => photo()],
  ['MP4', () => readVideo('fast-start.mp4')],
  ['WebM', () => readVideo('vp9.webm')],
])('a corrupt %s is stored, or refused with no file left', async (_format, readBytes) => {
  const account = await world.account();

  const property = fc.asyncProperty(createCorruptions(await readBytes()), async (bytes) => {
    const filesBefore = await listMediaFiles(world);
    const { status, error } = await account.upload(bytes);

    expect([201, 400]).toContain(status);
    expect(await listMediaFiles(world)).toHaveLength(filesBefore.length + (error ? 0 : 1));
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: SAMPLE_SIZE * RUNS_PER_SAMPLE,
    endOnFailure: true,
  });
});

test.each([
  ['is empty', ''],
  ['has no closing boundary', createFilePart('file')],
  ['names another field', `${createFilePart('other')}--b--`],
  ['holds two files', `${createFilePart('file').repeat(2)}--b--`],
  ['has a path as its file name', `${createFilePart('file', '../a.jpg')}--b--`],
  ['has a malformed part header', '--b\r\n Content-Disposition\r\n\r\nabc\r\n--b--'],
])('a multipart body that %s is refused with no file left', async (_description, body) => {
  const account = await world.account();
  const filesBefore = await listMediaFiles(world);

  const { status } = await account.withHeaders(MULTIPART).post('/media', body);

  expect(status).toBe(400);
  expect(await listMediaFiles(world)).toEqual(filesBefore);
});

test('a download with a range past the end of the file is refused', async () => {
  const account = await world.account();
  const { url } = await dataOf(account.upload(await photo()));

  const { error } = await account.withHeaders({ Range: 'bytes=999999-' }).download(url);

  expect(error.code).toBe('unreadable_request');
});
