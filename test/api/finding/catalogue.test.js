import { expect, jest, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { openCatalogue } from '@levelpitch/backend/src/services/finding/catalogue.js';
import { findPeople } from '@levelpitch/backend/src/services/finding/people.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

async function countPeople(catalogue, { accountId }, country) {
  const viewer = await findViewer(world.ctx, accountId);
  const { meta } = await findPeople({ ...world.ctx, catalogue }, viewer, { country: [country] });
  return meta.total;
}

test('a query result that arrives late does not overwrite a newer listing', async () => {
  const { db } = world.ctx;
  const person = await world.person();
  const queryOne = jest.fn(db.one);
  const catalogue = await openCatalogue({ ...db, one: queryOne });
  await person.patch(`/profiles/${person.id}`, { country: 'PT' });

  queryOne.mockImplementationOnce(async (query) => {
    const staleResult = await db.one(query);
    await person.patch(`/profiles/${person.id}`, { searchable: false });
    await countPeople(catalogue, person, 'PT');
    return staleResult;
  });

  expect(await countPeople(catalogue, person, 'PT')).toBe(0);
});

test('startup loads listings on both sides of a gap of several batches', async () => {
  const person = await world.person({ country: 'IS' });
  await world.ctx.db.run(sql`SELECT setval('people_slots', 10000)`);
  await world.person({ country: 'IS' });

  const catalogue = await openCatalogue(world.ctx.db);

  expect(await countPeople(catalogue, person, 'IS')).toBe(2);
});

test('a query result that arrives late does not reveal a newer listing that is hidden', async () => {
  const { db } = world.ctx;
  const club = await world.club();
  const queryOne = jest.fn(db.one);
  const catalogue = await openCatalogue({ ...db, one: queryOne });

  queryOne.mockImplementationOnce(async (query) => {
    const staleResult = await db.one(query);
    const person = await world.person({ country: 'MT' });
    await person.put(`/profiles/${person.id}/hidden-from/${club.id}`);
    await countPeople(catalogue, person, 'MT');
    return staleResult;
  });

  expect(await countPeople(catalogue, club, 'MT')).toBe(0);
});

test('concurrent searches each get their own total', async () => {
  const person = await world.person({ country: 'FO' });
  const countries = ['FO', 'GI', 'FO', 'GI', 'FO', 'GI'];

  const totals = await Promise.all(
    countries.map((country) => countPeople(world.ctx.catalogue, person, country)),
  );

  expect(totals).toEqual([1, 0, 1, 0, 1, 0]);
});
