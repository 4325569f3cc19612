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
  for (const email of account?.previousEmails ?? []) {
    await sendSecurityMail(ctx, { ...account, email }, 'email');
    const previousEmails = sql`array_remove(previous_emails, ${email})`;
    await ctx.db.run(update('accounts', accountId, { previousEmails }));
  }
}
