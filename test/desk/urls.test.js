import { expect, test } from '@jest/globals';
import { formatUrl, isWebUrl } from '../../admin-panel/src/urls.js';

const ORIGIN = 'https://club.example';

test.each(['/фк-ясногірка', '/ομάδα?q=選手#チーム', '/atlético/구단'])(
  'decodes the path %s',
  (path) => {
    expect(formatUrl(ORIGIN + encodeURI(path))).toBe(ORIGIN + path);
  },
);

test.each([
  ['a direction override', '%E2%80%AE'],
  ['a right-to-left letter', '%D8%B9'],
  ['a zero-width space', '%E2%80%8B'],
  ['a blank letter', '%E3%85%A4'],
  ['a lookalike of a slash', '%E2%88%95'],
  ['ASCII delimiters', '%2F%20%0A%40'],
  ['bytes that are not UTF-8', '%E2%80'],
])('keeps %s encoded', (_description, encodedText) => {
  expect(formatUrl(`${ORIGIN}/${encodedText}`)).toBe(`${ORIGIN}/${encodedText}`);
});

test('encodes a literal direction override', () => {
  expect(formatUrl(`${ORIGIN}/\u202Egpj`)).toBe(`${ORIGIN}/%E2%80%AEgpj`);
});

test('drops credentials that imitate a host', () => {
  expect(formatUrl('https://federation.example@club.example/')).toBe(`${ORIGIN}/`);
});

test('shows a host with a Cyrillic lookalike in Punycode', () => {
  expect(formatUrl('https://\u0441lub.example/')).toBe('https://xn--lub-3ed.example/');
});

test.each(['javascript:alert(1)', 'mailto:a@club.example', 'https://club.example:99999'])(
  '%s is not a web URL',
  (href) => {
    expect(isWebUrl(href)).toBe(false);
  },
);
