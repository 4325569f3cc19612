import { updateCachedItem } from '../services/cache';
import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';
import { useCreateMutation } from './useCreateMutation';

export const useOpening = (id) => useApiQuery(['opening', id], (api) => api.openings.get(id));

export const usePageOpenings = (pageId, query) =>
  useApiList(
    ['pageOpenings', pageId, query],
    (api, page) => api.openings.listForPage(pageId, { ...query, ...page }),
    { keepPrevious: true },
  );

export const useCreateOpening = (pageId) =>
  useCreateMutation((api, input, key) => api.openings.create(pageId, input, key));
export const useUpdateOpening = (id) =>
  useApiMutation((api, changes) => api.openings.update(id, changes));
export const useDeleteDraft = (id) =>
  useApiMutation((api) => api.openings.deleteDraft(id), ['pageOpenings']);

export const useSavedOpenings = () =>
  useApiList(['savedOpenings'], (api, page) => api.openings.listSaved(page));

/** Updates the cached opening, because a refetch would request every loaded page of the board. */
export const useSetSaved = (id) =>
  useApiMutation(
    async (api, saved) => {
      await api.openings.setSaved(id, saved);
      updateCachedItem(['board', 'opening', 'pageOpenings'], id, { saved });
    },
    ['savedOpenings'],
  );
