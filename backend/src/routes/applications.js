import { APPLICANT_SORTS } from '@levelpitch/domain/hiring.js';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { listOpeningApplicants, listPageApplicants } from '../services/applications/applicants.js';
import { previewApplication, submitApplication } from '../services/applications/applying.js';
import {
  dismissInvitation,
  inviteToApply,
  listInvitationOptions,
  listReceivedInvitations,
} from '../services/applications/invitations.js';
import { listSentApplications } from '../services/applications/reading.js';
import { replyToApplicant } from '../services/applications/replies.js';
import {
  openApplication,
  setApplicantStatuses,
  setApplicationStatus,
} from '../services/applications/status.js';
import { created, listQuery, ok, optionalQuery, paged } from './answers.js';

const LIST_QUERY = [
  listQuery('status', APPLICATION_STATUSES),
  optionalQuery('sort').isIn(APPLICANT_SORTS),
];

export const addApplicationRoutes = (router, ctx) =>
  router
    .post(
      '/openings/:id/applications',
      created(({ viewer, params, body }) => submitApplication(ctx, viewer, params.id, body)),
    )
    .get(
      '/openings/:id/applications',
      paged(
        ({ viewer, params, query }) => listOpeningApplicants(ctx, viewer, params.id, query),
        LIST_QUERY,
      ),
    )
    .patch(
      '/openings/:id/applications',
      ok(({ viewer, params, body }) => setApplicantStatuses(ctx, viewer, params.id, body)),
    )
    .get(
      '/openings/:id/application-preview',
      ok(
        ({ viewer, params, query }) => previewApplication(ctx, viewer, params.id, query),
        [optionalQuery('profileId'), optionalQuery('shareDetails').isBoolean().toBoolean()],
      ),
    )
    .get(
      '/applications',
      paged(({ viewer, query }) => {
        const list = viewer.actorKind === 'page' ? listPageApplicants : listSentApplications;
        return list(ctx, viewer, query);
      }, LIST_QUERY),
    )
    .get(
      '/applications/:id',
      ok(({ viewer, params }) => openApplication(ctx, viewer, params.id)),
    )
    .patch(
      '/applications/:id',
      ok(({ viewer, params, body }) => setApplicationStatus(ctx, viewer, params.id, body)),
    )
    .post(
      '/applications/:id/replies',
      created(({ viewer, params, body }) => replyToApplicant(ctx, viewer, params.id, body)),
    )
    .post(
      '/openings/:id/invitations',
      created(({ viewer, params, body }) => inviteToApply(ctx, viewer, params.id, body)),
    )
    .get(
      '/pages/:id/invitation-options',
      paged(
        ({ viewer, params, query }) => listInvitationOptions(ctx, viewer, params.id, query),
        [optionalQuery('profileId')],
      ),
    )
    .get(
      '/invitations',
      paged(({ viewer, query }) => listReceivedInvitations(ctx, viewer, query)),
    )
    .delete(
      '/invitations/:id',
      ok(({ viewer, params }) => dismissInvitation(ctx, viewer, params.id)),
    );
