import { expect, test } from '@jest/globals';
import { LANGUAGES } from '../../../domain/languages.js';
import { readQuery } from '../../../domain/words/query.js';
import { loadCatalog } from '../../locales/catalogs.js';

const NOW = new Date('2027-01-09');

const readYouthQuery = (query, language) => readQuery(query, { language, list: 'youth', now: NOW });

test.each([
  ['en', 'U14 striker', { birthYear: ['2013', '2014'], position: ['ST'] }],
  ['en', 'under 15', { birthYear: ['2012', '2013'] }],
  ['es', 'portero sub-12', { birthYear: ['2015', '2016'], position: ['GK'] }],
  ['en', 'striker born in 2012', { birthYear: ['2012'], position: ['ST'] }],
  ['en', 'players 2012', { birthYear: ['2012'] }],
  ['en', '2011 2012', { birthYear: ['2011', '2012'] }],
  ['en', '2012-2014', { birthYear: ['2012', '2013', '2014'] }],
  ['en', '2012/13', { birthYear: ['2012', '2013'] }],
  ['en', 'left-footed academy player', { foot: ['left'] }],
])('in %s, the youth list reads "%s" as filters', (language, query, expectedFilters) => {
  const { understood, text } = readYouthQuery(query, language);
  expect({ understood, text }).toEqual({ understood: expectedFilters, text: '' });
});

test.each(['2012-05', '2012-03-15'])('the date %s is not a range of years', (query) => {
  expect(readYouthQuery(query, 'en').understood).toEqual({ birthYear: ['2012'] });
});

test.each(LANGUAGES)('in %s, a birth year is read as the card shows it', (language) => {
  const query = loadCatalog(language).get('youth:born').replace('{{year}}', '2012');
  const { understood, text } = readYouthQuery(query, language);
  expect({ understood, text }).toEqual({ understood: { birthYear: ['2012'] }, text: '' });
});

test('the youth list suggests no staff specialism', () => {
  expect(readYouthQuery('reha', 'en').suggestions).toEqual([]);
});
