import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { REFUSALS } from '@levelpitch/domain/refusals.js';
import { ENGLISH_CATALOG, PROJECT_ROOT, removePluralSuffix } from './catalogs.js';

const APP_DIRECTORIES = ['app', 'components', 'hooks', 'services'].map(
  (name) => `frontend/${name}/`,
);
// `app.config.js` reads `permissions`, and the server reads the others.
const NON_APP_NAMESPACES = ['permissions', 'notices', 'mail'];

const keys = [...new Set([...ENGLISH_CATALOG.keys()].map(removePluralSuffix))];

const getNamespace = (key) => key.split(':')[0];
const listKeys = (namespace) => keys.filter((key) => getNamespace(key) === namespace);

function readSource(directory) {
  const directoryUrl = new URL(directory, PROJECT_ROOT);
  return readdirSync(directoryUrl, { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, directoryUrl), 'utf8'))
    .join('\n');
}

/** Converts a key as written in the source to a pattern in which `${…}` matches one segment. */
function createKeyPattern(literal) {
  const fixedParts = literal.split(/\$\{.*?\}/).map((part) => part.replace(/[^\w:]/g, '\\$&'));
  return new RegExp(`^${fixedParts.join('\\w+')}$`);
}

function findUnusedKeys(definedKeys, literals) {
  const patterns = [...new Set(literals)].map(createKeyPattern);
  return definedKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)));
}

const appLiterals = [
  ...APP_DIRECTORIES.map(readSource)
    .join()
    .matchAll(/(['"`])(\w+:\S.*?)\1/g),
]
  .map(([, , literal]) => literal)
  .filter((literal) => listKeys(getNamespace(literal)).length > 0);

test('every key that the app uses is defined', () => {
  const undefinedLiterals = appLiterals.filter((literal) => {
    const pattern = createKeyPattern(literal);
    return !keys.some((key) => pattern.test(key));
  });

  expect(undefinedLiterals).toEqual([]);
});

test('every app key is used', () => {
  const appKeys = keys.filter((key) => !NON_APP_NAMESPACES.includes(getNamespace(key)));

  expect(findUnusedKeys(appKeys, appLiterals)).toEqual([]);
});

test('every e-mail key is used', () => {
  const literals = [...readSource('backend/src/').matchAll(/\bt\(\s*(['`])(.*?)\1/g)].map(
    ([, , literal]) => `mail:${literal}`,
  );

  expect(findUnusedKeys(listKeys('mail'), literals)).toEqual([]);
});

test('the notification strings match the notification kinds', () => {
  const expectedKeys = Object.keys(NOTIFICATIONS).map((kind) => `notices:${kind}`);

  expect(listKeys('notices').sort()).toEqual(expectedKeys.sort());
});

test('every API error code has a message', () => {
  expect(Object.keys(REFUSALS).filter((code) => !keys.includes(`errors:${code}`))).toEqual([]);
});
