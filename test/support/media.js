import { readdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

export const getVideoPath = (name) =>
  fileURLToPath(new URL(`../fixtures/videos/${name}`, import.meta.url));

export const readVideo = (name) => readFile(getVideoPath(name));

/** The names of all files in the media directory, temporary ones included, once jobs have run. */
export async function listMediaFiles(world) {
  await world.jobsDone();
  const entries = await readdir(world.ctx.config.mediaDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
