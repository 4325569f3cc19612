import { expect, test } from '@jest/globals';
import { getConfirmedToDate } from '@levelpitch/domain/badges.js';

const NOW = new Date('2030-06-15T12:00Z');

const buildSpell = (toDate, confirmation = 'confirmed') => ({ level: 'pro', toDate, confirmation });

test.each([
  ['the later of two ends', [buildSpell('2029-06-30'), buildSpell('2028-06-30')], '2029-06-30'],
  [
    'of confirmed spells only',
    [buildSpell(null, 'pending'), buildSpell('2028-06-30')],
    '2028-06-30',
  ],
  ['null while a spell is current', [buildSpell(null), buildSpell('2028-06-30')], null],
  ['null once every spell is too old', [buildSpell('2027-06-14')], null],
])('getConfirmedToDate is %s', (_description, experience, expectedDate) => {
  expect(getConfirmedToDate({ level: 'pro', experience }, NOW)).toBe(expectedDate);
});
