import { LISTS } from '@levelpitch/domain/finding/filters.js';
import { answerContactRequest } from '../services/youth/answering.js';
import { createYouth, deleteYouth, updateYouth } from '../services/youth/editing.js';
import { getYouth, listOwnYouth } from '../services/youth/reading.js';
import { requestContact } from '../services/youth/requesting.js';
import { listReceivedRequests, listSentRequests } from '../services/youth/requestLists.js';
import { searchYouth } from '../services/youth/search.js';
import { created, createdOnce, ok, optionalQuery, paged } from './answers.js';
import { createSearchRules } from './finding.js';

export const addYouthRoutes = (router, ctx) =>
  router
    .post(
      '/youth',
      createdOnce(ctx, getYouth, (ctx, { viewer, body }) => createYouth(ctx, viewer, body)),
    )
    .get(
      '/youth',
      paged(({ viewer, query }) => searchYouth(ctx, viewer, query), createSearchRules(LISTS.youth)),
    )
    .get(
      '/account/youth',
      paged(({ viewer, query }) => listOwnYouth(ctx, viewer, query)),
    )
    .get(
      '/youth/:id',
      ok(({ viewer, params }) => getYouth(ctx, viewer, params.id)),
    )
    .patch(
      '/youth/:id',
      ok(({ viewer, params, body }) => updateYouth(ctx, viewer, params.id, body)),
    )
    .delete(
      '/youth/:id',
      ok(({ viewer, params }) => deleteYouth(ctx, viewer, params.id)),
    )
    .post(
      '/youth/:id/contact-requests',
      created(({ viewer, params, body }) => requestContact(ctx, viewer, params.id, body)),
    )
    .get(
      '/contact-requests',
      paged(({ viewer, query }) => listReceivedRequests(ctx, viewer, query)),
    )
    .get(
      '/contact-requests/sent',
      paged(
        ({ viewer, query }) => listSentRequests(ctx, viewer, query),
        [optionalQuery('acceptedBy').isUUID()],
      ),
    )
    .patch(
      '/contact-requests/:id',
      ok(({ viewer, params, body }) => answerContactRequest(ctx, viewer, params.id, body)),
    );
