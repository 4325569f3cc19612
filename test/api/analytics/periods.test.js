import { expect, test } from '@jest/globals';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { viewProfile } from '@levelpitch/backend/src/services/analytics/recording.js';
import { summarizeViews } from '@levelpitch/backend/src/services/analytics/summary.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const createContextAt = (time) => ({ ...world.ctx, now: () => new Date(time) });

/** The summary, as of `now`, of a new profile that was viewed at each of `viewTimes`. */
async function getSummary({ viewTimes, now, ...query }) {
  const [person, club] = await Promise.all([world.person(), world.club()]);
  const visitor = await findViewer(world.ctx, club.accountId);
  for (const time of viewTimes) await viewProfile(createContextAt(time), visitor, person.id);

  const owner = await findViewer(world.ctx, person.accountId);
  return (await summarizeViews(createContextAt(now), owner, query)).data;
}

const listViewedDays = ({ series }) => series.filter(({ count }) => count > 0);

test.each([7, 30, 90])('a period of %i days has an entry for every day', async (days) => {
  const person = await world.person();
  expect((await person.get(`/analytics/views?days=${days}`)).data.series).toHaveLength(days);
});

test.each([
  ['America/Sao_Paulo', '2030-06-14'],
  ['Asia/Calcutta', '2030-06-15'],
  ['Pacific/Kiritimati', '2030-06-15'],
])('a view at 18:45 UTC on 14 June falls in %s on %s', async (timeZone, date) => {
  const viewTimes = ['2030-06-14T18:45Z'];
  const summary = await getSummary({ viewTimes, now: '2030-06-16T12:00Z', timeZone });
  expect(listViewedDays(summary)).toEqual([{ date, count: 1 }]);
});

test('the day on which the clocks go back has 25 hours', async () => {
  const summary = await getSummary({
    viewTimes: ['2030-10-27T00:00+02:00', '2030-10-27T23:59+01:00'],
    now: '2030-10-29T12:00Z',
    timeZone: 'Europe/Madrid',
  });
  expect(listViewedDays(summary)).toEqual([{ date: '2030-10-27', count: 2 }]);
});

test('the previous period is the same number of days, directly before', async () => {
  const summary = await getSummary({
    viewTimes: ['2030-06-01T23:59Z', '2030-06-02T00:00Z', '2030-06-08T23:59Z', '2030-06-09T00:00Z'],
    now: '2030-06-15T12:00Z',
  });
  expect(summary).toMatchObject({ previousTotal: 2, total: 1 });
});

test.each([
  ['days', '8'],
  ['timeZone', 'Europe/Atlantis'],
  ['subject', 'message'],
])('%s=%s is refused', async (name, value) => {
  const person = await world.person();
  const { error } = await person.get(`/analytics/views?${name}=${value}`);
  expect(error.fields).toEqual({ [name]: { code: 'invalid' } });
});
