import { describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { DAY, HOUR, MINUTE } from '@levelpitch/domain/time.js';
import { PASSWORD } from '../support/cast.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

const signUp = (body) =>
  world.guest.post('/auth/signup', { password: PASSWORD, acceptTerms: true, ...body });
const signIn = (email, password = PASSWORD) => world.guest.post('/auth/login', { email, password });
const holding = (token) => world.guest.withHeaders({ Authorization: `Bearer ${token}` });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

describe('signing up', () => {
  test('trims the address, ignores its case and mails a code in the chosen language', async () => {
    const { status, data } = await signUp({ email: '  Iria@Example.TEST ', language: 'es' });
    expect(status).toBe(201);
    expect(data.account).toMatchObject({
      email: 'iria@example.test',
      emailVerified: false,
      actors: [],
    });

    const [mail] = await world.mailsTo('iria@example.test');
    expect(mail.subject).toMatch(/^\d{6} es tu código/);
    expect(mail.text).toContain(mail.subject.slice(0, 6));
    expect((await signIn('IRIA@example.test ')).status).toBe(200);
  });

  test('names every field at fault', async () => {
    const { status, error } = await signUp({
      email: 'a@b.test, c@d.test',
      password: 'short',
      acceptTerms: false,
    });
    expect(status).toBe(400);
    expect(error.fields).toEqual({
      email: { code: 'bad_email' },
      password: { code: 'too_short', limit: 8 },
      acceptTerms: { code: 'terms_not_accepted' },
    });
  });

  test('counts a password in bytes, and never lets a longer one pass for it', async () => {
    const email = 'bytes@example.test';
    const tooLong = await signUp({ email, password: 'ñ'.repeat(37) });
    expect(tooLong.error.fields.password).toEqual({ code: 'password_too_long', limit: 72 });

    await signUp({ email, password: 'ñ'.repeat(36) });
    expect((await signIn(email, 'ñ'.repeat(37))).status).toBe(401);
    expect((await signIn(email, 'n\u0303'.repeat(36))).status).toBe(200);
  });

  test('makes one account of requests that race', async () => {
    const answers = await times(4, () => signUp({ email: 'twice@example.test' }));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect(await world.mailsTo('twice@example.test')).toHaveLength(1);
  });
});

describe('signing in', () => {
  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await world.account();
    const wrong = await signIn(email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, error: { code: 'wrong_credentials' } });
    expect((await signIn('nobody@example.test')).error).toEqual(wrong.error);
  });

  test('stops after ten failures, for fifteen minutes', async () => {
    const { email } = await world.account();
    const failures = await times(10, () => signIn(email, 'guess'));
    expect(new Set(failures.map(({ status }) => status))).toEqual(new Set([401]));
    expect((await signIn(email)).error).toMatchObject({
      code: 'too_many_sign_ins',
      limit: 10,
      retryInMinutes: 15,
    });

    world.clock.advance(15 * MINUTE);
    expect((await signIn(email)).status).toBe(200);
  });

  test('by code works once, and keeps the password', async () => {
    const { email } = await world.account();
    await world.guest.post('/auth/code', { email });
    const code = await world.getCode(email, 'sign_in');

    const answers = await times(3, () => world.guest.post('/auth/code/login', { email, code }));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    expect((await signIn(email)).status).toBe(200);
  });

  test('by code shuts out whoever signed up with the address and never confirmed it', async () => {
    const squatter = await world.account({ confirmed: false });
    const { email } = squatter;
    await world.guest.post('/auth/code', { email });
    const { data } = await world.guest.post('/auth/code/login', {
      email,
      code: await world.getCode(email, 'sign_in'),
    });

    expect(data.account.emailVerified).toBe(true);
    expect((await squatter.get('/account')).status).toBe(401);
    expect((await signIn(email)).status).toBe(401);
  });
});

