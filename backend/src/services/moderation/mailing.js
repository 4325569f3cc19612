import { sql } from '../../db/sql.js';
import { addOutboxJobs } from '../../jobs/outbox.js';
import { findAccount } from '../accounts/store.js';
import { sendMail } from '../mail.js';

/** Queues `task` once for each moderator, so that one bad address repeats nobody's mail. */
export function alertModerators(ctx, task, payload) {
  const payloadQuery = sql`
    SELECT (${payload}::jsonb || jsonb_build_object('accountId', id))::json
    FROM accounts WHERE moderator AND NOT suspended`;
  return addOutboxJobs(ctx, task, payloadQuery);
}

/** Tells the moderator `accountId` that a request of `pageId` waits at `path` of the admin panel. */
export async function mailModerator(ctx, { accountId, pageId, template, path }) {
  const account = await findAccount(ctx, accountId);
  const page = await ctx.db.one(sql`SELECT name FROM pages WHERE id = ${pageId}`);
  if (!account?.moderator || account.suspended || !page) return;

  await sendMail(ctx, account, (t) => ({
    subject: t(`${template}.subject`),
    paragraphs: [t(`${template}.lead`, page), `${ctx.config.publicUrl}/admin${path}`],
  }));
}

export const mailPageRequest = (ctx, { accountId, pageId }) =>
  mailModerator(ctx, { accountId, pageId, template: 'pageRequest', path: '/page-requests' });

/** A suspended account cannot open its notifications, so it is told by e-mail alone. */
export async function mailStanding(ctx, { accountId, change, auditId }) {
  const account = await findAccount(ctx, accountId);
  if (!account?.emailVerified) return;
  const isCurrent = account.suspended === (change === 'suspended');
  if (!isCurrent) return;

  const { note } = await ctx.db.one(sql`SELECT note FROM audit_log WHERE id = ${auditId}`);
  await sendMail(ctx, account, (t) => ({
    subject: t('notification.subject'),
    paragraphs: [
      t(`standing.${change}`),
      note,
      change === 'suspended' && t('standing.appeal', ctx.config.operator),
    ],
  }));
}
