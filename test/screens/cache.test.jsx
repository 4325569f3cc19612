import { afterEach, expect, test } from '@jest/globals';
import { DAY } from '@levelpitch/domain/time.js';
import { clearCache, persistOptions, queryClient } from '@levelpitch/frontend/services/cache';
import { ApiError } from '@levelpitch/frontend/services/client';
import { dehydrate } from '@tanstack/react-query';

const QUERY_KEY = ['profile'];
const PROFILE = { name: 'Iria Couto' };

afterEach(clearCache);

const failRefetch = (code, status) =>
  queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(new ApiError({ code }, status)),
  });

test('data that the server has denied stays gone after an outage', async () => {
  queryClient.setQueryData(QUERY_KEY, PROFILE);

  await failRefetch('not_found', 404);
  await failRefetch('unavailable', 503);

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test.each([
  ['an outage', 'unavailable', 503],
  ["a proxy's 404", 'unavailable', 404],
  ['a rate limit', 'too_many_requests', 429],
])('data is kept after %s', async (_name, code, status) => {
  queryClient.setQueryData(QUERY_KEY, PROFILE);

  await failRefetch(code, status);

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(PROFILE);
});

test('data from over seven days ago is not restored from a cache that was stored since', async () => {
  queryClient.setQueryData(['expired'], PROFILE, { updatedAt: Date.now() - 8 * DAY });
  queryClient.setQueryData(['recent'], PROFILE, { updatedAt: Date.now() - 6 * DAY });
  await persistOptions.persister.persistClient({ clientState: dehydrate(queryClient) });

  const { clientState } = await persistOptions.persister.restoreClient();

  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([['recent']]);
});
