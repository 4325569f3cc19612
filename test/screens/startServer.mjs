/** Starts the real server once for all test files, which read `SEEDED_WORLD`. */
export default async function startServer() {
  const { startSeededWorld } = await import('../support/seededWorld.js');
  globalThis.seededWorld = await startSeededWorld();
  const { origin, sessions, ids } = globalThis.seededWorld;
  process.env.SEEDED_WORLD = JSON.stringify({ origin, sessions, ids });
}
