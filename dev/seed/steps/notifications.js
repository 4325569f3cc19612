import {
  listNotifications,
  markNotificationsRead,
} from '@levelpitch/backend/src/services/notifications/reading.js';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';

const LAST_LOOK = 5;

/** The test logins last looked at their bell a few days ago. */
export async function readOldNotifications({ at, logins }) {
  const ctx = at(LAST_LOOK);
  for (const { viewer } of Object.values(logins)) {
    const { data } = await listNotifications(ctx, viewer, { limit: PAGE_SIZE.max });
    for (const { id } of data.filter(({ createdAt }) => createdAt < ctx.now()))
      await markNotificationsRead(ctx, viewer, id);
  }
}
