import { deleteAccount } from '../services/accountData/deletion.js';
import { exportAccount } from '../services/accountData/export.js';
import { listSessions } from '../services/accounts/devices.js';
import { confirmEmailChange, requestEmailChange } from '../services/accounts/emailChange.js';
import { changePassword } from '../services/accounts/password.js';
import { endOtherSessions, endOwnSession } from '../services/accounts/sessions.js';
import { ok, paged } from './answers.js';

export const addOperatorRoute = (router, ctx) =>
  router.get(
    '/operator',
    ok(() => ctx.config.operator),
  );

export const addSettingsRoutes = (router, ctx) =>
  router
    .delete(
      '/account',
      ok(({ viewer, body }) => deleteAccount(ctx, viewer, body)),
    )
    .get(
      '/account/export',
      ok(({ viewer }) => exportAccount(ctx, viewer)),
    )
    .post(
      '/account/password',
      ok(({ viewer, body }) => changePassword(ctx, viewer, body)),
    )
    .post(
      '/account/email/change',
      ok(({ viewer, body }) => requestEmailChange(ctx, viewer, body)),
    )
    .post(
      '/account/email/change/confirm',
      ok(({ viewer, body }) => confirmEmailChange(ctx, viewer, body)),
    )
    .get(
      '/account/sessions',
      paged(({ viewer, query }) => listSessions(ctx, viewer, query)),
    )
    .delete(
      '/account/sessions',
      ok(({ viewer }) => endOtherSessions(ctx, viewer)),
    )
    .delete(
      '/account/sessions/:id',
      ok(({ viewer, params }) => endOwnSession(ctx, viewer, params.id)),
    );
