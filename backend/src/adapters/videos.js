import { MINUTE } from '@levelpitch/domain/time.js';
import { Piscina } from 'piscina';

/** Remuxes off the event loop. One thread takes the videos in turn, which bounds memory. */
export function createVideoRemuxer() {
  const pool = new Piscina({
    filename: new URL('videoWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
  });

  async function remux(inputPath, outputPath) {
    const { systemError, ...result } = await pool.run({ inputPath, outputPath });
    if (systemError) throw Object.assign(new Error(systemError.message), systemError);
    return result;
  }
  return { remux, close: () => pool.destroy() };
}
