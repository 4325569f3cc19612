import { listNewestFirst } from '../../db/paging.js';
import { empty, sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { partiesOf } from '../parties.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const RECIPIENT = {
  accountId: sql`notifications.account_id`,
  actorId: sql`notifications.actor_id`,
};

/** SQL: notifications whose other party their recipient may still know of. Add `AND …`. */
export const SHOWN_NOTIFICATIONS = sql`
  SELECT *, created_at AS sort_at FROM notifications
  WHERE ${notHiddenFrom(RECIPIENT, sql`source_id`)}
    AND NOT EXISTS (
      SELECT FROM profiles WHERE profiles.id = source_id
        -- A named view must not show the alias of a viewer who has since become anonymous.
        AND (NOT active OR (notifications.kind = 'profile_viewed' AND (anonymous OR NOT searchable)))
    )`;

export async function presentNotifications(ctx, viewer, rows) {
  const parties = await partiesOf(
    ctx,
    viewer,
    rows.flatMap(({ sourceId }) => sourceId ?? []),
  );
  return rows.map(({ id, kind, actorId, sourceId, subjectId, details, readAt, createdAt }) => ({
    id,
    kind,
    actorId,
    source: parties.get(sourceId) ?? null,
    subjectId,
    details,
    readAt,
    createdAt,
  }));
}

/** The notifications of all the account's profiles and pages, so that none is missed. */
export async function listNotifications(ctx, viewer, paging) {
  const own = sql`${SHOWN_NOTIFICATIONS} AND account_id = ${viewer.accountId}`;
  const [{ rows, meta }, { unread }] = await Promise.all([
    listNewestFirst(ctx, own, paging),
    ctx.db.one(sql`SELECT count(*) AS unread FROM (${own} AND read_at IS NULL) AS own`),
  ]);
  return { data: await presentNotifications(ctx, viewer, rows), meta: { ...meta, unread } };
}

/** Marks one notification read or, with no `id`, all of them. */
export async function markNotificationsRead(ctx, { accountId }, id) {
  await ctx.db.run(sql`
    UPDATE notifications SET read_at = ${ctx.now()}
    WHERE account_id = ${accountId} AND read_at IS NULL ${id ? sql`AND id = ${id}` : empty}`);
  emitToAccounts(ctx, [accountId], 'notification:read', {});
}
