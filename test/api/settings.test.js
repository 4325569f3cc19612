import { once } from 'node:events';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { RATES } from '@levelpitch/domain/limits.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { connectSocket } from '../support/sockets.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';

const OPERATOR = { name: 'Touchline Ltd', contact: 'privacy@touchline.test' };
const NEW_PASSWORD = 'a different long password';
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

const world = useWorld({ OPERATOR_NAME: OPERATOR.name, OPERATOR_CONTACT: OPERATOR.contact });
let user;

beforeEach(async () => {
  user = await world.person();
});

const signIn = (credentials, client = world.guest) =>
  client.post('/auth/login', { email: user.email, password: PASSWORD, ...credentials });

async function signInOnDevice(userAgent = FIREFOX) {
  const { token } = await dataOf(signIn({}, world.guest.withHeaders({ 'User-Agent': userAgent })));
  return { ...world.guest.withHeaders({ Authorization: `Bearer ${token}` }), token };
}

const isSignedIn = async (client) => (await client.get('/account')).status === 200;

test('the operator’s name and contact are public', async () => {
  expect((await world.guest.get('/operator')).data).toEqual(OPERATOR);
});

describe('changing the password', () => {
  const changePassword = (password = PASSWORD) =>
    user.post('/account/password', { password, newPassword: NEW_PASSWORD });

  test('replaces the old one', async () => {
    await dataOf(changePassword());
    expect((await signIn()).status).toBe(401);
    expect((await signIn({ password: NEW_PASSWORD })).status).toBe(200);
  });

  test('signs out only the other devices', async () => {
    const otherDevice = await signInOnDevice();
    await dataOf(changePassword());
    expect([await isSignedIn(user), await isSignedIn(otherDevice)]).toEqual([true, false]);
  });

  test('sends an e-mail with the operator’s contact', async () => {
    await dataOf(changePassword());
    expect(await world.findMails(user.email, OPERATOR.contact)).toHaveLength(1);
  });

  test('requires the current password', async () => {
    expect(await changePassword('incorrect')).toMatchObject({
      status: 403,
      error: { fields: { password: { code: 'wrong_password' } } },
    });
  });

  test('is refused after too many wrong passwords', async () => {
    for (let count = 0; count < RATES.wrongPasswords.limit; count++)
      await changePassword('incorrect');
    expect((await changePassword()).error.code).toBe('too_many_passwords');
  });
});

describe('changing the e-mail', () => {
  let newEmail;

  beforeEach(async () => {
    newEmail = `new.${user.email.replace('@example', '@other')}`;
    await world.jobsDone();
  });

  const requestChange = (email, password = PASSWORD) =>
    user.post('/account/email/change', { email, password });
  const confirmChange = (code) => user.post('/account/email/change/confirm', { code });

  async function changeEmail() {
    await dataOf(requestChange(` ${newEmail.toUpperCase()} `));
    await dataOf(confirmChange(await world.getCode(newEmail, 'change_email')));
  }

  test('moves the sign-in to the new address', async () => {
    await changeEmail();
    expect((await signIn()).status).toBe(401);
    expect((await signIn({ email: newEmail })).status).toBe(200);
  });

  test('requires the password', async () => {
    expect((await requestChange(newEmail, 'incorrect')).error.code).toBe('wrong_password');
  });

  test('has no effect before the code is entered', async () => {
    await dataOf(requestChange(newEmail));
    expect((await user.get('/account')).data.email).toBe(user.email);
  });

  test('notifies the previous address and then erases it', async () => {
    await changeEmail();
    expect(await world.findMails(user.email, 'another e-mail address')).toHaveLength(1);
    expect(await tablesHolding(world, user.email)).toEqual([]);
  });

  test('invalidates a reset code that was sent to the previous address', async () => {
    await dataOf(world.guest.post('/auth/password/code', { email: user.email }));
    const code = await world.getCode(user.email, 'reset');
    await changeEmail();
    const reset = { email: newEmail, code, password: NEW_PASSWORD };
    expect((await world.guest.post('/auth/password/reset', reset)).status).toBe(400);
  });

  test('does not reveal that an address has an account', async () => {
    const other = await world.account();
    const mailCount = (await world.mailsTo(other.email)).length;
    expect((await requestChange(other.email)).status).toBe(200);
    expect(await world.mailsTo(other.email)).toHaveLength(mailCount);
  });
});

describe('devices', () => {
  test.each([
    [FIREFOX, 'Firefox', 'Windows'],
    ['Levelpitch (iPhone)', null, 'iOS'],
    ['Levelpitch (Android)', null, 'Android'],
    ['Call us now/1.0 (support)', null, null],
  ])('%s is listed as %s on %s', async (userAgent, browser, operatingSystem) => {
    await signInOnDevice(userAgent);
    expect((await user.get('/account/sessions')).data).toMatchObject([
      { browser, operatingSystem, current: false },
      { current: true },
    ]);
  });

  test('signing one out ends its token and its socket', async () => {
    const otherDevice = await signInOnDevice();
    const disconnection = once(await connectSocket(world.origin, otherDevice), 'disconnect');
    const [{ id }] = await dataOf(user.get('/account/sessions'));

    await dataOf(user.delete(`/account/sessions/${id}`));
    await disconnection;
    expect(await isSignedIn(otherDevice)).toBe(false);
  });

  test('signing out all others keeps this one', async () => {
    await signInOnDevice();
    await dataOf(user.delete('/account/sessions'));
    expect((await user.get('/account/sessions')).data).toMatchObject([{ current: true }]);
  });
});
