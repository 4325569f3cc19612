import { later, MINUTE } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { insertOutboxJobs, scheduleOutboxFlush } from '../../jobs/outbox.js';
import { findViewer } from '../accounts/viewer.js';
import { sendMail } from '../mail.js';
import { allowsMail } from '../notifications/settings.js';
import { countUnreadMessages } from './inbox.js';
import { isVisibleTo } from './participants.js';

const UNREAD_MAIL_DELAY = 15 * MINUTE;

const OVERDUE_MAIL_PAYLOADS = sql`
  SELECT json_build_object('accountId', account_id, 'conversationId', min(conversation_id::text))
  FROM overdue AS participants JOIN actor_accounts AS own USING (actor_id)
  WHERE ${isVisibleTo(sql`own.account_id`)}
  GROUP BY account_id`;

/** Queues one e-mail per account. A conversation causes no other until it has been read. */
export async function planUnreadMail(ctx) {
  await ctx.db.run(sql`
    WITH overdue AS (
      UPDATE participants SET unmailed_since = NULL
      -- PostgreSQL assumes that a third of the rows are due, for which a join scans the table.
      WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM participants
        WHERE unmailed_since <= ${later(ctx.now(), -UNREAD_MAIL_DELAY)} FOR NO KEY UPDATE SKIP LOCKED
      ))
      RETURNING conversation_id, actor_id, peer_id
    )
    ${insertOutboxJobs('mailUnreadMessages', OVERDUE_MAIL_PAYLOADS)}`);
  scheduleOutboxFlush(ctx);
}

/** Names nobody and quotes nothing, because the mailbox may be read at work. */
export async function mailUnreadMessages(ctx, { accountId, conversationId }) {
  const viewer = await findViewer(ctx, accountId);
  if (!viewer?.emailVerified || !(await allowsMail(ctx, viewer, 'messages'))) return;
  const unreadCounts = await countUnreadMessages(ctx, viewer);
  if (Object.keys(unreadCounts).length === 0) return;

  const { appUrl } = ctx.config;
  await sendMail(ctx, viewer, (t) => ({
    subject: t('notification.subject'),
    paragraphs: [
      t('unreadMessages.lead'),
      `${appUrl}/conversations/${conversationId}`,
      t('unreadMessages.settings'),
      `${appUrl}/notification-settings`,
    ],
  }));
}
