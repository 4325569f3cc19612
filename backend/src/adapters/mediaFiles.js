import { randomUUID } from 'node:crypto';
import { link, mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const OWNER_ONLY = 0o700;

async function removeIfOlder(path, cutoff) {
  try {
    if ((await stat(path)).mtime < cutoff) await rm(path);
  } catch (error) {
    // An upload that finished in the meantime has removed its own file.
    if (error.code !== 'ENOENT') throw error;
  }
}

/** Uploads on disk, each under its media id. Unfinished ones are in `temporaryDirectory`. */
export async function createMediaFiles(root) {
  const temporaryDirectory = join(root, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true, mode: OWNER_ONLY });
  return {
    root,
    temporaryDirectory,
    move: (temporaryPath, id) => rename(temporaryPath, join(root, id)),
    // A hard link takes no disk space, and outlives the removal of `existingId`.
    link: (existingId, newId) => link(join(root, existingId), join(root, newId)),
    remove: (id) => rm(join(root, id), { force: true }),

    /** Calls `callback` with an unused path, and then removes any file that is still there. */
    async withTemporaryPath(callback) {
      const path = join(temporaryDirectory, randomUUID());
      try {
        return await callback(path);
      } finally {
        await rm(path, { force: true });
      }
    },

    /** Removes what a crashed process left behind before `cutoff`. */
    async removeStaleTemporaryFiles(cutoff) {
      for (const name of await readdir(temporaryDirectory))
        await removeIfOlder(join(temporaryDirectory, name), cutoff);
    },
  };
}
