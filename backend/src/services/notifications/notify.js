import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const RECIPIENT = { accountId: sql`inserted.account_id`, actorId: sql`inserted.actor_id` };

/**
 * Stores one notification or a list, and emits `notification:new` after commit. Each is
 * `{ kind, subjectId?, sourceId?, details? }` with an `actorId` (a page's go to every member) or an
 * `accountId`. Name the other party by `sourceId` alone: `details` are shown as stored, whatever
 * that party's privacy becomes. An account's notification settings can drop it or its e-mail.
 */
export async function sendNotifications(ctx, notifications) {
  const rows = [notifications].flat().map((notification) => {
    const { topic, mailed } = NOTIFICATIONS[notification.kind];
    return { ...notification, topic, mailed };
  });
  const batches = await ctx.db.many(sql`
    WITH addressed AS (
      SELECT gen_random_uuid() AS id, accounts.id AS account_id, input.*,
        coalesce(notification_settings ->> topic, 'all') AS mode
      FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
        "accountId" uuid, "actorId" uuid, "sourceId" uuid, "subjectId" uuid, kind text, details jsonb,
        topic text, mailed boolean
      )
      LEFT JOIN actor_accounts ON actor_id = "actorId" AND "accountId" IS NULL
      -- PostgreSQL assumes 100 input rows, for which a plain join can scan every account.
      CROSS JOIN LATERAL (
        SELECT id, notification_settings FROM accounts
        WHERE id = coalesce("accountId", account_id) FOR KEY SHARE
      ) AS accounts
    ), inserted AS (
      INSERT INTO notifications (id, account_id, actor_id, source_id, kind, subject_id, details, created_at)
      SELECT id, account_id, "actorId", "sourceId", kind, "subjectId", coalesce(details, '{}'), ${ctx.now()}
      FROM addressed WHERE mode <> 'off'
      RETURNING account_id, actor_id, source_id, kind
    ), mail_batch AS (
      SELECT array_agg(json_populate_record(
        NULL::graphile_worker.job_spec,
        json_build_object('identifier', 'mailNotification', 'payload', json_build_object('id', id))
      )) AS job_specs
      FROM addressed WHERE mailed AND mode = 'all' HAVING count(*) > 0
    ), mail_jobs AS (
      SELECT graphile_worker.add_jobs(job_specs) FROM mail_batch
    )
    SELECT kind, array_agg(DISTINCT account_id) AS account_ids,
      (SELECT count(*) FROM mail_jobs) AS mail_job_count
    FROM inserted WHERE ${notHiddenFrom(RECIPIENT, sql`source_id`)} GROUP BY kind`);

  // One event per kind, however many accounts it reaches. Clients fetch the content.
  for (const { kind, accountIds } of batches) {
    emitToAccounts(ctx, accountIds, 'notification:new', { kind });
  }
}
