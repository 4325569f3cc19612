import { encodePath } from './client';

export const createMemberService = (client) => ({
  list: (pageId) => client.get(encodePath`/pages/${pageId}/members`),
  setRole: (pageId, id, input) => client.patch(encodePath`/pages/${pageId}/members/${id}`, input),
  remove: (pageId, id) => client.delete(encodePath`/pages/${pageId}/members/${id}`),
  sendInvitation: (pageId, input) =>
    client.post(encodePath`/pages/${pageId}/member-invitations`, input),
  revokeInvitation: (pageId, id) =>
    client.delete(encodePath`/pages/${pageId}/member-invitations/${id}`),
  listInvitations: () => client.get('/member-invitations'),
  acceptInvitation: (id) => client.post(encodePath`/member-invitations/${id}/acceptance`),
  declineInvitation: (id) => client.delete(encodePath`/member-invitations/${id}`),
});
