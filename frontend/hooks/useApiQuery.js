import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { waitForFetches } from '../services/cache';
import { useActorId, useSession } from '../store/session';
import { useApi } from './useApi';

/**
 * Scopes the cache key to the account and actor, and subscribes only while the screen is focused.
 */
function useQueryOptions(key, { keepPrevious, ...options } = {}) {
  const actorId = useActorId();
  const cacheScope = useSession(({ account }) => `${account?.id}/${actorId}`);
  return {
    queryKey: [...key, cacheScope],
    subscribed: useIsFocused(),
    placeholderData: (previous, query) =>
      keepPrevious && query?.queryKey.includes(cacheScope) ? previous : undefined,
    ...options,
  };
}

/** Caches the result of `fetchData(api)` under `key`. */
export function useApiQuery(key, fetchData, options) {
  const api = useApi();
  const query = useQuery({ ...useQueryOptions(key, options), queryFn: () => fetchData(api) });
  return { data: query.data, error: query.error, refetch: query.refetch };
}

/** An item whose rank drops between two requests is in both pages. Items without an `id` all stay. */
function removeDuplicates(items) {
  const seenIds = new Set();
  return items.filter(({ id }) => {
    const isDuplicate = seenIds.has(id);
    if (id) seenIds.add(id);
    return !isDuplicate;
  });
}

const mergePages = ({ pages }) => ({
  items: removeDuplicates(pages.flatMap((page) => page.data)),
  meta: pages[0].meta,
});

/** Pages through `fetchData(api, { cursor })`. `data` holds all items loaded so far. */
export function useApiList(key, fetchData, options) {
  const api = useApi();
  const queryOptions = useQueryOptions(key, options);
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchData(api, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.meta.nextCursor,
    select: mergePages,
  });
  const { items, meta } = query.data ?? {};

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Cancelling a refetch, as `fetchNextPage` does by default, would leave the loaded pages stale.
    await waitForFetches({ queryKey: queryOptions.queryKey, exact: true });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: items,
    meta,
    error: query.error,
    refetch: query.refetch,
    isPlaceholderData: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    loadMore,
  };
}
