import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsInput,
} from '@levelpitch/domain/notificationSettings.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';

const applyDefaults = (row) => ({ ...DEFAULT_NOTIFICATION_SETTINGS, ...row.notificationSettings });

export const getNotificationSettings = async (ctx, { accountId }) =>
  applyDefaults(
    await ctx.db.one(sql`SELECT notification_settings FROM accounts WHERE id = ${accountId}`),
  );

export async function allowsMail(ctx, viewer, topic) {
  const modeByTopic = await getNotificationSettings(ctx, viewer);
  return modeByTopic[topic] === 'all';
}

export async function updateNotificationSettings(ctx, { accountId }, input) {
  const changes = accept(notificationSettingsInput, input);
  return applyDefaults(
    await ctx.db.one(sql`
      UPDATE accounts SET notification_settings = notification_settings || ${changes}::jsonb
      WHERE id = ${accountId} RETURNING notification_settings`),
  );
}
