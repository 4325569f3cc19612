import { expect, test } from '@jest/globals';
import { DAY } from '@levelpitch/domain/time.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const idsOf = ({ data }) => data.map(({ id }) => id);

test('a club follows every four openings, and unverified pages come last and get no card', async () => {
  const here = { country: 'NO' };
  const [hiring, quiet, unverified] = [
    await world.club({ ...here, verified: true }),
    await world.club({ ...here, verified: true }),
    await world.club(here),
  ];
  const openings = [];
  for (let count = 0; count < 5; count++) openings.unshift((await hiring.publish(here)).id);
  const last = await unverified.publish(here);

  const answer = await quiet.get('/board?country=NO');
  expect(idsOf(answer)).toEqual([
    ...openings.slice(0, 4),
    hiring.id,
    openings[4],
    last.id,
    quiet.id,
  ]);
  expect(answer.data[4]).toMatchObject({ kind: 'club', openingCount: 5 });
  expect(answer.meta).toMatchObject({ total: 6, totals: { openings: 6, clubs: 2 } });
});

test('an opening leaves when its closing date has passed, before any job runs', async () => {
  const club = await world.club();
  await club.publish({ country: 'FI', closesOn: world.clock.now().toISOString().slice(0, 10) });
  expect((await club.get('/board?country=FI')).meta.total).toBe(1);
  world.clock.advance(2 * DAY);
  const { meta } = await club.get('/board?country=FI');
  expect([meta.total, meta.facets.country.FI]).toEqual([0, undefined]);
});

test('a profile sees its fit, from its private values too, wherever an opening is shown', async () => {
  const club = await world.club();
  const { id } = await club.publish({
    country: 'SE',
    position: 'LB',
    pay: { min: 500, currency: 'SEK', period: 'week' },
  });
  const player = await world.person({
    country: 'SE',
    level: 'pro',
    positions: ['ST'],
    expectations: { salaryMin: 2100, currency: 'SEK' },
    fieldVisibility: { country: 'hidden', salary: 'hidden' },
  });
  await player.put(`/saved-openings/${id}`);

  const points = {
    level: 'near',
    role: 'match',
    position: 'miss',
    place: 'match',
    contract: 'unknown',
    pay: 'match',
  };
  for (const path of ['/board?country=SE', '/saved-openings', `/openings/${id}`]) {
    const [{ fit }] = [(await player.get(path)).data].flat();
    expect(fit).toEqual({ matches: 3, nears: 1, known: 5, points });
  }
  expect(await club.get('/board?country=SE&sort=fit')).toMatchObject({
    data: [{ fit: null }],
    meta: { sort: 'newest' },
  });
});

test.each([
  ['coach', 'PT'],
  ['goalkeeper coach', 'BE'],
])('"%s" overrides the chosen player category with preferTyped', async (q, country) => {
  const club = await world.club();
  await club.publish({ country });
  const { id } = await club.publish({ country, category: 'coaching', role: 'goalkeeper_coach' });

  const path = `/board?category=player&country=${country}&q=${q}&preferTyped=true`;
  expect(idsOf(await club.get(path))).toEqual([id]);
});

test('a given filter holds against a typed job by default', async () => {
  const club = await world.club();
  await club.publish({ category: 'coaching', role: 'goalkeeper_coach' });

  expect(idsOf(await club.get('/board?category=player&q=goalkeeper coach'))).toEqual([]);
});

test('empty parameters are as good as none', async () => {
  const club = await world.club();
  await club.publish();
  const plain = await club.get('/board');
  expect(idsOf(await club.get('/board?q=&kind=&sort=&level=&literal=&cursor=&limit='))).toEqual(
    idsOf(plain),
  );
});
