import { execFileSync } from 'node:child_process';
import { afterEach, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { dataOf } from '../support/client.js';
import { startEnvironment } from '../support/environment.js';
import { useWorld } from '../support/useWorld.js';
import { startServerProcess } from './serverProcess.js';

const world = useWorld();

let environment;
let server;

afterEach(async () => {
  await server?.kill();
  await environment?.close();
});

async function startServerFromDump() {
  const { databaseUrl, secret } = world.ctx.config;
  environment = await startEnvironment();
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl], { maxBuffer: Infinity });
  execFileSync(
    'pg_restore',
    ['--single-transaction', '--dbname', environment.settings.DATABASE_URL],
    {
      input: dump,
    },
  );
  server = await startServerProcess({ ...environment.settings, JWT_SECRET: secret });
}

// A dump keeps its stamps, while the cluster that restores it has unrelated transaction ids.
test.each([
  ['above', 2 ** 40, 'AT'],
  ['below', 3, 'BE'],
])(
  'search follows writes after restoring stamps %s the current transaction id',
  async (_, stamp, country) => {
    const person = await world.person({ country });
    await world.ctx.db.run(sql`UPDATE listings SET stamp = ${stamp}`);

    await startServerFromDump();

    const client = server.createClient(person);
    const searchIds = async () =>
      (await dataOf(client.get(`/people?country=${country}`))).map(({ id }) => id);
    expect(await searchIds()).toEqual([person.id]);

    await dataOf(client.patch(`/profiles/${person.id}`, { searchable: false }));
    const newProfile = await dataOf(
      client.post('/profiles', {
        category: 'coaching',
        role: 'head_coach',
        alias: 'Coach',
        country,
      }),
    );
    expect(await searchIds()).toEqual([newProfile.id]);
  },
);
