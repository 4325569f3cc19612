import supertest from 'supertest';
import { dataOf } from './client.js';

const ADULT = { name: 'Nuria Valcarce', birthdate: '1988-03-09', result: 'pass' };

/** Fills in the stand-in provider's page as a browser would. Gives the callback's URL, unopened. */
export async function answerProvider(url, form) {
  const { origin } = new URL(url);
  const browser = supertest.agent(origin);
  const pathOf = (address) => address.replace(origin, '');

  const asked = await browser.get(pathOf(url));
  const answered = await browser
    .post(pathOf(asked.headers.location))
    .type('form')
    .send({ ...ADULT, ...form });
  const resumed = await browser.get(pathOf(answered.headers.location));
  return new URL(resumed.headers.location);
}

/** Takes a whole check over HTTP and gives the `kycStatus`. `form` is `{ name, birthdate, result }`. */
export async function takeIdentityCheck(client, form) {
  const { url } = await dataOf(client.post('/account/kyc'));
  const { search } = await answerProvider(url, form);
  await client.get(`/kyc/callback${search}`);
  return (await dataOf(client.get('/account/kyc'))).kycStatus;
}
