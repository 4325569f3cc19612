import { reportError } from '../errors.js';
import { finishCheck, startCheck } from '../services/identity/checks.js';
import { ok } from './answers.js';

export const addIdentityRoutes = (router, ctx) =>
  router
    .post(
      '/account/kyc',
      ok(({ viewer }) => startCheck(ctx, viewer)),
    )
    .get(
      '/account/kyc',
      ok(({ viewer }) => ({ kycStatus: viewer.kycStatus })),
    );

/** A browser arrives here with no session, and is led back to the app whatever happens. */
export const addIdentityCallbackRoute = (router, ctx) =>
  router.get('/kyc/callback', async (req, res) => {
    const { searchParams } = new URL(req.originalUrl, ctx.config.publicUrl);
    await finishCheck(ctx, searchParams).catch((error) => reportError(ctx.log, error, req.id));
    res.redirect(`${ctx.config.appUrl}/verification`);
  });
