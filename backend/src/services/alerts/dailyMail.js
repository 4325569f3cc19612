import { notificationText } from '@levelpitch/domain/notifications.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { digest, isDigestOf } from '../../digest.js';
import { addOutboxJobs, JOB_PRIORITY } from '../../jobs/outbox.js';
import { findViewer } from '../accounts/viewer.js';
import { sendMail } from '../mail.js';
import { getNotificationUrl } from '../notifications/links.js';
import { allowsMail } from '../notifications/settings.js';
import { STILL_THEIRS, UNSEEN_MATCHES } from './matches.js';

const NOT_YET_MAILED = sql`SELECT listing_id ${UNSEEN_MATCHES} AND state = 'told'`;
const DAILY_SEARCHES = sql`FROM saved_searches WHERE daily_email AND ${STILL_THEIRS}`;

const DAILY_MAIL_PAYLOADS = sql`
  SELECT json_build_object('accountId', account_id) ${DAILY_SEARCHES} AND EXISTS (${NOT_YET_MAILED})
    -- Lets the plan start from the searches with matches, instead of scanning all of them.
    AND id = ANY(ARRAY(SELECT DISTINCT search_id FROM search_matches WHERE state = 'told'))
  GROUP BY account_id`;

export const planDailyMail = (ctx) =>
  addOutboxJobs(ctx, 'mailMatches', DAILY_MAIL_PAYLOADS, JOB_PRIORITY.low);

/** One e-mail for all of an account's searches. It outlives a change of privacy, so it names nobody. */
export async function mailMatches(ctx, { accountId }) {
  const viewer = await findViewer(ctx, accountId);
  const dailySearches = await ctx.db.many(sql`
    SELECT id, name, actor_id, ARRAY(${NOT_YET_MAILED}) AS listing_ids
    ${DAILY_SEARCHES} AND account_id = ${accountId} ORDER BY since`);
  // With this condition in the SQL, the plan could start from the matches of all accounts.
  const searches = dailySearches.filter(({ listingIds }) => listingIds.length > 0);
  if (!viewer?.emailVerified || searches.length === 0) return;
  if (!(await allowsMail(ctx, viewer, 'alerts'))) return;

  const { appUrl, publicUrl } = ctx.config;
  const leaving = `/unsubscribe?token=${accountId}.${digest(ctx, 'unsubscribe', accountId)}`;
  const notices = searches.map(({ id, name, actorId, listingIds }) => ({
    kind: 'saved_search_matches',
    actorId,
    subjectId: id,
    details: { title: name, count: listingIds.length },
  }));
  await sendMail(ctx, viewer, (t) => ({
    subject: t('notification.subject'),
    paragraphs: [
      ...notices.map(
        (notice) => `${notificationText(t, notice)}\n${getNotificationUrl(ctx, accountId, notice)}`,
      ),
      `${t('unsubscribe')}\n${appUrl}${leaving}`,
    ],
    headers: {
      'List-Unsubscribe': `<${publicUrl}/api${leaving}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  }));

  for (const { id, listingIds } of searches) {
    await ctx.db.run(sql`
      UPDATE search_matches SET state = 'mailed'
      WHERE search_id = ${id} AND listing_id = ANY(${listingIds}) AND state = 'told'`);
  }
}

/** Stops the daily e-mail for all of an account's searches. The token is good for nothing else. */
export async function unsubscribe(ctx, token = '') {
  const [accountId, signature] = token.split('.');
  if (!isDigestOf(ctx, signature, 'unsubscribe', accountId)) throw invalidField('token', 'invalid');
  await ctx.db.run(
    sql`UPDATE saved_searches SET daily_email = false WHERE account_id = ${accountId}`,
  );
}
