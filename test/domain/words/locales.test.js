import { describe, expect, test } from '@jest/globals';
import { filterValues, LISTS } from '../../../domain/finding/filters.js';
import { PAGE_TYPES } from '../../../domain/pages.js';
import { CONFEDERATIONS, COUNTRIES } from '../../../domain/vocabulary/countries.js';
import { LEVELS } from '../../../domain/vocabulary/levels.js';
import { PITCH_POSITIONS } from '../../../domain/vocabulary/positions.js';
import { CATEGORIES } from '../../../domain/vocabulary/roles.js';
import { buildLexicon, FILTERS } from '../../../domain/words/lexicon.js';
import { LOCALES } from '../../../domain/words/locales.js';
import { readQuery } from '../../../domain/words/query.js';

const LABELLED_FILTERS = FILTERS.filter((filter) => !['country', 'movesTo'].includes(filter));

const GROUPS = {
  ...Object.fromEntries(LABELLED_FILTERS.map((filter) => [filter, filterValues(filter)])),
  positionShort: PITCH_POSITIONS,
  confederation: CONFEDERATIONS,
  pageType: PAGE_TYPES,
};

const objectWith = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
const textFor = (keys) => objectWith(keys, () => expect.stringMatching(/\S/));

describe.each(Object.entries(LOCALES))('%s', (language, locale) => {
  const { vocabulary, levelGuide, countries } = locale;

  test('labels the whole vocabulary and nothing else', () => {
    expect(vocabulary).toEqual(objectWith(Object.keys(GROUPS), (group) => textFor(GROUPS[group])));
  });

  test('explains every level for every category and for clubs', () => {
    expect(levelGuide).toEqual(objectWith([...CATEGORIES, 'club'], () => textFor(LEVELS)));
  });

  test('names every country', () => {
    expect(countries).toEqual(textFor(COUNTRIES));
  });

  test('gives no two values of a group the same label', () => {
    for (const labels of [countries, ...Object.values(vocabulary)].map(Object.values)) {
      expect([...new Set(labels)]).toEqual(labels);
    }
  });

  test('shortens positions to three letters', () => {
    expect(Object.values(vocabulary.positionShort).filter((code) => code.length > 3)).toEqual([]);
  });

  test('has no empty phrase, and none that points at an unknown value', () => {
    const known = objectWith(FILTERS, (filter) => filterValues(filter));
    const isKnown = ({ filter, values }) => values.every((value) => known[filter]?.includes(value));
    const phrases = [...buildLexicon(locale).phrases.values()];
    const faulty = phrases.filter(
      ({ key, senses, isFiller }) => !key || !senses.every(isKnown) || !(senses.length || isFiller),
    );
    expect(faulty).toEqual([]);
  });

  test('reads or suggests every label as its own value', () => {
    const groups = [
      ...LABELLED_FILTERS.map((filter) => [filter, vocabulary[filter]]),
      ['position', vocabulary.positionShort],
      ['country', countries],
    ];
    const missed = groups.flatMap(([filter, labels]) =>
      Object.entries(labels).filter(([value, label]) => {
        const list = ['people', 'board', 'youth'].find((name) =>
          LISTS[name].filters.includes(filter),
        );
        const { understood, suggestions } = readQuery(label, { language, list });
        // The role "Player" reads as its whole category, which has the same key.
        const values = understood[filter] ?? understood.category;
        return !values?.includes(value) && suggestions[0]?.value !== value;
      }),
    );
    expect(missed).toEqual([]);
  });
});
