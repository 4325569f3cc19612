import { expect, test } from '@jest/globals';
import { fitOf } from '@levelpitch/domain/finding/fit.js';

const COACH = {
  category: 'coaching',
  role: 'head_coach',
  country: 'ES',
  positions: [],
  licences: [],
};
const OPENING = {
  category: 'coaching',
  role: 'head_coach',
  level: 'pro',
  country: 'DK',
  contractType: 'full_time',
};

const computeFit = ({ regions = [], contractTypes = [], salaryMin, ...profile }, opening) =>
  fitOf(
    { ...COACH, ...profile, expectations: { regions, contractTypes, salaryMin, currency: 'EUR' } },
    { ...OPENING, ...opening },
  );
const buildPay = (pay) => ({ pay: { currency: 'EUR', period: 'month', ...pay } });

test.each([
  ['level', 'near', { level: 'elite' }, {}],
  ['level', 'miss', { level: 'amateur' }, {}],
  ['role', 'match', { licences: ['uefa_a'] }, { licence: 'uefa_b' }],
  ['role', 'miss', { licences: ['uefa_c'] }, { licence: 'uefa_b' }],
  ['role', 'unknown', {}, { licence: 'uefa_b' }],
  ['position', 'near', { positions: ['LB'] }, { position: 'LWB' }],
  ['place', 'match', { regions: ['UEFA'] }, {}],
  ['place', 'match', { regions: ['CAF'] }, { country: 'ES' }],
  ['place', 'miss', { regions: ['PT'] }, {}],
  ['contract', 'miss', { contractTypes: ['part_time'] }, {}],
  ['pay', 'match', { salaryMin: 2000 }, buildPay({ min: 1500, max: 2000 })],
  ['pay', 'match', { salaryMin: 2000 }, buildPay({ min: 462, period: 'week' })],
  ['pay', 'miss', { salaryMin: 2000 }, buildPay({ min: 23_999, period: 'year' })],
  ['pay', 'miss', { salaryMin: 2000 }, { pay: { unpaid: true } }],
  ['pay', 'unknown', { salaryMin: 2000 }, buildPay({ min: 90_000, currency: 'DKK' })],
  ['pay', 'unknown', { salaryMin: 2000 }, buildPay({ min: 300, period: 'match' })],
])('%s is %s for %j and %j', (point, verdict, profile, opening) => {
  expect(computeFit(profile, opening).points[point]).toBe(verdict);
});

test('unknown points are excluded from the known count', () => {
  expect(computeFit({ level: 'elite' })).toMatchObject({ matches: 1, nears: 1, known: 2 });
});

test('fit is null for another category', () => {
  expect(computeFit({ category: 'player' })).toBeNull();
});

test('fit is null for the other game', () => {
  expect(computeFit({ game: 'men' }, { game: 'women' })).toBeNull();
});

test('a profile for both games fits either', () => {
  expect(computeFit({ game: 'both' }, { game: 'women' })).not.toBeNull();
});
