import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { sql } from '../../db/sql.js';
import { insertOutboxJobs, scheduleOutboxFlush } from '../../jobs/outbox.js';
import { emitToAccounts } from '../../realtime/events.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const RECIPIENT = { accountId: sql`inserted.account_id`, actorId: sql`inserted.actor_id` };

const MAIL_PAYLOADS = sql`
  SELECT json_build_object('id', id) FROM addressed WHERE mailed AND mode = 'all'`;

/** SQL: stores `rows` and their mail jobs, and selects the accounts to emit to for each kind. */
const insertNotifications = (ctx, rows) => sql`
  WITH addressed AS (
    SELECT gen_random_uuid() AS id, accounts.id AS account_id, input.*,
      coalesce(notification_settings ->> topic, 'all') AS mode
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
      "accountId" uuid, "actorId" uuid, "sourceId" uuid, "subjectId" uuid, kind text, details jsonb,
      topic text, mailed boolean
    )
    -- PostgreSQL assumes 100 input rows, for which plain joins can scan every member and account.
    LEFT JOIN LATERAL (
      SELECT account_id FROM profiles WHERE id = "actorId" AND "accountId" IS NULL
      UNION ALL
      -- The lock keeps a member's removal from missing this notification.
      SELECT * FROM (
        SELECT account_id FROM page_members WHERE page_id = "actorId" AND "accountId" IS NULL FOR KEY SHARE
      ) AS locked_members
      OFFSET 0
    ) AS member ON true
    CROSS JOIN LATERAL (
      SELECT id, notification_settings FROM accounts
      WHERE id = coalesce("accountId", account_id) FOR KEY SHARE
    ) AS accounts
  ), inserted AS (
    INSERT INTO notifications (id, account_id, actor_id, source_id, kind, subject_id, details, created_at)
    SELECT id, account_id, "actorId", "sourceId", kind, "subjectId", coalesce(details, '{}'), ${ctx.now()}
    FROM addressed WHERE mode <> 'off'
    RETURNING account_id, actor_id, source_id, kind
  ), mail_jobs AS (${insertOutboxJobs('mailNotification', MAIL_PAYLOADS)})
  SELECT kind, json_agg(DISTINCT account_id) AS account_ids
  FROM inserted WHERE ${notHiddenFrom(RECIPIENT, sql`source_id`)} GROUP BY kind`;

/**
 * Stores one notification or a list, and emits `notification:new` after commit. Each is
 * `{ kind, subjectId?, sourceId?, details? }` with an `actorId` (a page's go to every member) or an
 * `accountId`. Name the other party by `sourceId` alone: `details` are shown as stored, whatever
 * that party's privacy becomes. An account's notification settings can drop it or its e-mail.
 */
export function sendNotifications(ctx, notifications) {
  const rows = [notifications].flat().map((notification) => {
    const { topic, mailed } = NOTIFICATIONS[notification.kind];
    return { ...notification, topic, mailed };
  });
  return ctx.db.run(insertNotifications(ctx, rows), (batches) => {
    // One event per kind, however many accounts it reaches. Clients fetch the content.
    for (const { kind, accountIds } of batches) {
      emitToAccounts(ctx, accountIds, 'notification:new', { kind });
    }
    if (rows.some(({ mailed }) => mailed)) scheduleOutboxFlush(ctx);
  });
}
