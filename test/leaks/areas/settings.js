import { PASSWORD } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';

export async function createFixtures({ world, viewers, markers }) {
  const email = `${markers.createText('account.pendingEmail', ['owner'])}@example.test`;
  await dataOf(viewers.owner.post('/account/email/change', { email, password: PASSWORD }));
  const [session] = await dataOf(viewers.owner.get('/account/sessions'));
  markers.addValue('session.id', session.id, ['owner']);
  // The reporter wrote them.
  markers.allowViewers('report.details', ['unlockingPage'], /\/account\/export/);
  return { session, emailChangeCode: await world.getCode(email, 'change_email') };
}

export const ROUTES = {
  'GET /operator': {},
  'GET /account/export': { getItems: (data) => Object.values(data).flat() },
  'DELETE /account': [
    { request: () => ({ body: { password: PASSWORD } }) },
    { request: () => ({ body: { password: 'incorrect' } }), allowed: [] },
  ],
  'POST /account/password': {
    request: () => ({ body: { password: PASSWORD, newPassword: 'another long password' } }),
  },
  'POST /account/email/change': {
    request: ({ viewers }) => ({ body: { email: viewers.owner.email, password: PASSWORD } }),
  },
  'POST /account/email/change/confirm': {
    request: ({ emailChangeCode }) => ({ body: { code: emailChangeCode } }),
    allowed: ['owner'],
  },
  'GET /account/sessions': {},
  'DELETE /account/sessions': {},
  'DELETE /account/sessions/{id}': {
    request: ({ session }) => ({ params: session }),
    allowed: ['owner'],
  },
};
