import { ipKeyGenerator } from 'express-rate-limit';
import { askForCode } from '../services/accounts/codes.js';
import { resetPassword, signIn, signInWithCode, signUp } from '../services/accounts/signIn.js';
import { created, ok } from './answers.js';

// ipKeyGenerator maps an IPv6 address to its subnet, because one client owns a whole subnet.
export const addAuthRoutes = (router, ctx) =>
  router
    .post(
      '/auth/signup',
      created(({ body, ip, userAgent }) => signUp(ctx, body, ipKeyGenerator(ip), userAgent)),
    )
    .post(
      '/auth/login',
      ok(({ body, ip, userAgent }) => signIn(ctx, body, ipKeyGenerator(ip), userAgent)),
    )
    .post(
      '/auth/code',
      ok(({ body }) => askForCode(ctx, 'sign_in', body)),
    )
    .post(
      '/auth/code/login',
      ok(({ body, userAgent }) => signInWithCode(ctx, body, userAgent)),
    )
    .post(
      '/auth/password/code',
      ok(({ body }) => askForCode(ctx, 'reset', body)),
    )
    .post(
      '/auth/password/reset',
      ok(({ body, userAgent }) => resetPassword(ctx, body, userAgent)),
    );
