import { toSearchParams } from '../services/searchParams';
import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';
import { useCreateMutation } from './useCreateMutation';

export function useSearchResults(list, search, limit) {
  const query = {
    ...toSearchParams(list, search),
    preferTyped: search.q ? true : undefined,
    limit,
  };
  return useApiList([list, query], (api, page) => api.finding.find(list, { ...query, ...page }), {
    keepPrevious: true,
  });
}

export const useSavedSearches = (options) =>
  useApiList(['savedSearches'], (api, page) => api.finding.listSavedSearches(page), options);

/** Opening a saved search marks its new matches as seen. */
export const useOpenSavedSearch = (id) =>
  useApiQuery(['openedSearch', id], (api) => api.finding.updateSearch(id, { seen: true }), {
    gcTime: 0,
  });

export const useSaveSearch = () =>
  useCreateMutation((api, input, key) => api.finding.saveSearch(input, key));
export const useUpdateSearch = (id) =>
  useApiMutation((api, changes) => api.finding.updateSearch(id, changes));
export const useDeleteSearch = (id) => useApiMutation((api) => api.finding.deleteSearch(id));
export const useUnsubscribe = (token) => useApiMutation((api) => api.finding.unsubscribe(token));
