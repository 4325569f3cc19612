import {
  acceptMemberInvitation,
  declineMemberInvitation,
  inviteMember,
  listMemberInvitations,
  revokeMemberInvitation,
} from '../services/members/invitations.js';
import { listMembers, removeMember, setMemberRole } from '../services/members/members.js';
import { created, ok } from './answers.js';

export const addMemberRoutes = (router, ctx) =>
  router
    .get(
      '/pages/:id/members',
      ok(({ viewer, params }) => listMembers(ctx, viewer, params.id)),
    )
    .patch(
      '/pages/:id/members/:memberId',
      ok(({ viewer, params, body }) => setMemberRole(ctx, viewer, params, body)),
    )
    .delete(
      '/pages/:id/members/:memberId',
      ok(({ viewer, params }) => removeMember(ctx, viewer, params)),
    )
    .post(
      '/pages/:id/member-invitations',
      created(({ viewer, params, body }) => inviteMember(ctx, viewer, params.id, body)),
    )
    .delete(
      '/pages/:id/member-invitations/:invitationId',
      ok(({ viewer, params }) => revokeMemberInvitation(ctx, viewer, params)),
    )
    .get(
      '/member-invitations',
      ok(({ viewer }) => listMemberInvitations(ctx, viewer)),
    )
    .post(
      '/member-invitations/:id/acceptance',
      ok(({ viewer, params }) => acceptMemberInvitation(ctx, viewer, params.id)),
    )
    .delete(
      '/member-invitations/:id',
      ok(({ viewer, params }) => declineMemberInvitation(ctx, viewer, params.id)),
    );
