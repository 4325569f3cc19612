import { NOTIFICATIONS, notificationText } from '@levelpitch/domain/notifications.js';
import { sql } from '../../db/sql.js';
import { findViewer } from '../accounts/viewer.js';
import { sendMail } from '../mail.js';
import { getNotificationUrl } from './links.js';
import { presentNotifications, SHOWN_NOTIFICATIONS } from './reading.js';
import { allowsMail } from './settings.js';

// Each of these replaces the earlier ones about its subject.
const STATUS_KINDS = [
  'application_viewed',
  'application_shortlisted',
  'application_offered',
  'application_rejected',
  'contact_requested',
  'contact_intercepted',
  'page_verified',
  'page_rejected',
  'page_unverified',
];

const HAS_NEWER_STATUS = sql`
  kind = ANY(${STATUS_KINDS}) AND EXISTS (
    SELECT FROM notifications AS newer
    WHERE newer.subject_id = notifications.subject_id AND newer.actor_id = notifications.actor_id
      AND newer.kind = ANY(${STATUS_KINDS}) AND newer.created_at > notifications.created_at
  )`;

/** After an SMTP outage this can run days late, and after the job of a later decision. */
export async function mailNotification(ctx, { id }) {
  const row = await ctx.db.one(
    sql`${SHOWN_NOTIFICATIONS} AND id = ${id} AND NOT (${HAS_NEWER_STATUS})`,
  );
  const viewer = row && (await findViewer(ctx, row.accountId, row.actorId));
  if (!viewer?.emailVerified) return;
  const { topic } = NOTIFICATIONS[row.kind];
  if (topic && !(await allowsMail(ctx, viewer, topic))) return;

  // An e-mail outlives a revoked unlock, so it names people only as anyone may see them.
  const [notification] = await presentNotifications(ctx, { ...viewer, isVerifiedPage: false }, [
    row,
  ]);
  await sendMail(ctx, viewer, (t) => ({
    // A subject shows on a locked phone, perhaps at work, so it names nobody.
    subject: t('notification.subject'),
    paragraphs: [
      notificationText(t, notification),
      notification.details.note,
      getNotificationUrl(ctx, row.accountId, notification),
    ],
  }));
}
