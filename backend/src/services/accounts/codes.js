import { randomInt, randomUUID } from 'node:crypto';
import { emailInput } from '@levelpitch/domain/inputs/account.js';
import { CODE } from '@levelpitch/domain/limits.js';
import { accept, invalidField } from '@levelpitch/domain/refusals.js';
import { later, MINUTE } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { digest } from '../../digest.js';
import { enqueue } from '../../jobs/queue.js';
import { sendMail } from '../mail.js';
import { createRateLimiter } from './rates.js';
import { findAccount, findAccountByEmail } from './store.js';

/**
 * Replaces any job that still waits for `email`, as during an SMTP outage. That one would later
 * overwrite the code that the user has just received. With a null `accountId`, nothing is sent.
 */
export function enqueueCodeMail(ctx, { accountId, purpose, email }) {
  const jobKey = digest(ctx, 'code job', purpose, email);
  return enqueue(ctx, 'mailCode', { accountId, purpose, requestId: randomUUID() }, { jobKey });
}

/** Does the same work whether or not the address has an account, so the answer tells nothing. */
export async function askForCode(ctx, purpose, input) {
  const { email } = accept(emailInput, input);
  await createRateLimiter(ctx, 'codesSent', email).consumeQuota();
  const account = await findAccountByEmail(ctx, email);
  await enqueueCodeMail(ctx, { accountId: account?.id ?? null, purpose, email });
}

/** The code is generated in this job, so that the queue never stores one. */
export async function mailCode(ctx, { accountId, purpose, requestId }) {
  const account = await findAccount(ctx, accountId);
  const isEmailChange = purpose === 'change_email';
  const email = isEmailChange ? account?.pendingEmail : account?.email;
  if (!email) return;

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  await ctx.db.run(sql`
    INSERT INTO codes (account_id, purpose, digest, expires_at, new_email, request_id)
    VALUES (${accountId}, ${purpose}, ${digest(ctx, 'code', accountId, code)}, ${later(ctx.now(), CODE.lifetime)},
      ${isEmailChange ? email : null}, ${requestId})
    ON CONFLICT (account_id, purpose)
    DO UPDATE SET digest = excluded.digest, expires_at = excluded.expires_at,
      new_email = excluded.new_email, request_id = excluded.request_id,
      tries = CASE WHEN codes.request_id = excluded.request_id THEN codes.tries ELSE 0 END`);

  await sendMail(ctx, { ...account, email }, (t) => ({
    subject: t(`code.${purpose}.subject`, { code }),
    paragraphs: [
      t(`code.${purpose}.lead`),
      code,
      purpose === 'sign_in' && !account.emailVerified && t('code.clearsPassword'),
      t('code.advice', { minutes: CODE.lifetime / MINUTE }),
    ],
  }));
}

/** Call it outside a transaction, so that a failed attempt is counted despite the refusal. */
export async function redeemCode(ctx, purpose, accountId, code) {
  const ours = sql`account_id = ${accountId} AND purpose = ${purpose}`;
  const live = await ctx.db.one(sql`
    UPDATE codes SET tries = tries + 1
    WHERE ${ours} AND tries < ${CODE.tries} AND expires_at > ${ctx.now()} RETURNING tries`);
  const redeemed =
    live &&
    (await ctx.db.one(sql`
      DELETE FROM codes WHERE ${ours} AND digest = ${digest(ctx, 'code', accountId, code)} RETURNING new_email`));
  if (!redeemed) throw invalidField('code', 'wrong_code');
  return redeemed;
}
