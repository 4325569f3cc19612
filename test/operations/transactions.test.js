import { beforeEach, expect, jest, test } from '@jest/globals';
import { awaitInOrder } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { useWorld } from '../support/useWorld.js';
import { waitUntil } from '../support/waitUntil.js';

const UNIQUE_VIOLATION = { code: '23505' };
const SELECT_NUMBERS = sql`SELECT value FROM numbers`;

const world = useWorld();

const insertNumber = (db, value) => db.run(sql`INSERT INTO numbers VALUES (${value})`);

async function insertDuplicate(db) {
  await insertNumber(db, 1);
  await insertNumber(db, 1);
}

beforeEach(async () => {
  await world.ctx.db.run(sql`DROP TABLE IF EXISTS numbers`);
  await world.ctx.db.run(sql`CREATE TABLE numbers (value integer PRIMARY KEY)`);
});

test('a read in a transaction sees the write that was sent before it', async () => {
  const [, rows] = await world.ctx.db.begin((db) =>
    Promise.all([insertNumber(db, 1), db.many(SELECT_NUMBERS)]),
  );

  expect(rows).toEqual([{ value: 1 }]);
});

test('a transaction whose last write fails is rolled back', async () => {
  await expect(world.ctx.db.begin(insertDuplicate)).rejects.toMatchObject(UNIQUE_VIOLATION);

  expect(await world.ctx.db.many(SELECT_NUMBERS)).toEqual([]);
});

test('a transaction with a write that the driver cannot send is rolled back', async () => {
  const result = world.ctx.db.begin(async (db) => {
    await insertNumber(db, { unserializable: 1n });
    await insertNumber(db, 2);
  });

  await expect(result).rejects.toThrow('BigInt');
  expect(await world.ctx.db.many(SELECT_NUMBERS)).toEqual([]);
});

test('a read after a failed write is rejected with the error of that write', async () => {
  const result = world.ctx.db.begin(async (db) => {
    await insertDuplicate(db);
    await db.many(SELECT_NUMBERS);
  });

  await expect(result).rejects.toMatchObject(UNIQUE_VIOLATION);
});

test('a transaction whose last write fails runs no commit callback', async () => {
  const callback = jest.fn();
  const result = world.ctx.db.begin(async (db) => {
    await insertDuplicate(db);
    db.afterCommit(callback);
  });

  await expect(result).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(callback).not.toHaveBeenCalled();
});

test('a statement that follows the end of its transaction is rejected', async () => {
  const endedTransaction = await world.ctx.db.begin((db) => db);

  await expect(endedTransaction.run(sql`SELECT 1`)).rejects.toThrow('transaction has ended');
});

test('the rows of a statement that was not awaited are handled before the commit', async () => {
  const callback = jest.fn();

  await world.ctx.db.begin((db) =>
    db.run(sql`SELECT 7 AS value`, (rows) => db.afterCommit(() => callback(rows))),
  );

  expect(callback.mock.calls).toEqual([[[{ value: 7 }]]]);
});

test('two transactions that deadlock each commit once', async () => {
  const committedIds = [];
  let lockHolderCount = 0;
  const lockInOrder = (firstId, secondId) =>
    world.ctx.db.begin(async (db) => {
      await insertNumber(db, firstId);
      db.afterCommit(() => committedIds.push(firstId));
      await db.one(sql`SELECT pg_advisory_xact_lock(${firstId})`);
      lockHolderCount += 1;
      await waitUntil(() => lockHolderCount >= 2);
      await db.one(sql`SELECT pg_advisory_xact_lock(${secondId})`);
    });

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(committedIds.sort()).toEqual([1, 2]);
  expect(await world.ctx.db.many(SELECT_NUMBERS)).toHaveLength(2);
});

test('awaitInOrder rejects with the error of the lowest index, although it comes later', async () => {
  const slowFailure = world.ctx.db.many(sql`SELECT FROM missing_table`);
  const fastFailure = Promise.reject(new Error('fast failure'));

  await expect(awaitInOrder([slowFailure, fastFailure])).rejects.toThrow('missing_table');
});
