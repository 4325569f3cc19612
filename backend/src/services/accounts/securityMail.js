import { awaitInOrder } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { sendMail } from '../mail.js';
import { findAccount } from './store.js';

const sendSecurityMail = (ctx, recipient, change) =>
  sendMail(ctx, recipient, (t) => ({
    subject: t('notification.subject'),
    paragraphs: [t(`security.${change}`), t('security.advice', ctx.config.operator)],
  }));

export async function mailPasswordChange(ctx, { accountId }) {
  const account = await findAccount(ctx, accountId);
  if (account?.emailVerified) await sendSecurityMail(ctx, account, 'password');
}

/** Notifies each previous address, then erases it. */
export async function mailEmailChange(ctx, { accountId }) {
  const account = await findAccount(ctx, accountId);
  if (!account) return;

  async function notifyAddress(email) {
    await sendSecurityMail(ctx, { ...account, email }, 'email');
    const previousEmails = sql`array_remove(previous_emails, ${email})`;
    await ctx.db.run(update('accounts', accountId, { previousEmails }));
  }
  // Concurrently, so that a closed mailbox does not hold up the others.
  await awaitInOrder(account.previousEmails.map(notifyAddress));
}
