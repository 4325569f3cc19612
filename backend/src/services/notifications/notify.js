import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { sql } from '../../db/sql.js';

const MAILED_KINDS = Object.keys(NOTIFICATIONS).filter((kind) => NOTIFICATIONS[kind].mailed);

/**
 * Stores one notice or a list of them, each `{ kind, subjectId?, sourceId?, details? }` with an
 * `actorId` (a page's go to every member) or an `accountId`. Name the other party by `sourceId`
 * alone: `details` are shown as stored, whatever that party's privacy becomes.
 */
export async function notify(ctx, notices) {
  await ctx.db.run(sql`
    WITH added AS (
      INSERT INTO notifications (account_id, actor_id, source_id, kind, subject_id, details, created_at)
      SELECT coalesce("accountId", account_id), "actorId", "sourceId", notice.kind, "subjectId",
        coalesce(details, '{}'), ${ctx.now()}
      FROM json_to_recordset(${JSON.stringify([notices].flat())}) AS notice (
        "accountId" uuid, "actorId" uuid, "sourceId" uuid, "subjectId" uuid, kind text, details jsonb
      )
      LEFT JOIN actor_accounts ON actor_id = "actorId" AND "accountId" IS NULL
      RETURNING id, kind
    )
    SELECT graphile_worker.add_job('mailNotification', json_build_object('id', id))
    FROM added WHERE kind = ANY(${MAILED_KINDS})`);
}
