import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

export const useOpening = (id) => useApiQuery(['opening', id], (api) => api.openings.get(id));

export const usePageOpenings = (pageId, query) =>
  useApiList(
    ['pageOpenings', pageId, query],
    (api, page) => api.openings.listForPage(pageId, { ...query, ...page }),
    { keepPrevious: true },
  );

export const useCreateOpening = (pageId) =>
  useApiMutation((api, input) => api.openings.create(pageId, input));
export const useUpdateOpening = (id) =>
  useApiMutation((api, changes) => api.openings.update(id, changes));
export const useDeleteDraft = (id) => useApiMutation((api) => api.openings.deleteDraft(id));

export const useSavedOpenings = () =>
  useApiList(['savedOpenings'], (api, page) => api.openings.listSaved(page));
export const useSetSaved = (id) => useApiMutation((api, saved) => api.openings.setSaved(id, saved));
