import { encodePath } from './client';

/** The queries that a hiring write, or a `hiring:changed` event, can make stale. */
export const HIRING_QUERY_NAMES = [
  'applicants',
  'application',
  'applications',
  'comparison',
  'invitationOptions',
  'invitations',
  'members',
  'opening',
  'pageOpenings',
  'shortlist',
  'shortlistEntries',
  'shortlists',
];

export const createApplicationService = (client) => ({
  create: (openingId, input) => client.post(encodePath`/openings/${openingId}/applications`, input),
  getPreview: (openingId, query) =>
    client.get(encodePath`/openings/${openingId}/application-preview`, query),
  listForOpening: (openingId, query) =>
    client.list(encodePath`/openings/${openingId}/applications`, query),
  list: (query) => client.list('/applications', query),
  get: (id) => client.get(encodePath`/applications/${id}`),
  setStatus: (id, input) => client.patch(encodePath`/applications/${id}`, input),
  setStatuses: (openingId, input) =>
    client.patch(encodePath`/openings/${openingId}/applications`, input),
  sendReply: (id, input) => client.post(encodePath`/applications/${id}/replies`, input),
  sendInvitation: (openingId, profileId) =>
    client.post(encodePath`/openings/${openingId}/invitations`, { profileId }),
  listInvitationOptions: (pageId, query) =>
    client.list(encodePath`/pages/${pageId}/invitation-options`, query),
  listInvitations: (query) => client.list('/invitations', query),
  dismissInvitation: (id) => client.delete(encodePath`/invitations/${id}`),
});
