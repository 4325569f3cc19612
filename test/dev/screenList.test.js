import { readdir } from 'node:fs/promises';
import { expect, test } from '@jest/globals';
import { SCREENS } from '../support/screens.js';

const ROUTES_DIRECTORY = new URL('../../frontend/app', import.meta.url);

test('the list of screens has every route file and no other', async () => {
  const paths = await readdir(ROUTES_DIRECTORY, { recursive: true });
  const routeFiles = paths.filter((path) => /\.jsx?$/.test(path) && !path.includes('_layout'));
  const listedFiles = new Set(SCREENS.map(({ file }) => file));

  expect([...listedFiles].sort()).toEqual(routeFiles.sort());
});
