import { REPORT_STATUSES } from '@levelpitch/domain/inputs/report.js';
import { Router } from 'express';
import { searchAccounts } from '../services/moderation/accounts.js';
import { listAudit } from '../services/moderation/audit.js';
import {
  IDENTITY_RESULTS,
  listIdentityResults,
  reviewIdentityResult,
} from '../services/moderation/identityResults.js';
import { requireModerator } from '../services/moderation/moderators.js';
import { getOverview } from '../services/moderation/overview.js';
import { decidePageRequest, withdrawVerification } from '../services/moderation/pageDecisions.js';
import { listPageRequests, searchPages } from '../services/moderation/pages.js';
import { decideReport, restoreAuthor } from '../services/moderation/reportDecisions.js';
import { fileReport, listReports } from '../services/moderation/reports.js';
import { restoreAccount, suspendAccount } from '../services/moderation/suspension.js';
import {
  listContactRequestQueue,
  reviewContactRequest,
  stopContactRequest,
} from '../services/youth/moderation.js';
import { created, ok, optionalQuery, paged } from './answers.js';

const SEARCH = [optionalQuery('q')];

const statusAmong = (statuses) => [optionalQuery('status').isIn(statuses)];

function moderatorsOnly(req, _res, next) {
  requireModerator(req.viewer);
  next();
}

function createAdminRouter(ctx) {
  const listing = (list, rules) => paged(({ query }) => list(ctx, query), rules);
  const deciding = (decide) =>
    ok(({ viewer, params, body }) => decide(ctx, viewer, params.id, body));

  return Router()
    .get(
      '/overview',
      ok(() => getOverview(ctx)),
    )
    .get('/page-requests', listing(listPageRequests))
    .get('/pages', listing(searchPages, SEARCH))
    .post('/pages/:id/decision', deciding(decidePageRequest))
    .post('/pages/:id/withdrawal', deciding(withdrawVerification))
    .get(
      '/identity-results',
      listing(listIdentityResults, statusAmong(Object.keys(IDENTITY_RESULTS))),
    )
    .post('/identity-results/:id/review', deciding(reviewIdentityResult))
    .get('/reports', listing(listReports, statusAmong(REPORT_STATUSES)))
    .post('/reports/:id/decision', deciding(decideReport))
    .post('/reports/:id/restoration', deciding(restoreAuthor))
    .get('/contact-requests', listing(listContactRequestQueue, statusAmong(REPORT_STATUSES)))
    .post('/contact-requests/:id/review', deciding(reviewContactRequest))
    .post('/contact-requests/:id/stop', deciding(stopContactRequest))
    .get('/accounts', listing(searchAccounts, SEARCH))
    .post('/accounts/:id/suspension', deciding(suspendAccount))
    .post('/accounts/:id/restoration', deciding(restoreAccount))
    .get('/audit', listing(listAudit));
}

export const addModerationRoutes = (router, ctx) =>
  router
    .post(
      '/reports',
      created(({ viewer, body }) => fileReport(ctx, viewer, body)),
    )
    .use('/admin', moderatorsOnly, createAdminRouter(ctx));
