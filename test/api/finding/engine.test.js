import { expect, test } from '@jest/globals';
import { Column } from '@levelpitch/backend/src/services/finding/engine/column.js';
import { Facet } from '@levelpitch/backend/src/services/finding/engine/facet.js';
import { RowAllocator } from '@levelpitch/backend/src/services/finding/engine/rowAllocator.js';
import { RowSet } from '@levelpitch/backend/src/services/finding/engine/rowSet.js';
import { Selection } from '@levelpitch/backend/src/services/finding/engine/selection.js';
import { StringPool } from '@levelpitch/backend/src/services/finding/engine/stringPool.js';
import { UuidColumn } from '@levelpitch/backend/src/services/finding/engine/uuidColumn.js';
import { WordDictionary } from '@levelpitch/backend/src/services/finding/engine/wordDictionary.js';
import { WordIndex } from '@levelpitch/backend/src/services/finding/engine/wordIndex.js';
import { isNearlyStartOf, isStartOf } from '@levelpitch/domain/words/match.js';
import fc from 'fast-check';

// These cover sizes that the search property test does not reach.
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const LONG_ARRAY = { maxLength: 200, size: 'max' };

function createRowSet(rows) {
  const set = new RowSet(Math.max(0, ...rows) + 1);
  for (const row of rows) set.add(row);
  return set;
}

function setValue(column, row, value) {
  const json = JSON.stringify(value);
  column.setCell(row, json, 0, json.length);
}

function setTexts(index, row, texts) {
  const entry = texts.join('\t');
  index.setCells(row, entry, 0, entry.length);
}

test('a rare option in a large table follows changes to its column', () => {
  const column = new Column(1_000_000);
  const facet = new Facet(column, (country) => (country ? [country] : []));
  const findRows = (country) => [...facet.findRows([country]).toArray()];
  for (const row of [1, 2]) setValue(column, row, 'TV');
  facet.buildCommonBitmaps([1, 2]);
  expect(findRows('TV')).toEqual([1, 2]);

  setValue(column, 1, 'TV');
  setValue(column, 1, 'ES');
  setValue(column, 1_500_000, 'TV');

  expect(findRows('TV')).toEqual([2, 1_500_000]);
});

test('an option that matches null includes a null row that is appended later', () => {
  const column = new Column();
  const facet = new Facet(column, (value) => [value]);
  facet.findRows([null]);

  setValue(column, 1, null);

  expect(facet.findRows([null]).has(1)).toBe(true);
});

test('an option past the bitmap memory limit follows changes to its column', () => {
  const options = Array.from({ length: 100 }, (_, index) => index);
  const rowCount = 10_000;
  const column = new Column(1_000_000);
  const facet = new Facet(column, (matchesAll) => (matchesAll ? options : []));
  for (let row = 1; row <= rowCount; row++) setValue(column, row, true);
  facet.findRows(options);

  setValue(column, 1, false);

  expect(facet.findRows([options.at(-1)]).toArray()).toHaveLength(rowCount - 1);
});

test('bitmaps that are built together each have their own rows', () => {
  const rows = Array.from({ length: 70 }, (_, index) => index + 1);
  const column = new Column(250_000);
  const facet = new Facet(column, (value) => (value ? [value] : []));
  for (const row of rows) setValue(column, row, row);

  facet.buildCommonBitmaps(rows);

  expect(rows.map((row) => [...facet.findRows([row]).toArray()])).toEqual(rows.map((row) => [row]));
});

