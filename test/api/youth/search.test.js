import { beforeAll, expect, test } from '@jest/globals';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';
import { createGuardian, createYouthProfile, CURRENT_YEAR } from '../../support/youth.js';

const world = useWorld();
let club, player;

beforeAll(async () => {
  const guardian = await createGuardian(world);
  club = await world.club({ verified: true });
  player = await createYouthProfile(guardian, { birthYear: CURRENT_YEAR - 14 });
  await createYouthProfile(guardian, { birthYear: CURRENT_YEAR - 16 });
});

async function searchIds(q) {
  const cards = await dataOf(club.get(`/youth?${new URLSearchParams({ q })}`));
  return cards.map(({ id }) => id);
}

test('an age group filters by birth year', async () => {
  expect(await searchIds('U14 left back')).toEqual([player.id]);
});

test('a code matches as a prefix', async () => {
  expect(await searchIds(player.alias.slice(0, -1))).toEqual([player.id]);
});

test('a code with one wrong character matches nobody', async () => {
  // No generated code has a vowel.
  expect(await searchIds(`${player.alias.slice(0, -1)}A`)).toEqual([]);
});
