import { describe, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { filterValues, LISTS } from '../../../domain/finding/filters.js';
import { LANGUAGES } from '../../../domain/languages.js';
import { countriesIn } from '../../../domain/vocabulary/countries.js';
import { CATEGORIES } from '../../../domain/vocabulary/roles.js';
import { wordsOf } from '../../../domain/words/fold.js';
import { buildLexicon, combineLexicons } from '../../../domain/words/lexicon.js';
import { LOCALES } from '../../../domain/words/locales.js';
import { readQuery } from '../../../domain/words/query.js';
import { readWith } from '../../../domain/words/reader.js';

const read = (query, options) => readQuery(query, { language: 'en', list: 'people', ...options });
const reading = (understood, text) => ({ understood, text, suggestions: expect.any(Array) });

const listing = (names) => (parts) => {
  const phrase = parts.flatMap(({ words }) => words).join(' ');
  return names.some((name) => ` ${wordsOf(name).join(' ')}`.includes(` ${phrase}`));
};

describe('the rest of a query', () => {
  test.each([
    ['physio jobs in Málaga', { role: ['physiotherapist'] }, 'Málaga'],
    ['Łucja O’Neill-Groß, left back, Vigo', { position: ['LB'] }, 'Łucja O’Neill-Groß Vigo'],
    ['ｓｔｒｉｋｅｒ Jose\u0301', { position: ['ST'] }, 'Jose\u0301'],
    [' The Old Club of Leith ', {}, 'The Old Club of Leith'],
    ['"left back" 🧤 %\0\\', { position: ['LB'] }, ''],
    ['portero', {}, 'portero'],
  ])('%j', (query, understood, text) => {
    expect(read(query)).toEqual(reading(understood, text));
  });

  test.each(['', '%', `'"`, '\\', '\0', '⚽️', '\ud83d', '{,}', 'constructor', '__proto__'])(
    '%j is only text',
    (text) => {
      expect(read(text)).toEqual({ understood: {}, text, suggestions: [] });
    },
  );
});

describe('filler in a query without filters or an exact match', () => {
  test.each([
    ['en', 'jobs in valladolid', 'valladolid'],
    ['en', 'clubs in Madrid', 'Madrid'],
    ['de', 'Jobs in München', 'München'],
    ['ko', '서울 구인', '서울'],
    ['ko', '이하은', '이하은'],
    ['en', 'club', 'club'],
  ])('in %s, "%s" is searched as "%s"', (language, query, text) => {
    expect(read(query, { language, hasExactMatch: () => false })).toEqual(reading({}, text));
  });
});

test('a continent stands for its countries', () => {
  expect(read('europe')).toEqual(reading({ country: countriesIn(['UEFA']) }, ''));
});

test.each([
  ['left footed centre back', { position: ['CB'] }, 'left footed'],
  ['would move to spain', { country: ['ES'] }, ''],
  ['free agent', {}, 'free agent'],
])('the board reads only its own filters in "%s"', (query, understood, text) => {
  expect(read(query, { list: 'board' })).toEqual(reading(understood, text));
});

describe('names', () => {
  const isName = listing([
    'Real España',
    'Pro Vercelli',
    'Unión de Chile',
    'Tema Elite Strikers',
    'Semi Pro',
    'Left Back Spain',
  ]);

  test.each([
    ['Real España', {}, 'Real España'],
    ['Pro Vercelli', {}, 'Pro Vercelli'],
    ['pro verc', {}, 'pro verc'],
    ['left back real españa', { position: ['LB'] }, 'real españa'],
    ['fisio en unión de chile', { role: ['physiotherapist'] }, 'unión de chile'],
    ['tema elite strikers ghana', { country: ['GH'] }, 'tema elite strikers'],
    ['pro vigo', { level: ['pro'] }, 'vigo'],
    ['semi pro', { level: ['semi_pro'] }, ''],
    ['left back spain vigo', { position: ['LB'], country: ['ES'] }, 'vigo'],
  ])('%s', (query, understood, text) => {
    expect(read(query, { language: 'es', isName })).toEqual(reading(understood, text));
  });

  test.each([
    ['marta quiroga', 0],
    ['left back jobs in spain', 0],
    ['semi-pro left back in santiago compostela', 1],
  ])('"%s" asks about %i names', (query, calls) => {
    const asked = jest.fn(isName);
    read(query, { isName: asked });
    expect(asked).toHaveBeenCalledTimes(calls);
  });

  test.each([
    ['en', 'cam', {}, 'cam'],
    ['en', 'jordan', {}, 'jordan'],
    ['en', 'jobs in jordan', { country: ['JO'] }, ''],
    ['en', 'winger st albans', { position: ['LW', 'RW'] }, 'st albans'],
    ['en', 'coach new jersey', { category: ['coaching'] }, 'new jersey'],
    ['es', "portero O'Neill", { position: ['GK'] }, "O'Neill"],
    ['fr', "gardien N'Golo", { position: ['GK'] }, "N'Golo"],
    ['it', "portiere D'Angelo", { position: ['GK'] }, "D'Angelo"],
    ['es', 'Li Wen', {}, 'Li Wen'],
    ['es', 'fisio en Granada', { role: ['physiotherapist'] }, 'Granada'],
  ])('a word that is also a name, in %s: %s', (language, query, understood, text) => {
    expect(read(query, { language })).toEqual(reading(understood, text));
  });
});

describe('suggestions', () => {
  const valuesFor = (query, options) => read(query, options).suggestions.map(({ value }) => value);

  test.each([
    ['en', 'semi-pro phys', 'role', 'physiotherapist', 'semi-pro'],
    ['en', 'Vigo left b', 'position', 'LB', 'Vigo'],
    ['en', 'left ', 'position', 'LB', ''],
    ['en', 'goalkeeper', 'role', 'goalkeeper_coach', ''],
    ['en', 'jobs in eng', 'country', 'GB-ENG', ''],
    ['en', 'striker would move to spa', 'movesTo', 'ES', 'striker'],
    ['en', 'would move to spain or portu', 'movesTo', 'PT', 'would move to spain'],
    ['en', 'monaco', 'country', 'MC', ''],
    ['es', 'Élite entrenador de por', 'role', 'goalkeeper_coach', 'Élite'],
    ['es', 'arque', 'position', 'GK', ''],
  ])('in %s, "%s" first suggests %s %s', (language, query, filter, value, text) => {
    expect(read(query, { language }).suggestions[0]).toEqual({ filter, value, text });
  });

  test('offer each value of a phrase, once', () => {
    expect(valuesFor('wing')).toEqual(['LW', 'RW', 'LWB', 'RWB']);
  });

  test('find a label by a later word', () => {
    expect(valuesFor('analy')).toContain('data_analyst');
  });

  test('offer no category that the remaining text would replace', () => {
    expect(valuesFor('player coa')).not.toContain('coaching');
  });

  test('stop at six', () => {
    expect(valuesFor('s')).toHaveLength(6);
  });

  test('leave out what the rest of the query or the list rules out', () => {
    expect(valuesFor('left f')).toContain('left');
    expect(valuesFor('left f', { list: 'board' })).not.toContain('left');
    expect(valuesFor('physio lef')).toEqual([]);
  });
});

describe('a language without spaces', () => {
  const japanese = {
    vocabulary: {
      level: { semi_pro: 'セミプロ', pro: 'プロ' },
      role: { goalkeeper_coach: 'ゴールキーパーコーチ' },
      position: { GK: 'ゴールキーパー', LB: '左サイドバック' },
      confederation: { OFC: 'オセアニア（OFC）' },
    },
    countries: { ES: 'スペイン', TH: 'タイ' },
    synonyms: {
      filters: { role: { goalkeeper_coach: ['GKコーチ'] }, position: { AM: ['ST'] } },
      movesTo: { before: [], after: ['{に,へ}移籍可能'] },
      filler: ['の', '求人'],
    },
  };
  const lexicon = combineLexicons([japanese, LOCALES.en].map(buildLexicon));
  const readJapanese = (query) =>
    readWith(lexicon, query, { list: 'people', isName: listing(['青葉タイタンズ', 'のぞみ']) });

  test.each([
    [
      'スペインのセミプロ左サイドバック',
      { country: ['ES'], level: ['semi_pro'], position: ['LB'] },
      '',
    ],
    ['ＧＫコーチの求人', { role: ['goalkeeper_coach'] }, ''],
    ['山田太郎ｺﾞｰﾙｷｰﾊﾟｰ', { position: ['GK'] }, '山田太郎'],
    ['オセアニアに移籍可能', { movesTo: countriesIn(['OFC']) }, ''],
    ['青葉タイタンズのphysio', { role: ['physiotherapist'] }, '青葉タイタンズ'],
  ])('%s', (query, understood, text) => {
    expect(readJapanese(query)).toEqual(reading(understood, text));
  });

  test('keeps a particle that is a syllable of a listed name', () => {
    expect(readJapanese('のぞみのゴールキーパー')).toEqual(reading({ position: ['GK'] }, 'のぞみ'));
  });

  test('wins over English', () => {
    expect(readJapanese('ST').understood).toEqual({ position: ['AM'] });
  });

  test('has suggestions', () => {
    const [first] = readJapanese('プロゴール').suggestions;
    expect(first).toEqual({ filter: 'position', value: 'GK', text: 'プロ' });
  });
});

test('any string gives values that its list knows and that one person could hold', () => {
  const phrases = Object.values(LOCALES).flatMap((locale) => [
    ...buildLexicon(locale).phrases.keys(),
  ]);
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.nat(phrases.length - 1).map((at) => ` ${phrases[at]} `) },
    ...['binary', 'grapheme', 'grapheme-ascii'].map((unit) => fc.string({ unit })),
  );
  const property = fc.property(
    fc.array(piece).map((pieces) => pieces.join('')),
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom(...Object.keys(LISTS)),
    (query, language, list) => {
      const { understood, suggestions } = readQuery(query, { language, list, now: new Date() });
      const conditions = Object.entries(understood);
      const suggested = suggestions.map(({ filter, value }) => [filter, [value]]);
      for (const [filter, values] of [...conditions, ...suggested]) {
        expect(LISTS[list].filters).toContain(filter);
        expect(filterValues(filter)).toEqual(expect.arrayContaining(values));
      }

      const meetsAll = (category) =>
        conditions.every(([filter, values]) =>
          filterValues(filter, [category]).some((value) => values.includes(value)),
        );
      expect((understood.category ?? CATEGORIES).some(meetsAll)).toBe(true);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
