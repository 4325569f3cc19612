import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const OWNER_ONLY = 0o700;

/** Uploads on disk, each under its media id. */
export async function createMediaFiles(root) {
  await mkdir(root, { recursive: true, mode: OWNER_ONLY });
  return {
    root,
    write: (id, bytes) => writeFile(join(root, id), bytes),
    remove: (id) => rm(join(root, id), { force: true }),
  };
}
