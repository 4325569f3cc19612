import { MINUTE } from '@levelpitch/domain/time.js';
import { useRef } from 'react';
import { useHiringMutation } from './applications';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';
import { useCreateMutation } from './useCreateMutation';

// Every person card reads this query, so a newly mounted card must not refetch it.
export const useShortlists = (pageId) =>
  useApiQuery(['shortlists', pageId], (api) => api.shortlists.list(pageId), { staleTime: MINUTE });

// Its own key, so that it is refetched on focus: its names and photos depend on unlocks.
export const useShortlistCards = (pageId) =>
  useApiQuery(['shortlists', pageId, 'cards'], (api) => api.shortlists.list(pageId));

export const useShortlist = (id) => useApiQuery(['shortlist', id], (api) => api.shortlists.get(id));
export const useShortlistEntries = (id) =>
  useApiList(['shortlistEntries', id], (api, page) => api.shortlists.listEntries(id, page));
export const useComparison = (id, profileIds) =>
  useApiQuery(['comparison', id, profileIds], (api) =>
    api.shortlists.compareEntries(id, profileIds),
  );

/** Adds `firstProfileId`, if given, to the new shortlist. */
export function useCreateShortlist(pageId, firstProfileId) {
  const create = useCreateMutation(
    (api, input, key) => api.shortlists.create(pageId, input, key),
    [],
  );
  // Lets a retry after a failed `addEntry` reuse the shortlist.
  const createdIdRef = useRef(null);
  return useHiringMutation(async (api, input) => {
    if (createdIdRef.current) await api.shortlists.rename(createdIdRef.current, input);
    else createdIdRef.current = (await create(input)).id;
    if (firstProfileId) await api.shortlists.addEntry(createdIdRef.current, firstProfileId);
  });
}
export const useRenameShortlist = (id) =>
  useHiringMutation((api, input) => api.shortlists.rename(id, input));
export const useDeleteShortlist = (id) =>
  useApiMutation((api) => api.shortlists.delete(id), ['shortlists']);

export const useAddEntry = (id, profileId) =>
  useHiringMutation((api) => api.shortlists.addEntry(id, profileId));
export const useRemoveEntry = (id, profileId) =>
  useHiringMutation((api) => api.shortlists.removeEntry(id, profileId));
export const useSetEntryNote = (id, profileId) =>
  useHiringMutation((api, input) => api.shortlists.setNote(id, profileId, input));
