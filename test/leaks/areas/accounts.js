import { PASSWORD } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';

/** An account that is no viewer, with a valid code of each kind. */
export async function createFixtures({ world, viewers }) {
  const { email } = await world.person();
  await dataOf(world.guest.post('/auth/code', { email }));
  const signInCode = await world.getCode(email, 'sign_in');
  await dataOf(world.guest.post('/auth/password/code', { email }));
  const resetCode = await world.getCode(email, 'reset');
  return {
    credentials: { email, password: PASSWORD, signInCode, resetCode },
    confirmationCode: await world.getCode(viewers.unconfirmed.email, 'confirm'),
  };
}

export const ROUTES = {
  'GET /healthz': {},
  'POST /auth/signup': {
    request: () => ({ body: { email: 'new@example.test', password: PASSWORD, acceptTerms: true } }),
  },
  'POST /auth/login': [
    { request: ({ credentials: { email, password } }) => ({ body: { email, password } }) },
    {
      request: ({ viewers }) => ({ body: { email: viewers.owner.email, password: 'incorrect' } }),
      allowed: [],
    },
  ],
  'POST /auth/code': { request: ({ viewers }) => ({ body: { email: viewers.owner.email } }) },
  'POST /auth/code/login': [
    {
      request: ({ credentials }) => ({
        body: { email: credentials.email, code: credentials.signInCode },
      }),
    },
    {
      request: ({ viewers, credentials }) => ({
        body: { email: viewers.owner.email, code: credentials.signInCode },
      }),
      allowed: [],
    },
  ],
  'POST /auth/password/code': {
    request: ({ viewers }) => ({ body: { email: viewers.owner.email } }),
  },
  'POST /auth/password/reset': [
    {
      request: ({ credentials: { email, password, resetCode } }) => ({
        body: { email, password, code: resetCode },
      }),
    },
    {
      request: ({ viewers, credentials: { password, resetCode } }) => ({
        body: { email: viewers.owner.email, password, code: resetCode },
      }),
      allowed: [],
    },
  ],
  'POST /auth/logout': {},
  'GET /account': {},
  'PATCH /account': [
    { request: () => ({ body: { language: 'es' } }) },
    {
      request: ({ profiles }) => ({ body: { activeProfileId: profiles.anonymous.id } }),
      allowed: ['owner'],
    },
  ],
  'POST /account/email/confirm': {
    request: ({ confirmationCode }) => ({ body: { code: confirmationCode } }),
  },
  'POST /account/email/resend': {},
  'GET /account/kyc': {},
  'POST /account/kyc': {},
  'GET /kyc/callback': { request: () => ({ query: { state: 'unknown', code: 'unknown' } }) },
};
