import { getAccount, updateAccount } from '../services/accounts/account.js';
import { confirmEmail, resendConfirmation } from '../services/accounts/email.js';
import { endSession } from '../services/accounts/sessions.js';
import { ok } from './answers.js';

export const addAccountRoutes = (router, ctx) =>
  router
    .post(
      '/auth/logout',
      ok(({ viewer }) => endSession(ctx, viewer)),
    )
    .get(
      '/account',
      ok(({ viewer }) => getAccount(ctx, viewer.accountId)),
    )
    .patch(
      '/account',
      ok(({ viewer, body }) => updateAccount(ctx, viewer, body)),
    )
    .post(
      '/account/email/confirm',
      ok(({ viewer, body }) => confirmEmail(ctx, viewer, body)),
    )
    .post(
      '/account/email/resend',
      ok(({ viewer }) => resendConfirmation(ctx, viewer)),
    );