test('a UUID column returns what was stored', () => {
  const column = new UuidColumn(0);
  const property = fc.property(fc.nat(500), fc.uuid(), (row, uuid) => {
    column.setUuid(row, uuid);

    expect(column.getUuid(row)).toBe(uuid);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a UUID column orders UUIDs as their text', () => {
  const column = new UuidColumn(0);
  const property = fc.property(fc.uuid(), fc.uuid(), fc.nat(36), (uuid, suffixSource, length) => {
    const otherUuid = uuid.slice(0, length) + suffixSource.slice(length);
    const expectedSign = (uuid > otherUuid) - (uuid < otherUuid);
    column.setUuid(1, uuid);
    column.setUuid(2, otherUuid);

    expect(Math.sign(column.compareRows(1, 2))).toBe(expectedSign);
    expect(Math.sign(column.compareWithUuid(1, otherUuid))).toBe(expectedSign);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a column keeps every value when its codes outgrow 8 and 16 bits', () => {
  const rows = Array.from({ length: 2 ** 16 + 1 }, (_, row) => row);
  const column = new Column();

  for (const row of rows) setValue(column, row, row);

  expect(rows.filter((row) => column.values[column.codes[row]] !== row)).toEqual([]);
});

test('a string pool numbers strings in order of first appearance', () => {
  const stringsArbitrary = fc.array(
    fc.string({ unit: fc.constantFrom('a', 'b', 'я', '𠮷'), maxLength: 4 }),
    LONG_ARRAY,
  );
  const property = fc.property(stringsArbitrary, (strings) => {
    const pool = new StringPool();
    const distinctStrings = [...new Set(strings)];

    const codes = strings.map((string) => pool.internString(`<${string}>`, 1, string.length + 1));

    expect(codes).toEqual(strings.map((string) => distinctStrings.indexOf(string)));
    expect(codes.map((code) => pool.getString(code))).toEqual(strings);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a word dictionary finds the same words as a scan, with and without a typo', () => {
  // "a" and "q" have the same signature.
  const wordArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'q'),
    minLength: 1,
    maxLength: 10,
  });
  const words = [...new Set(fc.sample(wordArbitrary, { seed: 1, numRuns: 3000 }))];
  const dictionary = new WordDictionary();
  for (const word of words) dictionary.internWord(word, 0, word.length);
  const property = fc.property(wordArbitrary, fc.boolean(), (prefix, allowsTypo) => {
    const isPrefixMatch = allowsTypo ? isNearlyStartOf : isStartOf;

    const codes = [...dictionary.findCodesByPrefix(prefix, allowsTypo)].sort((a, b) => a - b);

    expect(codes.map((code) => words[code])).toEqual(
      words.filter((word) => isPrefixMatch(prefix, word)),
    );
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test('a phrase does not match across two texts of a row', () => {
  const index = new WordIndex(0, 2);
  setTexts(index, 1, ['real', 'espana']);
  setTexts(index, 2, ['', 'real espana']);
  const query = { phrase: ['real', 'espana'], textIndexes: [0, 1] };

  expect(index.findRows(query, createRowSet([1, 2]))).toEqual([2]);
  expect(index.filterRows(query, [1, 2])).toEqual([2]);
});

test('a word matches only in the requested texts', () => {
  const index = new WordIndex(0, 2);
  setTexts(index, 1, ['celta', 'vigo']);
  setTexts(index, 2, ['vigo', '']);
  const query = { phrase: ['vigo'], textIndexes: [0] };

  expect(index.findRows(query, createRowSet([1, 2]))).toEqual([2]);
  expect(index.filterRows(query, [1, 2])).toEqual([2]);
});

test('a word that was removed from a row no longer matches it', () => {
  const index = new WordIndex(0, 1);
  setTexts(index, 1, ['marta']);
  setTexts(index, 1, ['']);
  setTexts(index, 2, ['marta']);
  const query = { phrase: ['marta'], textIndexes: [0] };

  expect(index.findRows(query, createRowSet([1, 2]))).toEqual([2]);
  expect(index.filterRows(query, [1, 2])).toEqual([2]);
});

test('a reused selection equals the intersection of sets of any lengths', () => {
  const selection = new Selection();
  const rowsArbitrary = fc.nat(3000).chain((maxRow) => fc.uniqueArray(fc.nat(maxRow), LONG_ARRAY));
  const property = fc.property(
    fc.array(rowsArbitrary, { minLength: 1, maxLength: 3 }),
    (rowLists) => {
      const expectedRows = rowLists[0].filter((row) =>
        rowLists.every((rows) => rows.includes(row)),
      );

      selection.selectRows(rowLists.map(createRowSet));

      expect([...selection.getRows()]).toEqual(expectedRows.sort((a, b) => a - b));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a row allocator never gives two slots the same row', () => {
  const assignmentArbitrary = fc.record({ slot: fc.nat(30), partition: fc.nat(3) });
  const property = fc.property(fc.array(assignmentArbitrary, LONG_ARRAY), (assignments) => {
    const allocator = new RowAllocator({ capacity: 0, rowsPerChunk: 4 });
    const slots = [...new Set(assignments.map(({ slot }) => slot))];

    for (const { slot, partition } of assignments) allocator.assignRow(slot, partition);

    expect(new Set(slots.map((slot) => allocator.getRow(slot))).size).toBe(slots.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
