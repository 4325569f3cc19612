import { beforeAll, describe, expect, test } from '@jest/globals';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';

const PHYSIO = { category: 'medical_performance', role: 'physiotherapist' };

const world = useWorld();
let viewer;

beforeAll(async () => {
  viewer = await world.account();
});

async function searchNames(path, q, client = viewer) {
  const results = await dataOf(client.get(`${path}?${new URLSearchParams({ q })}`));
  return results.map(({ name }) => name).sort();
}

describe('people', () => {
  beforeAll(async () => {
    await world.person({ ...PHYSIO, alias: 'Sideline', area: 'London' });
    await world.person({ ...PHYSIO, alias: 'London Physio' });
    await world.person({ alias: 'Brisamar Keeper', positions: ['ST'] });
    for (const alias of ['손흥민', 'John Robert Smith', 'Maria Francesca'])
      await world.person({ alias });
  });

  test('an alias does not disable a filter that has results', async () => {
    expect(await searchNames('/people', 'london physio')).toEqual(['London Physio', 'Sideline']);
  });

  test('an alias is found when its filter word has no results', async () => {
    expect(await searchNames('/people', 'brisamar keeper')).toEqual(['Brisamar Keeper']);
  });

  test('initials match the names that they stand for', async () => {
    expect(await searchNames('/people', 'J. R. Smith')).toEqual(['John Robert Smith']);
  });

  test('an unfinished name is found although it reads as a filter', async () => {
    expect(await searchNames('/people', 'Maria France')).toEqual(['Maria Francesca']);
  });

  test.each(['손ㅎ', '손흐', '손흥ㅁ', '손흥미'])(
    'the unfinished syllable in %s matches',
    async (q) => {
      const korean = await world.account({ language: 'ko' });
      expect(await searchNames('/people', q, korean)).toEqual(['손흥민']);
    },
  );
});

describe('the board', () => {
  beforeAll(async () => {
    for (const club of [
      { name: 'Pisuerga', city: 'Valladolid', level: 'pro' },
      { name: 'Real Valladolid Promesas', level: 'semi_pro' },
      { name: 'Pro Vercelli', level: 'semi_pro' },
      { name: 'C. D. Lugo' },
      { name: 'FC Porto' },
      { name: 'Athletic Club' },
      { name: 'Athletic Ondara' },
    ]) {
      await world.club({ ...club, verified: true });
    }
  });

  test.each([
    ['valladolid pro', ['Pisuerga']],
    ['valladolid prom', ['Real Valladolid Promesas']],
    ['pro verc', ['Pro Vercelli']],
    ['Pro Verceli', ['Pro Vercelli']],
    ['jobs in valladolid', ['Pisuerga', 'Real Valladolid Promesas']],
    ['athletic club', ['Athletic Club']],
    ['CD Lugo', ['C. D. Lugo']],
    ['C.D. Lugo', ['C. D. Lugo']],
    ['C D Lugo', ['C. D. Lugo']],
    ['F. C. Porto', ['FC Porto']],
  ])('"%s" finds %j', async (q, expectedNames) => {
    expect(await searchNames('/board', q)).toEqual(expectedNames);
  });

  test('the page picker also joins initials', async () => {
    expect(await searchNames('/pages', 'F. C. Porto')).toEqual(['FC Porto']);
  });
});
