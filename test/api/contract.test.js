import { fileURLToPath } from 'node:url';
import { parse } from '@apidevtools/json-schema-ref-parser';
import { expect, test } from '@jest/globals';
import { filterValues } from '@levelpitch/domain/finding/filters.js';
import { checkAgainstContract } from '../support/contract.js';

const vocabulary = await parse(
  fileURLToPath(new URL('../../docs/api/vocabulary.yaml', import.meta.url)),
);

const answering = (path, data) => () =>
  checkAgainstContract('get', path, { status: 200, type: 'application/json', body: { data } });

test('an undocumented field fails, however deep it lies', () => {
  const profile = { kind: 'profile', alias: 'Overlap 3' };
  expect(answering('/applications', [{ profile }])).not.toThrow();
  expect(answering('/applications', [{ profile: { ...profile, accountId: 'x' } }])).toThrow(
    'accountId',
  );
});

test('an undocumented route fails', () => {
  expect(answering('/secrets', null)).toThrow('is not in docs/openapi.yaml');
});

test.each(Object.keys(vocabulary).filter((name) => vocabulary[name].enum))(
  'the reference lists every %s',
  (name) => {
    expect(vocabulary[name].enum).toEqual(filterValues(name[0].toLowerCase() + name.slice(1)));
  },
);
