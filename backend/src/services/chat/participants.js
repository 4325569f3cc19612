import { found, invalidField, Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { isActorActive, notHiddenFrom } from '../privacy/hidden.js';
import { notHiddenByDeletedPeer } from './deletedPeers.js';

/**
 * SQL: `accountId` may see the row of `participants`: its peer is active or deleted, and is neither
 * hidden from the account nor in a block with the row's actor.
 */
export const isVisibleTo = (accountId) => sql`
  ${isActorActive(sql`participants.peer_id`)} IS NOT FALSE
  AND ${notHiddenFrom({ accountId, actorId: sql`participants.actor_id` }, sql`participants.peer_id`)}
  AND ${notHiddenByDeletedPeer(accountId, sql`participants`)}`;

// Computed for each event, so a hide, a block or a member's removal applies to the next one.
export const SUBSCRIBER_IDS = sql`
  ARRAY(
    SELECT subscriber.account_id
    FROM (VALUES (participants.actor_id, participants.peer_id), (participants.peer_id, participants.actor_id))
      AS side (actor_id, peer_id)
    JOIN actor_accounts AS subscriber USING (actor_id)
    WHERE ${notHiddenFrom({ accountId: sql`subscriber.account_id`, actorId: sql`side.actor_id` }, sql`side.peer_id`)}
      AND ${notHiddenByDeletedPeer(sql`subscriber.account_id`, sql`participants`)}
  )`;

const READER_COLUMNS = sql`conversation_id, actor_id, peer_id, own.kind AS actor_kind`;
const SENDER_COLUMNS = sql`
  ${READER_COLUMNS}, ${SUBSCRIBER_IDS} AS subscriber_ids,
  EXISTS (SELECT FROM hidden_from WHERE profile_id = actor_id AND page_id = peer_id) AS hides_from_peer`;

/** The viewer's sides of a conversation: none for an outsider, two if it owns both actors. */
const findOwnParticipants = (ctx, { accountId }, conversationId, columns) =>
  ctx.db.many(sql`
    SELECT ${columns} FROM participants JOIN actor_accounts AS own USING (actor_id)
    WHERE conversation_id = ${conversationId} AND own.account_id = ${accountId}
      AND ${isVisibleTo(accountId)}`);

/** The side from which the viewer reads: the acting actor's, if the account is on both. */
export async function requireReader(ctx, viewer, conversationId) {
  const participants = await findOwnParticipants(ctx, viewer, conversationId, READER_COLUMNS);
  return found(participants.find(({ actorId }) => actorId === viewer.actorId) ?? participants[0]);
}

/** The side as which the viewer writes. It never depends on the account's active profile. */
export async function requireSender(ctx, viewer, { conversationId, senderId }) {
  const participants = await findOwnParticipants(ctx, viewer, conversationId, SENDER_COLUMNS);
  if (senderId) return found(participants.find(({ actorId }) => actorId === senderId));
  if (participants.length > 1) throw invalidField('senderId', 'required');
  return found(participants[0]);
}

export const isPeerReachable = ({ peerId, hidesFromPeer }) => Boolean(peerId) && !hidesFromPeer;

/** Refuses if the peer of `sender`, a row from `requireSender`, can receive nothing from it. */
export function requireReachablePeer(sender) {
  if (!isPeerReachable(sender))
    throw new Refusal(sender.peerId ? 'hidden_from_page' : 'recipient_deleted');
}
