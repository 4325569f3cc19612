import { DAY } from '@levelpitch/domain/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { version } from '../package.json';
import { isClientError } from './client';

const CACHE_MAX_AGE = 7 * DAY;
// Android cannot read back a stored value of more than 2 MB.
const MAX_STORED_CHARACTERS = 900_000;

/** Data that was only hidden would show again after the next error of another kind. */
function clearDeniedData(error, query) {
  if (isClientError(error)) query.setState({ data: undefined });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: clearDeniedData }),
  defaultOptions: {
    // The HTTP client rejects immediately when offline, so requests must not be paused.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: CACHE_MAX_AGE,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Serializes the most recently updated queries that fit in `MAX_STORED_CHARACTERS`. */
function serializeCache({ clientState, ...metadata }) {
  let remainingLength = MAX_STORED_CHARACTERS;
  const reserveSpace = (query) => {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  };
  const queries = clientState.queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(reserveSpace);
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

/** `maxAge` applies only to the cache as a whole, whose age restarts each time it is stored. */
const hasRecentData = ({ state }) =>
  state.data !== undefined && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE;

function deserializeCache(text) {
  const cache = JSON.parse(text);
  cache.clientState.queries = cache.clientState.queries.filter(hasRecentData);
  return cache;
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'levelpitch.cache',
    serialize: serializeCache,
    deserialize: deserializeCache,
  }),
  maxAge: CACHE_MAX_AGE,
  buster: version,
  dehydrateOptions: { shouldDehydrateQuery: hasRecentData },
};

/** Query filters for the keys that start with one of `queryNames`. */
export const matchQueryNames = (queryNames) => ({
  predicate: ({ queryKey: [name] }) => queryNames.includes(name),
});

/** Resolves when the requests in flight for the queries that match `filters` have ended. */
export const waitForFetches = (filters) =>
  queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });

/**
 * Applies `changes` to the item `id` in the focused screen's queries and lists that are named in
 * `queryNames`. Other screens refetch when they gain focus.
 */
export function updateCachedItem(queryNames, id, changes) {
  const filters = { ...matchQueryNames(queryNames), type: 'active' };
  const queryKeys = queryClient.getQueriesData(filters).map(([queryKey]) => queryKey);

  const updateItem = (item) => (item?.id === id ? { ...item, ...changes } : item);
  const updatePage = (page) => ({ ...page, data: page.data.map(updateItem) });
  const updateData = (data) =>
    data?.pages ? { ...data, pages: data.pages.map(updatePage) } : updateItem(data);
  const updateQueries = () =>
    queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, updateData));

  updateQueries();
  // A request in flight, even for a list's next page, restores the data from before the change.
  waitForFetches(filters).then(updateQueries);
}

export function clearCache() {
  queryClient.clear();
  return persistOptions.persister.removeClient();
}
