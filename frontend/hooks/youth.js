import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useAccount, useActor } from '../store/session';
import { useApiAs } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';
import { useCreateMutation } from './useCreateMutation';

export const useYouthProfile = (id) =>
  useApiQuery(['youthProfile', id], (api) => api.youth.get(id));
export const useOwnYouth = () => useApiList(['ownYouth'], (api, page) => api.youth.listOwn(page));

/** The profile that represents a new youth profile. A parent's job profile stays out of it if it can. */
export function useRepresentative(relation) {
  const activeActor = useActor();
  const guardian = [activeActor, ...useAccount().actors].find(isGuardianProfile);
  return (relation === 'guardian' && guardian) || activeActor;
}

export function useCreateYouth() {
  const guardianApi = useApiAs(useRepresentative('guardian').id);
  const createYouth = (activeApi, input, key) =>
    (input.relation === 'guardian' ? guardianApi : activeApi).youth.create(input, key);
  return useCreateMutation(createYouth, ['ownYouth']);
}

export const useUpdateYouth = (id) =>
  useApiMutation((api, changes) => api.youth.update(id, changes), ['ownYouth', 'youthProfile']);
export const useDeleteYouth = (id) =>
  useApiMutation((api) => api.youth.delete(id), ['ownYouth', 'receivedRequests']);

export const useReceivedRequests = () =>
  useApiList(['receivedRequests'], (api, page) => api.youth.listReceivedRequests(page));
export const useSentRequests = () =>
  useApiList(['sentRequests'], (api, page) => api.youth.listSentRequests(page));

/** The acting page's requests that the profile `acceptedBy` has accepted. */
export const useAcceptedRequests = (acceptedBy) =>
  useApiList(['sentRequests', acceptedBy], (api, page) =>
    api.youth.listSentRequests({ ...page, acceptedBy }),
  );

export const useRequestContact = (youthId) =>
  useApiMutation((api, input) => api.youth.requestContact(youthId, input));
export const useAnswerRequest = (id) =>
  useApiMutation((api, status) => api.youth.answerRequest(id, status));
