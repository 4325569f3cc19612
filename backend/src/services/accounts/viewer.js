import { Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';

/**
 * A viewer is an account together with the actor that it acts as: the subject of every service.
 * `actorId` and `actorKind` are null while it has none. A suspended account is no viewer.
 */
export const findViewer = (ctx, accountId, actorId = null) =>
  ctx.db.one(sql`
    SELECT accounts.id AS account_id, email, email_verified, kyc_status, language, moderator,
      acting.actor_id, acting.kind AS actor_kind, coalesce(pages.verified, false) AS is_verified_page
    FROM accounts
    LEFT JOIN actor_accounts AS acting
      ON acting.account_id = accounts.id AND acting.actor_id = coalesce(${actorId}, active_profile_id)
    LEFT JOIN pages ON pages.id = acting.actor_id
    WHERE accounts.id = ${accountId} AND NOT suspended`);

/** The viewer who has no account, and so sees only what anyone may see. */
export const GUEST = { accountId: null, actorId: null, actorKind: null, isVerifiedPage: false };

export function requireConfirmedEmail(viewer) {
  if (!viewer.emailVerified) throw new Refusal('email_unconfirmed');
}

export function requireActor({ actorId }) {
  if (!actorId) throw new Refusal('profile_needed');
  return actorId;
}
