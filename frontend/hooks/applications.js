import { memoize } from '@levelpitch/domain/memoize.js';
import { UNDECIDED_STATUSES } from '@levelpitch/domain/statuses.js';
import { useState } from 'react';
import { HIRING_QUERY_NAMES } from '../services/applications';
import { createClientId } from '../services/clientId';
import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

export const useHiringMutation = (mutate) => useApiMutation(mutate, HIRING_QUERY_NAMES);

export const useApplications = (query) =>
  useApiList(['applications', query], (api, page) => api.applications.list({ ...query, ...page }));
export const useUndecidedApplications = (limit) =>
  useApplications({ status: UNDECIDED_STATUSES, limit });

export const useApplicants = (openingId, query) =>
  useApiList(['applicants', openingId, query], (api, page) =>
    api.applications.listForOpening(openingId, { ...query, ...page }),
  );
export const useApplication = (id) =>
  useApiQuery(['application', id], (api) => api.applications.get(id));
export const useApplicationPreview = (openingId, query) =>
  useApiQuery(['applicationPreview', openingId, query], (api) =>
    api.applications.getPreview(openingId, query),
  );

export const useApply = (openingId) =>
  useHiringMutation((api, input) => api.applications.create(openingId, input));
export const useSetApplicationStatus = (id) =>
  useHiringMutation((api, input) => api.applications.setStatus(id, input));
export const useSetApplicantStatuses = (openingId) =>
  useHiringMutation((api, input) => api.applications.setStatuses(openingId, input));

/** Each text has one `clientId`, so that a retry is not sent twice and a correction is not dropped. */
export function useSendReply(id) {
  const [getClientId] = useState(() => memoize(createClientId));
  return useHiringMutation((api, { body }) =>
    api.applications.sendReply(id, { body, clientId: getClientId(body) }),
  );
}

export const useInvitations = () =>
  useApiList(['invitations'], (api, page) => api.applications.listInvitations(page));
export const useInvitationOptions = (pageId, profileId) =>
  useApiList(['invitationOptions', pageId, profileId], (api, page) =>
    api.applications.listInvitationOptions(pageId, { profileId, ...page }),
  );
export const useSendInvitation = (openingId, profileId) =>
  useHiringMutation((api) => api.applications.sendInvitation(openingId, profileId));
export const useDismissInvitation = (id) =>
  useHiringMutation((api) => api.applications.dismissInvitation(id));
