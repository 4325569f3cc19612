import { expect, jest, test } from '@jest/globals';
import { queryClient } from '@levelpitch/frontend/services/cache';
import { screen, waitFor } from '@testing-library/react-native';
import { getScreenUrl, SCREENS } from '../support/screens';
import { ids, openScreen, waitUntilLoaded } from './seededApp';

const REDIRECT_PATHS = { 'index.jsx': '/feed', '(app)/saved-searches/[id].jsx': '/openings' };

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

function getFailedQueryKeys() {
  const queries = queryClient.getQueryCache().getAll();
  return queries.filter(({ state }) => state.error).map(({ queryKey }) => queryKey);
}

/** React Native throws for a string or a number whose parent is not a `Text`. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

test.each(SCREENS)('$url renders its content for $login', async (route) => {
  const url = getScreenUrl(route, ids);
  const expectedPath = REDIRECT_PATHS[route.file] ?? url.split('?')[0];

  const app = await openScreen(route.login, url);
  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
  await waitUntilLoaded();

  expect(getFailedQueryKeys()).toEqual([]);
  expect(screen.queryByText('That didn’t load')).toBeNull();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
  expect(logWarning).not.toHaveBeenCalled();
});
