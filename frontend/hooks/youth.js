import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';
import { useCreateMutation } from './useCreateMutation';

export const useYouthProfile = (id) =>
  useApiQuery(['youthProfile', id], (api) => api.youth.get(id));
export const useOwnYouth = () => useApiList(['ownYouth'], (api, page) => api.youth.listOwn(page));

export const useCreateYouth = () =>
  useCreateMutation((api, input, key) => api.youth.create(input, key), ['ownYouth']);
export const useUpdateYouth = (id) =>
  useApiMutation((api, changes) => api.youth.update(id, changes), ['ownYouth', 'youthProfile']);
export const useDeleteYouth = (id) =>
  useApiMutation((api) => api.youth.delete(id), ['ownYouth', 'receivedRequests']);

export const useReceivedRequests = () =>
  useApiList(['receivedRequests'], (api, page) => api.youth.listReceivedRequests(page));
export const useSentRequests = () =>
  useApiList(['sentRequests'], (api, page) => api.youth.listSentRequests(page));

/** The active page's requests that the profile `acceptedBy` has accepted. */
export const useAcceptedRequests = (acceptedBy) =>
  useApiList(['sentRequests', acceptedBy], (api, page) =>
    api.youth.listSentRequests({ ...page, acceptedBy }),
  );

export const useRequestContact = (youthId) =>
  useApiMutation((api, input) => api.youth.requestContact(youthId, input));
export const useAnswerRequest = (id) =>
  useApiMutation((api, status) => api.youth.answerRequest(id, status));
