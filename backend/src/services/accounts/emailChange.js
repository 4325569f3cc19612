import { codeInput, emailChangeInput } from '@levelpitch/domain/inputs/account.js';
import { accept, invalidField, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { digest } from '../../digest.js';
import { enqueue } from '../../jobs/queue.js';
import { getAccount } from './account.js';
import { enqueueCodeMail, redeemCode } from './codes.js';
import { runWithPassword } from './password.js';
import { createRateLimiter } from './rates.js';
import { changeStanding } from './standing.js';
import { findAccountByEmail } from './store.js';

/** The response is the same if `email` has an account, but no code is sent then. */
export async function requestEmailChange(ctx, viewer, input) {
  const { email, password } = accept(emailChangeInput, input);
  if (email === viewer.email) throw invalidField('email', 'unchanged');

  await runWithPassword(ctx, viewer, password, async (ctx, { id }) => {
    await createRateLimiter(ctx, 'codesSent', id).consumeQuota();
    await createRateLimiter(ctx, 'codesSent', email).consumeQuota();
    const isTaken = await findAccountByEmail(ctx, email);
    await ctx.db.run(update('accounts', id, { pendingEmail: email }));
    const accountId = isTaken ? null : id;
    await enqueueCodeMail(ctx, { accountId, purpose: 'change_email', email: viewer.email });
  });
}

export async function confirmEmailChange(ctx, viewer, input) {
  const { accountId } = viewer;
  const { code } = accept(codeInput, input);
  const { newEmail } = await redeemCode(ctx, 'change_email', accountId, code);

  await transaction(ctx, async (ctx) => {
    if (await findAccountByEmail(ctx, newEmail)) throw new Refusal('email_taken');
    await changeStanding(ctx, accountId, {
      email: newEmail,
      emailVerified: true,
      pendingEmail: null,
      // An unconfirmed address may be a stranger's.
      previousEmails: sql`previous_emails || ${viewer.emailVerified ? [viewer.email] : []}::text[]`,
    });
    // Codes that were sent to the previous address must stop working.
    await ctx.db.run(sql`DELETE FROM codes WHERE account_id = ${accountId}`);
    const jobKey = digest(ctx, 'email change job', accountId);
    await enqueue(ctx, 'mailEmailChange', { accountId }, { jobKey });
  });
  return getAccount(ctx, accountId);
}
