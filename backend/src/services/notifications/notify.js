import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { empty, sql } from '../../db/sql.js';
import { insertOutboxJobs, scheduleOutboxFlush } from '../../jobs/outbox.js';
import { emitToAccounts } from '../../realtime/events.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const RECIPIENT = { accountId: sql`inserted.account_id`, actorId: sql`inserted.actor_id` };

const MAIL_PAYLOADS = sql`
  SELECT json_build_object('id', id) FROM addressed WHERE mailed AND mode = 'all'`;

// PostgreSQL assumes 100 input rows, for which plain joins can scan every member and account.
const ACTOR_ACCOUNT_IDS = sql`
  UNION ALL SELECT account_id FROM profiles WHERE id = "actorId" AND "accountId" IS NULL
  -- The lock keeps a member's removal from missing this notification.
  UNION ALL SELECT * FROM (
    SELECT account_id FROM page_members WHERE page_id = "actorId" AND "accountId" IS NULL FOR KEY SHARE
  ) AS locked_members`;
const MAIL_JOBS = sql`, mail_jobs AS (${insertOutboxJobs('mailNotification', MAIL_PAYLOADS)})`;
const VISIBLE_SOURCE_FILTER = sql`WHERE ${notHiddenFrom(RECIPIENT, sql`source_id`)}`;

/** SQL: stores `rows` and their mail jobs, and selects the accounts to emit to for each kind. */
function insertNotifications(ctx, rows) {
  // PostgreSQL initializes every part of a statement, including one that no row reaches.
  const includeIf = (isNeeded, fragment) => (rows.some(isNeeded) ? fragment : empty);
  return sql`
    WITH addressed AS (
      SELECT gen_random_uuid() AS id, account_id, input.*,
        coalesce(notification_settings ->> topic, 'all') AS mode
      FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
        "accountId" uuid, "actorId" uuid, "sourceId" uuid, "subjectId" uuid, kind text, details jsonb,
        topic text, mailed boolean
      )
      CROSS JOIN LATERAL (
        SELECT "accountId" AS account_id ${includeIf((row) => !row.accountId, ACTOR_ACCOUNT_IDS)} OFFSET 0
      ) AS recipient
      CROSS JOIN LATERAL (
        SELECT notification_settings FROM accounts WHERE id = account_id FOR KEY SHARE
      ) AS account
    ), inserted AS (
      INSERT INTO notifications (id, account_id, actor_id, source_id, kind, subject_id, details, created_at)
      SELECT id, account_id, "actorId", "sourceId", kind, "subjectId", coalesce(details, '{}'), ${ctx.now()}
      FROM addressed WHERE mode <> 'off'
      RETURNING account_id, actor_id, source_id, kind
    ) ${includeIf((row) => row.mailed, MAIL_JOBS)}
    SELECT kind, json_agg(DISTINCT account_id) AS account_ids
    FROM inserted ${includeIf((row) => row.sourceId, VISIBLE_SOURCE_FILTER)} GROUP BY kind`;
}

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
