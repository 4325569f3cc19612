import { describe, expect, test } from '@jest/globals';
import { LANGUAGES } from '@levelpitch/domain/languages.js';
import { readQuery } from '@levelpitch/domain/words/query.js';
import { ENGLISH_CATALOG, isPluralKey, loadCatalog, removePluralSuffix } from './catalogs.js';

const PLACEHOLDER_OR_TAG = /{{.*?}}|<\/?\w+>/g;
// A form that covers a single number may spell it out, as Arabic does for one and two.
const SINGLE_NUMBER_FORM = /_(zero|one|two)$/;
const MIN_SENTENCE_WORD_COUNT = 3;

const getEnglishText = (key) =>
  ENGLISH_CATALOG.get(isPluralKey(key) ? `${removePluralSuffix(key)}_other` : key);

/** Returns the sorted placeholder names and tags of `text`, ignoring their formats. */
function listPlaceholders(key, text) {
  const names = (text.match(PLACEHOLDER_OR_TAG) ?? []).map((token) => token.replace(/,.*}}/, '}}'));
  const required = names.filter((name) => !(name === '{{count}}' && SINGLE_NUMBER_FORM.test(key)));
  return [...new Set(required)].sort();
}

const countWords = (text) => text.replace(PLACEHOLDER_OR_TAG, '').match(/[a-z]{2,}/g)?.length ?? 0;

describe.each(LANGUAGES)('%s', (language) => {
  const catalog = loadCatalog(language);

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH_CATALOG.keys()].flatMap((key) =>
      isPluralKey(key) ? pluralCategories.map((form) => `${removePluralSuffix(key)}_${form}`) : key,
    );

    expect([...catalog.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has no empty string', () => {
    expect([...catalog].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('keeps the placeholders and tags of the English strings', () => {
    const mismatches = [...catalog].filter(
      ([key, text]) =>
        listPlaceholders(key, text).join() !== listPlaceholders(key, getEnglishText(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('shows the count in a "one" form that also covers 21', () => {
    const form = new Intl.PluralRules(language).select(21);
    const withoutCount = [...catalog].filter(
      ([key, text]) =>
        key.endsWith(`_${form}`) &&
        getEnglishText(key).includes('{{count') &&
        !text.includes('{{count'),
    );

    expect(withoutCount).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no English sentence',
  (language) => {
    const untranslated = [...loadCatalog(language)].filter(
      ([key, text]) => text === getEnglishText(key) && countWords(text) >= MIN_SENTENCE_WORD_COUNT,
    );

    expect(untranslated).toEqual([]);
  },
);

test.each(LANGUAGES)('%s suggests an example query that is fully understood', (language) => {
  const placeholder = loadCatalog(language).get('finding:placeholder.people');
  const query = placeholder.match(/[\p{Pi}\p{Pf}\p{Ps}:：](.+)/u)[1];

  expect(readQuery(query, { language, list: 'people' }).text).toBe('');
});
