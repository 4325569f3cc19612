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

  test("keep an exception's text in the log", async () => {
    const person = await world.person();
    await world.ctx.db.run(sql`ALTER TABLE saved_openings RENAME TO mislaid`);
    const { status, error } = await person.get('/saved-openings');

    expect([status, error]).toEqual([
      500,
      { code: 'server_fault', message: 'Something went wrong on our side' },
    ]);
    expect(world.faults.splice(0)).toEqual([expect.stringContaining('saved_openings')]);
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
