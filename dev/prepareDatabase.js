import { rm } from 'node:fs/promises';
import { closeContext, openContext } from '@levelpitch/backend/src/context.js';
import { databaseAdvice, EXAMPLE } from './databaseAdvice.js';
import { dropDatabase, ensureDatabase, withPool } from './databases.js';
import { Obstacle } from './obstacle.js';
import { markFinished, markUnfinished, seedState } from './seedState.js';

const NO_SUCH_DATABASE = '3D000';

export function databaseNameIn(url) {
  const address = /^postgres(ql)?:\/\//.test(url) && URL.parse(url);
  const name = address && address.pathname.slice(1);
  if (!name) throw new Obstacle('DATABASE_URL must name a server and a database:', EXAMPLE);
  return decodeURI(name);
}

async function prepare(name, config, { fill, log, reset }) {
  const server = config.databaseUrl;
  const state = await withPool(server, seedState).catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return 'missing';
  });

  if (state === 'foreign' && reset) {
    throw new Obstacle(
      `The seed did not make the database "${name}", so --reset leaves it alone.`,
      'Drop it yourself, or name a new one in DATABASE_URL.',
    );
  }
  if (state === 'foreign' || (state === 'seeded' && !reset)) return state;

  if (state !== 'blank') {
    await dropDatabase(name, { server });
    await ensureDatabase(name, { server });
  }
  await rm(config.mediaDir, { recursive: true, force: true });
  await withPool(server, markUnfinished);

  const ctx = await openContext(config, { log });
  await fill(ctx).finally(() => closeContext(ctx));
  await withPool(server, markFinished);
  return 'seeded';
}

/**
 * Creates the database and has `fill(ctx)` seed it: once, or again after an interruption or for a
 * `reset`. Gives `seeded`, or `foreign` for a database that is someone else's and is kept as it is.
 */
export async function prepareDatabase(config, options) {
  return prepare(databaseNameIn(config.databaseUrl), config, options).catch((error) => {
    const advice = databaseAdvice(error, config.databaseUrl);
    throw advice ? new Obstacle(...advice) : error;
  });
}
