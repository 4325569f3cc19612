import { describe, expect, test } from '@jest/globals';
import { listNewestFirst } from '@levelpitch/backend/src/db/paging.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { pagingOf } from '@levelpitch/backend/src/services/finding/cursors.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import fc from 'fast-check';
import { useWorld } from '../support/useWorld.js';
import { SEED } from './values.js';

const world = useWorld();

describe('a cursor of a list by time', () => {
  // Few distinct times, so that many rows tie.
  const time = fc.nat(3).map((offset) => new Date(Date.UTC(2027, 0, 1) + offset).toISOString());
  const rowList = fc.uniqueArray(fc.record({ id: fc.uuid(), sort_at: time }), {
    selector: ({ id }) => id,
  });
  const selectRows = (rows) => sql`
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS item (id uuid, sort_at timestamptz)`;

  async function readAllPages(query, limit) {
    const ids = [];
    let cursor;
    do {
      const { rows, meta } = await listNewestFirst(world.ctx, query, { cursor, limit });
      ids.push(...rows.map(({ id }) => id));
      cursor = meta.nextCursor;
    } while (cursor);
    return ids;
  }

  test('gives every row once and in order, at any page size', async () => {
    const property = fc.asyncProperty(
      rowList,
      fc.integer({ min: 1, max: 5 }),
      async (rows, limit) => {
        const expected = rows.toSorted((a, b) => (a.sort_at + a.id < b.sort_at + b.id ? 1 : -1));

        expect(await readAllPages(selectRows(rows), limit)).toEqual(expected.map(({ id }) => id));
      },
    );
    await fc.assert(property, { seed: SEED });
  });

  test('is accepted or refused, whatever its text', async () => {
    const wellFormed = fc.tuple(fc.bigInt(), fc.uuid()).map((parts) => parts.join('_'));
    const property = fc.asyncProperty(
      fc.oneof(wellFormed, fc.string({ unit: 'binary' })),
      async (cursor) => {
        const outcome = await listNewestFirst(world.ctx, selectRows([]), { cursor }).then(
          () => 'accepted',
          (error) => error.code,
        );

        expect(['accepted', 'invalid_input']).toContain(outcome);
      },
    );
    await fc.assert(property, { seed: SEED });
  });
});

describe('a cursor of a search', () => {
  const sortKey = fc.array(fc.maxSafeNat(), { maxLength: 5 });
  const encodeCursor = (key) => pagingOf(world.ctx, ['people'], {}).seal(key);
  const decodeCursor = (cursor) => pagingOf(world.ctx, ['people'], { cursor }).after;

  test('decodes to the sort key that it was made from', () => {
    const property = fc.property(sortKey, (key) => {
      expect(decodeCursor(encodeCursor(key))).toEqual(key);
    });
    fc.assert(property, { seed: SEED });
  });

  test('is refused when any byte is changed', () => {
    const property = fc.property(sortKey, fc.nat(), (key, index) => {
      const bytes = Buffer.from(encodeCursor(key), 'base64url');
      bytes[index % bytes.length] ^= 1;

      expect(() => decodeCursor(bytes.toString('base64url'))).toThrow(Refusal);
    });
    fc.assert(property, { seed: SEED });
  });

  test('is refused when the server did not make it', () => {
    const property = fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      expect(() => decodeCursor(text)).toThrow(Refusal);
    });
    fc.assert(property, { seed: SEED });
  });
});
