import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { startWorld } from './world.js';

/** One world for a test file. Its clock and rate counters start afresh for each test. */
export function useWorld(settings) {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld(settings)));
  afterEach(async () => {
    world.clock.reset();
    await world.ctx.db.run(sql`DELETE FROM rate_counters`);
  });
  afterAll(() => world.close());
  return world;
}
