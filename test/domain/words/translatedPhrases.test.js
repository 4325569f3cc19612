import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, test } from '@jest/globals';
import { LANGUAGES } from '../../../domain/languages.js';
import { readQuery } from '../../../domain/words/query.js';

const PHRASES_DIRECTORY = new URL('phrases/', import.meta.url);
const LOCALES_DIRECTORY = new URL('../../../domain/locales/', import.meta.url);

// phrases.test.js covers these languages.
const EXCLUDED_LANGUAGES = ['en', 'es'];
const TESTED_LANGUAGES = LANGUAGES.filter((language) => !EXCLUDED_LANGUAGES.includes(language));

/** Returns the `[query, expectedFilters]` pairs in `phrases/<language>.json`. */
function loadCases(language) {
  const fileUrl = new URL(`${language}.json`, PHRASES_DIRECTORY);
  return Object.entries(JSON.parse(readFileSync(fileUrl, 'utf8')));
}

test('every phrase file is named after a locale', () => {
  const fileLanguages = readdirSync(PHRASES_DIRECTORY).map((name) => basename(name, '.json'));
  expect(readdirSync(LOCALES_DIRECTORY)).toEqual(expect.arrayContaining(fileLanguages));
});

for (const language of TESTED_LANGUAGES) {
  describe(`in ${language}`, () => {
    test.each(loadCases(language))('%s', (query, expectedFilters) => {
      const { understood, text } = readQuery(query, { language, list: 'people' });
      expect({ understood, text }).toEqual({ understood: expectedFilters, text: '' });
    });
  });
}
