import { expect, test } from '@jest/globals';
import { EMBED_PROVIDERS, parseEmbed } from '@levelpitch/domain/embeds.js';
import { link } from '@levelpitch/domain/inputs/fields.js';
import fc from 'fast-check';
import { SEED } from './values.js';

const OPTIONS = { seed: SEED, numRuns: 2000 };

const scheme = fc.constantFrom(
  '',
  ' ',
  'https://',
  'HTTP://',
  '//',
  'https:',
  'javascript:',
  'java\tscript://',
  'data:',
);
const host = fc.constantFrom(
  'youtu.be',
  'www.youtube.com',
  'vimeo.com',
  'dai.ly',
  'www.tiktok.com',
  'hudl.com',
  'club.example',
  'youtube.com.club.example',
  'youtube.com@club.example',
);
const pathPart = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      '/dQw4w9WgXcQ',
      '/watch?v=dQw4w9WgXcQ',
      '/76979871',
      '/video',
      '/@club',
      '/embed',
      '/attribution_link?u=',
      '?t=',
      '&h=',
      '#t=1m',
      '/..',
      '%',
      '"><',
      '\\',
    ),
  },
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const typedLink = fc
  .tuple(scheme, host, fc.array(pathPart, { maxLength: 4 }))
  .map((parts) => parts.flat().join(''));
const acceptedLink = typedLink.map((text) => link.safeParse(text).data).filter(Boolean);

test('an accepted link is an http or https URL', () => {
  const property = fc.property(acceptedLink, (url) => {
    expect(url).toMatch(/^https?:\/\//);
    expect(URL.canParse(url)).toBe(true);
  });
  fc.assert(property, OPTIONS);
});

test('an accepted link is unchanged when it is saved again', () => {
  const property = fc.property(acceptedLink, (url) => {
    expect(link.parse(url)).toBe(url);
  });
  fc.assert(property, OPTIONS);
});

test("an embed is on its provider's origin, with no character that needs escaping", () => {
  const embed = typedLink.map(parseEmbed).filter(Boolean);
  const property = fc.property(embed, ({ provider, url }) => {
    expect(new URL(url).origin).toBe(EMBED_PROVIDERS[provider].origin);
    expect(url).toMatch(/^[\w:/.?&=#%+*-]+$/);
  });
  fc.assert(property, { ...OPTIONS, numRuns: 200 });
});

test('a link may have an internationalized top-level domain', () => {
  expect(link.parse('спартак.рф/команда')).toBe('https://спартак.рф/команда');
});
