import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { LOGINS } from '../../dev/logins.js';

const OUTPUT_DIRECTORY = new URL('../../frontend/dist/', import.meta.url);

const readOutputFiles = (extension) =>
  readdirSync(OUTPUT_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(new URL(fileName, OUTPUT_DIRECTORY), 'utf8'));

test('the web bundle contains modules of frontend/, domain/ and libraries only', () => {
  const sourcePaths = readOutputFiles('.js.map').flatMap((map) => JSON.parse(map).sources);
  const rootDirectories = sourcePaths
    .filter((path) => path.startsWith('/'))
    .map((path) => path.split('/')[1]);

  expect(new Set(rootDirectories)).toEqual(new Set(['domain', 'frontend', 'node_modules']));
});

test('the web bundle contains no test login', () => {
  const bundle = readOutputFiles('.js').join('\n');
  const bundledLogins = Object.values(LOGINS).filter(({ email }) => bundle.includes(email));

  expect(bundle).toContain('/auth/login');
  expect(bundledLogins).toEqual([]);
});
