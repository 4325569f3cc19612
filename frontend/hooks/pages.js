import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';
import { useCreateMutation } from './useCreateMutation';

export const usePage = (id) => useApiQuery(['page', id], (api) => api.pages.get(id));
export const useCreatePage = () =>
  useCreateMutation((api, input, key) => api.pages.create(input, key));
export const useUpdatePage = (id) =>
  useApiMutation((api, changes) => api.pages.update(id, changes));

export const usePageSearch = (query) =>
  useApiList(['pages', query], (api, page) => api.pages.find({ ...query, ...page }), {
    keepPrevious: true,
  });

export const usePageVerification = (id) =>
  useApiQuery(['pageVerification', id], (api) => api.pages.getVerification(id));
export const useRequestVerification = (id) =>
  useApiMutation((api, input) => api.pages.requestVerification(id, input));

export const useConfirmations = (id) =>
  useApiList(['confirmations', id], (api, page) => api.pages.listConfirmations(id, page));
export const useAnswerConfirmation = (id, requestId) =>
  useApiMutation((api, status) => api.pages.answerConfirmation(id, requestId, status));
