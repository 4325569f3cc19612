import { sql } from '../../db/sql.js';
import { enqueue } from '../../jobs/queue.js';
import { findAccount } from '../accounts/store.js';
import { sendMail } from '../mail.js';

/** Queues `task` once for each moderator, so that one bad address repeats nobody's mail. */
export async function alertModerators(ctx, task, payload) {
  const moderators = await ctx.db.many(
    sql`SELECT id FROM accounts WHERE moderator AND NOT suspended`,
  );
  for (const { id } of moderators) await enqueue(ctx, task, { ...payload, accountId: id });
}

export async function mailPageRequest(ctx, { accountId, pageId }) {
  const account = await findAccount(ctx, accountId);
  const page = await ctx.db.one(sql`SELECT name FROM pages WHERE id = ${pageId}`);
  if (!account || !page) return;

  await sendMail(ctx, account, (t) => ({
    subject: t('pageRequest.subject'),
    paragraphs: [t('pageRequest.lead', page), `${ctx.config.publicUrl}/admin/page-requests`],
  }));
}

/** A suspended account cannot open its notifications, so it is told by e-mail alone. */
export async function mailStanding(ctx, { accountId, change, auditId }) {
  const account = await findAccount(ctx, accountId);
  if (!account?.emailVerified) return;

  const { note } = await ctx.db.one(sql`SELECT note FROM audit_log WHERE id = ${auditId}`);
  await sendMail(ctx, account, (t) => ({
    subject: t('notification.subject'),
    paragraphs: [t(`standing.${change}`), note],
  }));
}
