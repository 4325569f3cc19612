import {
  codeSignInInput,
  passwordResetInput,
  signInInput,
  signUpInput,
} from '@levelpitch/domain/inputs/account.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { getAccount } from './account.js';
import { askForCode, redeemCode } from './codes.js';
import { createRateLimiter } from './rates.js';
import { endAllSessions, startSession } from './sessions.js';
import { changeStanding } from './standing.js';
import { findAccountByEmail, lockAccount } from './store.js';

/** Starts a session, unless `passwordHash` has changed since the credentials were verified. */
async function completeSignIn(ctx, { id, passwordHash }, userAgent) {
  const token = await transaction(ctx, async (ctx) => {
    const account = await lockAccount(ctx, id);
    if (account?.passwordHash !== passwordHash) throw new Refusal('wrong_credentials');
    return startSession(ctx, account, userAgent);
  });
  return { token, account: await getAccount(ctx, id) };
}

/** Sets `passwordHash`, confirms the e-mail, and replaces all sessions with a new one. */
async function resetCredentials(ctx, id, passwordHash, userAgent) {
  await transaction(ctx, async (ctx) => {
    await changeStanding(ctx, id, { emailVerified: true, passwordHash });
    await endAllSessions(ctx, id);
  });
  return completeSignIn(ctx, { id, passwordHash }, userAgent);
}

export async function signUp(ctx, input, networkAddress, userAgent) {
  const { email, password, language } = accept(signUpInput, input);
  await createRateLimiter(ctx, 'signUps', networkAddress).consumeQuota();
  const passwordHash = await ctx.passwords.hash(password);

  const { accountId, token } = await transaction(ctx, async (ctx) => {
    const row = { email, passwordHash, language, termsAcceptedAt: ctx.now(), createdAt: ctx.now() };
    const account = await ctx.db.one(
      sql`${insert('accounts', row)} ON CONFLICT (email) DO NOTHING RETURNING *`,
    );
    if (!account) throw new Refusal('email_taken', { fields: { email: { code: 'taken' } } });
    await askForCode(ctx, 'confirm', { email });
    return { accountId: account.id, token: await startSession(ctx, account, userAgent) };
  });
  return { token, account: await getAccount(ctx, accountId) };
}

export async function signIn(ctx, input, networkAddress, userAgent) {
  const { email, password } = accept(signInInput, input);
  const failures = createRateLimiter(ctx, 'failedSignIns', email, networkAddress);
  await failures.requireQuota();

  const account = await findAccountByEmail(ctx, email);
  if (!(await ctx.passwords.matches(password, account?.passwordHash))) {
    await failures.consumeQuota();
    throw new Refusal('wrong_credentials');
  }
  // Guesses that are sent all at once pass the first check together.
  await failures.requireQuota();
  return completeSignIn(ctx, account, userAgent);
}

async function holderOfCode(ctx, purpose, { email, code }) {
  const account = await findAccountByEmail(ctx, email);
  await redeemCode(ctx, purpose, account?.id ?? null, code);
  return account;
}

export async function signInWithCode(ctx, input, userAgent) {
  const account = await holderOfCode(ctx, 'sign_in', accept(codeSignInInput, input));
  // Anyone can sign up with another's address, and must not stay in once its owner arrives.
  return account.emailVerified
    ? completeSignIn(ctx, account, userAgent)
    : resetCredentials(ctx, account.id, null, userAgent);
}

export async function resetPassword(ctx, input, userAgent) {
  const { password, ...proof } = accept(passwordResetInput, input);
  const account = await holderOfCode(ctx, 'reset', proof);
  return resetCredentials(ctx, account.id, await ctx.passwords.hash(password), userAgent);
}
