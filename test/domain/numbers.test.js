import { expect, test } from '@jest/globals';
import { parseNumber } from '@levelpitch/domain/numbers.js';

test.each([
  [' 2000 ', 'en', 2000],
  ['2,000', 'en', 2000],
  ['2.000', 'es', 2000],
  ['2 000', 'en', 2000],
  ['2\u202f000 €', 'fr', 2000],
  ['€1,400.50', 'es', 1400.5],
  ['1.400,50', 'en', 1400.5],
  ['1.200.000', 'en', 1_200_000],
  ['4,12', 'en', 4.12],
  ['4.12', 'es', 4.12],
  ['２０００', 'ja', 2000],
  ['٢٬٠٠٠', 'ar', 2000],
  ['٤٫١٢', 'ar', 4.12],
  ['2’000', 'de', 2000],
])('parses %j in %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toEqual({ value: expected });
});

test.each(['4.125', '4,125'])('parses the sprint time %j with three fraction digits', (text) => {
  expect(parseNumber(text, 'en', { maxFractionDigits: 3 })).toEqual({ value: 4.125 });
});

test.each([
  ['2.000', 'en', 'ambiguous_number'],
  ['2,000', 'es', 'ambiguous_number'],
  ['2k', 'en', 'not_a_number'],
  ['1,40,0', 'en', 'not_a_number'],
  ['1400-1800', 'en', 'not_a_number'],
])('rejects %j in %s with %s', (text, locale, errorCode) => {
  expect(parseNumber(text, locale)).toEqual({ errorCode });
});
