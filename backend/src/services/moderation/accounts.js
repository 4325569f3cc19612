import { accountSearchInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';

const MAX_CODE_POINT = '\u{10FFFF}';

/**
 * SQL: the e-mails of the other accounts with the same checked identity as `accountId`. The e-mail
 * is a subquery, so that `EXISTS (…)` does not read `accounts`.
 */
export const selectEmailsWithSameIdentity = (accountId) => sql`
  SELECT (SELECT email FROM accounts WHERE accounts.id = other.account_id) AS email
  FROM identity_results AS own JOIN identity_results AS other USING (subject_digest)
  WHERE own.account_id = ${accountId} AND other.account_id <> own.account_id
  ORDER BY email`;

// With a page report too the mark stays, because its disappearance would identify the account.
const SUSPENDED_OVER_PROFILES_ONLY = sql`
  (
    SELECT coalesce(every(kind = 'profile'), false) FROM report_suspensions
    JOIN reports ON reports.id = report_id
    JOIN actors ON actors.id = author_id
    WHERE account_id = accounts.id
  )`;

/**
 * Accounts by id, as the desk shows them. Nothing here leads to a profile: a suspension over one
 * shows only for the `typedAddress`, since in a list it would point out whose the profile is.
 */
export async function getAccountCards(ctx, ids, typedAddress = '') {
  const cards = await ctx.db.many(sql`
    SELECT id, email, email_verified, kyc_status, checked_name, moderator,
      suspended AND (email = ${typedAddress} OR NOT ${SUSPENDED_OVER_PROFILES_ONLY}) AS suspended,
      ARRAY(${selectEmailsWithSameIdentity(sql`accounts.id`)}) AS same_identity_as
    FROM accounts WHERE id = ANY(${ids})`);
  return new Map(cards.map((card) => [card.id, card]));
}

/** By the start of an address only: who has an account at all is not there to be browsed. */
export async function searchAccounts(ctx, query) {
  const { q } = accept(accountSearchInput, query);
  // A range, because a generic plan cannot use the index for `starts_with`.
  const matches = sql`
    SELECT id, created_at AS sort_at FROM accounts
    WHERE email ~>=~ ${q} AND email ~<~ ${q + MAX_CODE_POINT}`;
  const { rows, meta } = await listNewestFirst(ctx, matches, query);
  const ids = rows.map(({ id }) => id);
  const cards = await getAccountCards(ctx, ids, q);
  return { data: ids.map((id) => cards.get(id)), meta };
}
