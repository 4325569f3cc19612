import { notificationPath, notificationText } from '@levelpitch/domain/notifications.js';
import { sql } from '../../db/sql.js';
import { findViewer } from '../accounts/viewer.js';
import { sendMail } from '../mail.js';
import { presentNotifications, SHOWN_NOTIFICATIONS } from './reading.js';

export async function mailNotification(ctx, { id }) {
  const row = await ctx.db.one(sql`${SHOWN_NOTIFICATIONS} AND id = ${id}`);
  const viewer = row && (await findViewer(ctx, row.accountId, row.actorId));
  if (!viewer?.emailVerified) return;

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
      ctx.config.appUrl + notificationPath(notification),
    ],
  }));
}
