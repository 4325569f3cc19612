import { describe, expect, test } from '@jest/globals';
import { readConfig } from '@levelpitch/backend/src/config.js';
import { MIN_UUID, sql } from '@levelpitch/backend/src/db/sql.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

describe('errors', () => {
  test('name what is wrong with a body or a URL', async () => {
    const person = await world.person();
    const asJson = person.withHeaders({ 'Content-Type': 'application/json' });
    expect((await asJson.post('/profiles', '{"alias":')).error.code).toBe('unreadable_request');
    expect((await person.post('/profiles')).error.fields.alias.code).toBe('required');
    expect((await person.post('/profiles', { bio: 'x'.repeat(300_000) })).error).toMatchObject({
      code: 'too_large',
      limit: 262_144,
    });
    expect((await person.get('/profiles/nonsense')).status).toBe(404);
    expect((await person.get('/applications?limit=101')).error.fields.limit).toEqual({
      code: 'too_big',
      limit: 100,
    });
    expect((await person.get('/applications?limit=1&limit=2')).error.fields.limit.code).toBe(
      'invalid',
    );
    expect((await person.get('/applications?cursor=%00')).error.fields.cursor.code).toBe('invalid');
  });

  test.each(['text/plain', 'multipart/form-data; boundary=a'])(
    'include a body that is sent as %s',
    async (type) => {
      const person = await world.person();
      const client = person.withHeaders({ 'Content-Type': type });
      const { error } = await client.patch(`/profiles/${person.id}`, '{"searchable":false}');
      expect(error.code).toBe('unreadable_request');
    },
  );

  test("keep an exception's text in the log", async () => {
    const person = await world.person();
    await world.ctx.db.run(sql`ALTER TABLE saved_openings RENAME TO renamed_table`);
    const { status, error } = await person.get('/saved-openings');
    await world.ctx.db.run(sql`ALTER TABLE renamed_table RENAME TO saved_openings`);

    expect([status, error]).toEqual([
      500,
      { code: 'server_fault', message: 'Something went wrong on our side' },
    ]);
    expect(world.faults.splice(0)).toEqual([expect.stringContaining('saved_openings')]);
  });
});

describe('input', () => {
  test('may spell a code in any case and with spaces around it', async () => {
    const person = await world.person();
    const { data } = await person.patch(`/profiles/${person.id}`, {
      country: ' de ',
      positions: ['lb'],
    });
    expect(data).toMatchObject({ country: 'DE', positions: ['LB'] });
  });

  test('may spell a filter value in any case', async () => {
    const { id } = await world.person({ country: 'IS' });
    expect((await (await world.person()).get('/people?country=is')).data).toMatchObject([{ id }]);
  });

  test('may ask for both kinds on the board', async () => {
    const club = await world.club({ verified: true });
    await club.publish();
    const { data } = await club.get('/board?kind=opening,club');
    expect(data.map(({ kind }) => kind)).toEqual(['opening', 'club']);
  });

  test('may clear a list with null', async () => {
    const person = await world.person({ positions: ['LB'] });
    expect(
      (await person.patch(`/profiles/${person.id}`, { positions: null })).data.positions,
    ).toEqual([]);
  });
});

test('a plan made for an empty table uses its index', async () => {
  await world.ctx.db.run(sql`VACUUM ANALYZE follows`);

  const plan = await world.ctx.db.many(
    sql`EXPLAIN SELECT * FROM follows WHERE follower_id = ${MIN_UUID}`,
  );

  expect(JSON.stringify(plan)).toContain('Index Cond');
});

test('the health check answers without a session', async () => {
  expect((await world.guest.get('/healthz')).data).toEqual({ status: 'ok' });
});

test('the start is stopped by each missing or weak setting, by name', () => {
  const start = () =>
    readConfig({
      JWT_SECRET: 'a'.repeat(40),
      KYC_ISSUER: 'http://id.example.test',
      PORT: 'eighty',
      SMTP_URL: ' ',
    });
  expect(start).toThrow('DATABASE_URL is not set.');
  expect(start).toThrow('SMTP_URL is not set.');
  expect(start).toThrow('JWT_SECRET must be at least 32 random characters.');
  expect(start).toThrow('KYC_ISSUER must use https://, except on loopback.');
  expect(start).toThrow('PORT must be a port number.');
});
