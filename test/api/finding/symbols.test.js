import { beforeAll, describe, expect, test } from '@jest/globals';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const SYMBOLS = ['%', '_', "'", '"', '\\', '\0', '.*', '⚽', '👩🏽‍⚕️', '🇪🇸'];

let club;

beforeAll(async () => {
  club = await world.club({ name: 'Quiroga CF', verified: true });
  await world.club({ name: 'Ondara CF', verified: true });
  await world.person({ alias: 'Quiroga 9' });
  await world.person({ alias: 'Ondara 7' });
});

async function searchNames(path, q) {
  const results = await dataOf(club.get(`${path}?${new URLSearchParams({ q })}`));
  return results.map(({ name }) => name);
}

describe.each([
  ['/people', 'Quiroga 9'],
  ['/board', 'Quiroga CF'],
  ['/pages', 'Quiroga CF'],
])('GET %s', (path, expectedName) => {
  test.each(SYMBOLS)('%j alone matches nothing', async (symbol) => {
    expect(await searchNames(path, symbol)).toEqual([]);
  });

  test.each(SYMBOLS)('%j around a word does not change its matches', async (symbol) => {
    expect(await searchNames(path, `${symbol}quiroga${symbol}`)).toEqual([expectedName]);
  });
});

test('an alias that contains symbols is found when it is typed exactly', async () => {
  const alias = `100% "D'Arcy" \\ ⚽`;
  await world.person({ alias });

  expect(await searchNames('/people', alias)).toEqual([alias]);
});

test('a saved search keeps every printable symbol of its text', async () => {
  const q = `quiroga ${SYMBOLS.join('')}`;

  const saved = await dataOf(
    club.post('/saved-searches', { name: 'Mine', list: 'people', search: { q } }),
  );

  expect(saved.search.q).toBe(q.replace('\0', ''));
});