describe('codes', () => {
  const confirm = (account, code) => account.post('/account/email/confirm', { code });

  test('are accepted with spaces and stored hashed', async () => {
    const account = await world.account({ confirmed: false });
    const code = await world.getCode(account.email, 'confirm');
    const stored = await world.ctx.db.one(
      sql`SELECT digest FROM codes WHERE account_id = ${account.accountId}`,
    );
    expect(stored.digest).not.toContain(code);

    const { data } = await confirm(account, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(data.emailVerified).toBe(true);
  });

  test('are accepted in the digits of an Arabic keypad', async () => {
    const account = await world.account({ confirmed: false });
    const code = await world.getCode(account.email, 'confirm');
    const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    expect((await confirm(account, arabicCode)).data.emailVerified).toBe(true);
  });

  test('end after five tries, and a new one can be sent', async () => {
    const account = await world.account({ confirmed: false });
    const code = await world.getCode(account.email, 'confirm');
    await times(5, () => confirm(account, otherThan(code)));
    expect((await confirm(account, code)).error.fields).toEqual({ code: { code: 'wrong_code' } });

    await account.post('/account/email/resend');
    expect((await confirm(account, await world.getCode(account.email, 'confirm'))).status).toBe(
      200,
    );
  });

  test('end after ten minutes', async () => {
    const account = await world.account({ confirmed: false });
    const code = await world.getCode(account.email, 'confirm');
    world.clock.advance(10 * MINUTE);
    expect((await confirm(account, code)).status).toBe(400);
  });

  test('serve only their own purpose', async () => {
    const { email } = await world.account({ confirmed: false });
    const code = await world.getCode(email, 'confirm');
    expect((await world.guest.post('/auth/code/login', { email, code })).status).toBe(400);
  });

  test('are limited to five an hour, for an address with no account too', async () => {
    const ask = () => world.guest.post('/auth/password/code', { email: 'nobody@example.test' });
    expect((await times(5, ask)).map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect((await ask()).error.code).toBe('too_many_codes');
    expect(await world.mailsTo('nobody@example.test')).toEqual([]);

    world.clock.advance(HOUR);
    expect((await ask()).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends on sign-out, and leaves the other devices signed in', async () => {
    const phone = await world.account();
    const laptop = holding((await signIn(phone.email)).data.token);
    await phone.post('/auth/logout');
    expect((await phone.get('/account')).error.code).toBe('signed_out');
    expect((await laptop.get('/account')).status).toBe(200);
  });

  test('ends everywhere on a password reset', async () => {
    const old = await world.account();
    const { email } = old;
    await world.guest.post('/auth/password/code', { email });
    const reset = { email, code: await world.getCode(email, 'reset'), password: 'a new password' };
    const { data } = await world.guest.post('/auth/password/reset', reset);

    expect((await old.get('/account')).status).toBe(401);
    expect((await holding(data.token).get('/account')).status).toBe(200);
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, reset.password)).status).toBe(200);
  });

  test('ends after ninety days, and cannot be made from an altered token', async () => {
    const account = await world.account();
    expect((await holding(account.token.replace(/[^.]+$/, '')).get('/account')).status).toBe(401);
    world.clock.advance(90 * DAY);
    expect((await account.get('/account')).status).toBe(401);
  });
});

describe('the active profile', () => {
  test('is the first one, until another is chosen, and outlasts the session', async () => {
    const owner = await world.person();
    const page = await owner.post('/pages', { type: 'scout', name: 'Ojeo Norte', country: 'ES' });
    expect((await owner.get('/account')).data.activeProfileId).toBe(owner.id);

    await owner.patch('/account', { activeProfileId: page.data.id });
    await owner.post('/auth/logout');
    const { account } = (await signIn(owner.email)).data;
    expect(account.activeProfileId).toBe(page.data.id);
    expect(account.actors.map(({ kind }) => kind)).toEqual(['profile', 'page']);
  });

  test("cannot be someone else's, by setting or by header", async () => {
    const [owner, other] = await times(2, () => world.person());
    expect((await owner.patch('/account', { activeProfileId: other.id })).status).toBe(403);
    expect((await owner.as(other.id).get('/account')).error.code).toBe('unknown_actor');
    expect((await owner.as('nonsense').get('/account')).error.code).toBe('unknown_actor');
  });
});
