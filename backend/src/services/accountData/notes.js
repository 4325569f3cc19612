import { REPORT_REASONS } from '@levelpitch/domain/inputs/report.js';
import { sql } from '../../db/sql.js';

const MIN_WORD_LENGTH = 3;

/**
 * Erases moderators' notes and report details that contain the account's e-mail or checked name.
 * In those about its own `pageIds`, one word of the name is enough. Aliases are not matched: an
 * account could choose one in order to erase notes, and notes about a profile cascade with it.
 */
export async function eraseNotes(ctx, { email, checkedName }, pageIds) {
  const identifiers = [email, checkedName].filter(Boolean);
  const nameWords = checkedName?.split(' ').filter((word) => word.length >= MIN_WORD_LENGTH) ?? [];

  const containsAny = (text, values) => sql`
    EXISTS (SELECT FROM unnest(${values}::text[]) AS value WHERE strpos(lower(${text}), lower(value)) > 0)`;
  const mentionsAccount = (text, actorId) => sql`
    ${text} IS NOT NULL
    AND (${containsAny(text, identifiers)} OR (${actorId} = ANY(${pageIds}) AND ${containsAny(text, nameWords)}))`;

  await ctx.db.run(sql`
    UPDATE audit_log SET note = NULL WHERE ${mentionsAccount(sql`note`, sql`actor_id`)}`);
  await ctx.db.run(sql`
    UPDATE notifications SET details = details - 'note'
    WHERE ${mentionsAccount(sql`details ->> 'note'`, sql`actor_id`)}`);
  await ctx.db.run(sql`
    UPDATE reports SET details = NULL WHERE ${mentionsAccount(sql`details`, sql`author_id`)}`);
  await ctx.db.run(sql`
    UPDATE reports SET reason = 'other' WHERE ${mentionsAccount(sql`reason`, sql`author_id`)}
      AND reason <> ALL(${REPORT_REASONS})`);
}

/**
 * Erases the free text of the account's reports and youth contact requests. The rows stay, because
 * moderators must still decide them, and their decisions must still hold.
 */
export async function eraseAuthoredTexts(ctx, accountId) {
  await ctx.db.run(sql`
    UPDATE reports SET details = NULL, reason = CASE WHEN reason = ANY(${REPORT_REASONS}) THEN reason ELSE 'other' END
    WHERE reporter_id = ${accountId}`);
  await ctx.db.run(
    sql`UPDATE contact_requests SET message = NULL WHERE author_account_id = ${accountId}`,
  );
}
