import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld({ TRUST_PROXY: '1' });

const runTimes = (count, callback) =>
  Promise.all(Array.from({ length: count }, (_, index) => callback(index)));

const signUpFrom = (address) =>
  world.guest.withHeaders({ 'X-Forwarded-For': address }).post('/auth/signup', {
    email: `${randomUUID()}@example.test`,
    password: PASSWORD,
    acceptTerms: true,
  });

test('sign-ups are limited to 100 an hour for each IPv6 subnet', async () => {
  world.clock.freeze();
  await runTimes(100, (index) => dataOf(signUpFrom(`2001:db8::${index}`)));

  const { error } = await signUpFrom('2001:db8::ffff');

  expect(error).toMatchObject({ code: 'too_many_sign_ups', limit: 100, retryInMinutes: 60 });
  expect((await signUpFrom('2001:db8:1::1')).status).toBe(201);
});

test('a page of results has 20 rows by default', async () => {
  const club = await world.club();
  await runTimes(21, () => club.publish());

  expect(await dataOf(club.get('/board'))).toHaveLength(20);
  expect(await dataOf(club.get(`/pages/${club.id}/openings`))).toHaveLength(20);
});
