import { queryClient } from '../services/cache';
import { useActor } from '../store/session';
import { useApiQuery } from './useApiQuery';
import { useApiMutation } from './useApiMutation';
import { useCreateMutation } from './useCreateMutation';

export const useProfile = (id) =>
  useApiQuery(['profile', id], (api) => api.profiles.get(id), { enabled: Boolean(id) });

/** Loads the active profile. `data` is undefined while a page is active. */
export function useOwnProfile() {
  const actor = useActor();
  return useProfile(actor.kind === 'profile' ? actor.id : null);
}

export const useCreateProfile = () =>
  useCreateMutation((api, input, key) => api.profiles.create(input, key));
export const useUpdateProfile = (id) =>
  useApiMutation(async (api, changes) => {
    const profile = await api.profiles.update(id, changes);
    // If the refetch fails, the screen must still show the privacy settings that were saved.
    queryClient.setQueriesData({ queryKey: ['profile', id] }, profile);
  });

export const useSaveEntry = (id, entryId) =>
  useCreateMutation((api, entry, key) =>
    entryId ? api.profiles.updateEntry(id, entryId, entry) : api.profiles.addEntry(id, entry, key),
  );

export const useRemoveEntry = (id, entryId) =>
  useApiMutation((api) => api.profiles.removeEntry(id, entryId));
export const useRequestConfirmation = (id, entryId) =>
  useApiMutation((api, page) => api.profiles.requestConfirmation(id, entryId, page.id));
