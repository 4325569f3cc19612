import { storeAccount } from '../store/session';
import { useAccountService } from './account';
import { useHiringMutation } from './applications';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useMembers = (pageId) =>
  useApiQuery(['members', pageId], (api) => api.members.list(pageId));
export const useInviteMember = (pageId) =>
  useHiringMutation((api, input) => api.members.sendInvitation(pageId, input));
export const useRevokeInvitation = (pageId, id) =>
  useHiringMutation((api) => api.members.revokeInvitation(pageId, id));
export const useSetMemberRole = (pageId, id) =>
  useApiMutation((api, input) => api.members.setRole(pageId, id, input));
export const useRemoveMember = (pageId, id) =>
  useApiMutation((api) => api.members.remove(pageId, id));

export const useMemberInvitations = () =>
  useApiQuery(['memberInvitations'], (api) => api.members.listInvitations());
export const useDeclineInvitation = (id) =>
  useApiMutation((api) => api.members.declineInvitation(id), ['memberInvitations']);

/** Also reloads the account, so that the app can act as the page straight away. */
export function useAcceptInvitation(id) {
  const api = useApi();
  const accountService = useAccountService();
  return async () => {
    await api.members.acceptInvitation(id);
    storeAccount(await accountService.get());
  };
}
