import { sql } from '../../db/sql.js';
import { notHiddenByDeletedPeer } from '../chat/deletedPeers.js';
import { SHOWN_NOTIFICATIONS } from '../notifications/reading.js';
import { pageShownTo } from '../pages/reading.js';
import { notHiddenFrom } from '../privacy/hidden.js';
import { isReachableBy } from '../profiles/reading.js';
import { selectReceivedRequests } from '../youth/requestLists.js';

/** SQL: the viewer of the `views` row `own`; null if it has become anonymous or unsearchable. */
const NAMED_VIEWER_ID = sql`(
  SELECT own.viewer_id WHERE NOT EXISTS (
    SELECT FROM profiles WHERE id = own.viewer_id AND (anonymous OR NOT searchable)
  )
)`;

/**
 * Returns the account's rows as one query per table. A table that others write to has its
 * columns listed. Another actor appears only as `party_id`, which is null unless the
 * account's actor may know of it. What a page holds about candidates is the page's, and is omitted.
 */
export function buildExportQueries(ctx, { accountId, emailVerified, email }) {
  const ownActors = sql`(SELECT actor_id FROM actor_accounts WHERE account_id = ${accountId})`;
  const ownProfiles = sql`(SELECT id FROM profiles WHERE account_id = ${accountId})`;

  function selectParty(partyColumn, actorColumn) {
    const viewer = { accountId, actorId: actorColumn };
    return sql`coalesce(
      (SELECT id FROM profiles WHERE id = ${partyColumn} AND ${isReachableBy(viewer)}),
      (SELECT id FROM pages WHERE id = ${partyColumn} AND ${pageShownTo(viewer)})
    ) AS party_id`;
  }
  const isNotHidden = (partyColumn, actorColumn) =>
    notHiddenFrom({ accountId, actorId: actorColumn }, partyColumn);

  const isPeerVisible = sql`(
    ${isNotHidden(sql`own.peer_id`, sql`own.actor_id`)} AND ${notHiddenByDeletedPeer(accountId, sql`own`)}
  )`;

  return {
    accounts: sql`
      SELECT id, email, pending_email, email_verified, kyc_status, checked_name, language,
        active_profile_id, moderator, notification_settings, terms_accepted_at, created_at
      FROM accounts WHERE id = ${accountId}`,
    sessions: sql`
      SELECT browser, operating_system, created_at, expires_at FROM sessions WHERE account_id = ${accountId}`,
    identityResults: sql`
      SELECT outcome, created_at FROM identity_results WHERE account_id = ${accountId}`,
    media: sql`SELECT id, actor_id, content_type, created_at FROM media WHERE account_id = ${accountId}`,

    profiles: sql`SELECT * FROM profiles WHERE account_id = ${accountId}`,
    experiences: sql`SELECT * FROM experiences WHERE profile_id IN ${ownProfiles}`,
    confirmations: sql`
      SELECT experience_id, page_id AS party_id, status, created_at FROM confirmations
      WHERE experience_id IN (SELECT id FROM experiences WHERE profile_id IN ${ownProfiles})`,
    unlocks: sql`
      SELECT profile_id, page_id AS party_id, revoked, created_at FROM unlocks WHERE profile_id IN ${ownProfiles}`,
    hiddenFrom: sql`
      SELECT profile_id, page_id AS party_id, created_at FROM hidden_from WHERE profile_id IN ${ownProfiles}`,
    blocks: sql`
      SELECT blocker_id, ${selectParty(sql`own.blocked_id`, null)}, created_at FROM blocks AS own
      WHERE blocker_id IN ${ownActors}`,

    pages: sql`
      SELECT id, type, name, country, level, city, about, website, photo_id, verification_status,
        browses_anonymously, created_at
      FROM pages WHERE id IN ${ownActors}`,
    pageMembers: sql`SELECT page_id, role FROM page_members WHERE account_id = ${accountId}`,
    pageRequests: sql`
      SELECT page_id, evidence, created_at FROM page_requests WHERE requester_id = ${accountId}`,
    // An unconfirmed address may belong to someone else.
    memberInvitations: sql`
      SELECT page_id AS party_id, role, expires_at FROM member_invitations
      WHERE email = ${emailVerified ? email : null}`,
    openings: sql`SELECT * FROM openings WHERE page_id IN ${ownActors}`,

    applications: sql`
      SELECT own.id, profile_id, opening_id, title AS opening_title, page_id AS party_id, note,
        own.status, share_details, own.created_at, own.updated_at
      FROM applications AS own JOIN openings ON openings.id = opening_id WHERE profile_id IN ${ownProfiles}`,
    applicationEvents: sql`
      SELECT application_id, kind, created_at FROM application_events
      WHERE application_id IN (SELECT id FROM applications WHERE profile_id IN ${ownProfiles})`,
    openingInvitations: sql`
      SELECT profile_id, opening_id, dismissed, created_at FROM opening_invitations WHERE profile_id IN ${ownProfiles}`,
    savedOpenings: sql`
      SELECT opening_id, created_at FROM saved_openings WHERE account_id = ${accountId}`,
    savedSearches: sql`
      SELECT actor_id, name, list, search, daily_email, created_at FROM saved_searches WHERE account_id = ${accountId}`,

    posts: sql`SELECT * FROM posts WHERE author_id IN ${ownActors}`,
    comments: sql`
      SELECT author_id, post_id, text, created_at, edited_at FROM comments WHERE author_id IN ${ownActors}`,
    reactions: sql`SELECT actor_id, post_id, created_at FROM reactions WHERE actor_id IN ${ownActors}`,
    follows: sql`
      SELECT follower_id, ${selectParty(sql`own.followee_id`, sql`own.follower_id`)}, created_at
      FROM follows AS own
      WHERE NOT is_ended AND follower_id IN ${ownActors} AND ${isNotHidden(sql`own.followee_id`, sql`own.follower_id`)}`,
    views: sql`
      SELECT 'received' AS direction, owner_id AS actor_id, subject, post_id, opening_id, created_at,
        ${selectParty(NAMED_VIEWER_ID, sql`own.owner_id`)}
      FROM views AS own
      WHERE owner_id IN ${ownProfiles} AND ${isNotHidden(sql`own.viewer_id`, sql`own.owner_id`)}
      UNION ALL
      SELECT 'made', viewer_id, subject, post_id, opening_id, created_at,
        ${selectParty(sql`own.owner_id`, sql`own.viewer_id`)}
      FROM views AS own
      WHERE viewer_id IN ${ownProfiles} AND ${isNotHidden(sql`own.owner_id`, sql`own.viewer_id`)}`,

    participants: sql`
      SELECT conversation_id, actor_id, revealed, ${selectParty(sql`own.peer_id`, sql`own.actor_id`)}
      FROM participants AS own
      WHERE actor_id IN ${ownActors} AND listed_at IS NOT NULL AND ${isPeerVisible}`,
    // A page's message may be another member's, to someone who hides from this account.
    messages: sql`
      SELECT conversation_id, sender_id, body, created_at
      FROM participants AS own JOIN messages USING (conversation_id)
      WHERE actor_id IN ${ownActors} AND sender_id = actor_id
        AND (actor_id IN ${ownProfiles} OR ${isPeerVisible})
      ORDER BY conversation_id, sequence`,
    notifications: sql`
      SELECT kind, actor_id, source_id AS party_id, details, read_at, created_at
      FROM (${SHOWN_NOTIFICATIONS} AND account_id = ${accountId}) AS own`,

    youthProfiles: sql`SELECT * FROM youth_profiles WHERE representative_profile_id IN ${ownProfiles}`,
    // Of a sent request only the text is the author's, who may since have left the page.
    contactRequests: sql`
      SELECT page_id AS party_id, CASE WHEN NOT stopped THEN message END AS message, created_at,
        youth_profile_id, flags, status, stopped, answered_at
      FROM (${selectReceivedRequests(ctx, { accountId })}) AS received
      UNION ALL
      SELECT page_id, message, created_at, NULL, NULL, NULL, NULL, NULL
      FROM contact_requests WHERE author_account_id = ${accountId}`,

    reports: sql`
      SELECT target_type, reason, details, status, created_at FROM reports WHERE reporter_id = ${accountId}`,
    auditLog: sql`
      SELECT action, note, created_at FROM audit_log
      WHERE account_id = ${accountId} AND (actor_id IS NULL OR actor_id IN ${ownActors})`,
  };
}
