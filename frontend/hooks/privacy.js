import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

export const usePreview = (id, audience) =>
  useApiQuery(['preview', id, audience], (api) => api.privacy.getPreview(id, audience), {
    gcTime: 0,
  });

export const useUnlocks = (id) =>
  useApiList(['unlocks', id], (api, page) => api.privacy.listUnlocks(id, page));
export const useUnlock = (id) => useApiMutation((api) => api.privacy.unlock(id));
export const useRevoke = (id) => useApiMutation((api, page) => api.privacy.revoke(id, page.id));

export const useHiddenFrom = (id) =>
  useApiList(['hiddenFrom', id], (api, page) => api.privacy.listHiddenFrom(id, page));
export const useHide = (id) => useApiMutation((api, page) => api.privacy.hide(id, page.id));
export const useStopHiding = (id) =>
  useApiMutation((api, page) => api.privacy.stopHiding(id, page.id));

export const useBlocked = () =>
  useApiList(['blocked'], (api, page) => api.privacy.listBlocked(page));
export const useBlockedMessages = (id) =>
  useApiList(['blockedMessages', id], (api, page) => api.privacy.listBlockedMessages(id, page));
export const useBlock = () => useApiMutation((api, party) => api.privacy.block(party.id));
export const useUnblock = () => useApiMutation((api, party) => api.privacy.unblock(party.id));

export const useReport = () => useApiMutation((api, input) => api.privacy.report(input));
