import { found } from '@levelpitch/domain/refusals.js';
import { getRevealedIdentity } from '@levelpitch/domain/chat/identity.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { partiesOf } from '../parties.js';
import { findLastMessages } from './history.js';
import { isVisibleTo, requireReader } from './participants.js';

// A badge shows at most "99+", so counting further would only cost time.
const MAX_COUNTED_CONVERSATIONS = 100;

const CONVERSATION_COLUMNS = sql`
  conversation_id AS id, actor_id, peer_id, revealed, unread_count, listed_at AS sort_at,
    (
      SELECT revealed FROM participants AS peer
      WHERE peer.conversation_id = participants.conversation_id AND peer.actor_id = participants.peer_id
    ) AS peer_revealed`;

/** The name and photo of each peer that has revealed itself in its row's conversation, by id. */
async function findRevealedIdentities(ctx, rows) {
  const ids = rows.filter((row) => row.peerRevealed).map((row) => row.peerId);
  if (ids.length === 0) return new Map();
  const profiles = await ctx.db.many(sql`SELECT * FROM profiles WHERE id = ANY(${ids})`);
  return new Map(profiles.map((profile) => [profile.id, getRevealedIdentity(profile, ctx)]));
}

const formatParticipant = ({ id, kind }) => (kind === 'page' ? { pageId: id } : { profileId: id });

/** Every row must belong to the viewer's acting actor. */
async function formatConversations(ctx, viewer, rows) {
  const conversationIds = rows.map((row) => row.id);
  const peerIds = rows.flatMap((row) => row.peerId ?? []);
  const [parties, identities, lastMessages] = await Promise.all([
    partiesOf(ctx, viewer, peerIds),
    findRevealedIdentities(ctx, rows),
    findLastMessages(ctx, conversationIds),
  ]);

  return rows.map(({ id, actorId, peerId, revealed, peerRevealed, unreadCount }) => {
    const party = parties.has(peerId)
      ? { ...parties.get(peerId), ...identities.get(peerId) }
      : null;
    const sides = [{ id: actorId, kind: viewer.actorKind, revealed }];
    if (party) sides.push({ id: peerId, kind: party.kind, revealed: peerRevealed });
    const lastMessage = lastMessages.get(id) ?? null;
    return {
      id,
      actorId,
      party,
      participants: sides.map(formatParticipant),
      identityRevealed: Object.fromEntries(sides.map((side) => [side.id, side.revealed])),
      unreadCount,
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? null,
    };
  });
}

/** The acting actor's conversations, the most recently active first. */
export async function listConversations(ctx, viewer, paging) {
  // OFFSET 0 makes PostgreSQL sort first, so visibility is checked for one page of rows only.
  const query = sql`
    SELECT ${CONVERSATION_COLUMNS}
    FROM (
      SELECT * FROM participants WHERE actor_id = ${viewer.actorId} AND listed_at IS NOT NULL
      ORDER BY listed_at DESC, conversation_id DESC OFFSET 0
    ) AS participants
    WHERE ${isVisibleTo(viewer.accountId)}`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  return { data: await formatConversations(ctx, viewer, rows), meta };
}

/** A conversation of any of the account's actors. An unlock applies only while its page acts. */
export async function getConversation(ctx, viewer, id) {
  const [{ actorId, actorKind }, sides] = await Promise.all([
    requireReader(ctx, viewer, id),
    ctx.db.many(
      sql`SELECT ${CONVERSATION_COLUMNS} FROM participants WHERE conversation_id = ${id}`,
    ),
  ]);
  const isVerifiedPage = viewer.isVerifiedPage && actorId === viewer.actorId;
  const reader = { ...viewer, actorId, actorKind, isVerifiedPage };
  const ownSide = found(sides.find((side) => side.actorId === actorId));
  const [conversation] = await formatConversations(ctx, reader, [ownSide]);
  return conversation;
}

/** The number of unread messages by actor id, for each of the account's actors that has any. */
export async function countUnreadMessages(ctx, { accountId }) {
  const rows = await ctx.db.many(sql`
    SELECT actor_id, sum(unread_count) AS unread_count
    FROM actor_accounts AS own, LATERAL (
      SELECT unread_count FROM participants
      WHERE actor_id = own.actor_id AND unread_count > 0 AND ${isVisibleTo(accountId)}
      LIMIT ${MAX_COUNTED_CONVERSATIONS}
    ) AS unread
    WHERE own.account_id = ${accountId}
    GROUP BY actor_id`);
  return Object.fromEntries(rows.map((row) => [row.actorId, row.unreadCount]));
}
