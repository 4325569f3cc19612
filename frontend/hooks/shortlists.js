import { MINUTE } from '@levelpitch/domain/time.js';
import { useHiringMutation } from './applications';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';

// Every person card reads this query, so a newly mounted card must not refetch it.
export const useShortlists = (pageId) =>
  useApiQuery(['shortlists', pageId], (api) => api.shortlists.list(pageId), { staleTime: MINUTE });

export const useShortlist = (id) => useApiQuery(['shortlist', id], (api) => api.shortlists.get(id));
export const useShortlistEntries = (id) =>
  useApiList(['shortlistEntries', id], (api, page) => api.shortlists.listEntries(id, page));
export const useComparison = (id, profileIds) =>
  useApiQuery(['comparison', id, profileIds], (api) =>
    api.shortlists.compareEntries(id, profileIds),
  );

/** Adds `firstProfileId`, if given, to the new shortlist. */
export const useCreateShortlist = (pageId, firstProfileId) =>
  useHiringMutation(async (api, input) => {
    const { id } = await api.shortlists.create(pageId, input);
    if (firstProfileId) await api.shortlists.addEntry(id, firstProfileId);
  });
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
