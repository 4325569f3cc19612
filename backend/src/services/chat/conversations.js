import { randomUUID } from 'node:crypto';
import { conversationInput } from '@levelpitch/domain/inputs/chat.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { createRateLimiter } from '../accounts/rates.js';
import { requireActor, requireConfirmedEmail } from '../accounts/viewer.js';
import { reachParty } from '../parties.js';
import { requireNotHiding } from '../privacy/hidden.js';
import { requireNotYouth } from '../youth/reading.js';
import { getConversation } from './inbox.js';

const findParticipant = (ctx, actorId, peerId) =>
  ctx.db.one(sql`
    SELECT conversation_id, listed_at FROM participants WHERE actor_id = ${actorId} AND peer_id = ${peerId}`);

const addToInboxes = (ctx, conversationId, actorIds) =>
  ctx.db.run(sql`
    UPDATE participants SET listed_at = ${ctx.now()}
    WHERE conversation_id = ${conversationId} AND actor_id = ANY(${actorIds}) AND listed_at IS NULL`);

/**
 * Finds or creates the conversation, and lists it in the inbox of each of `listedActorIds`. Must run
 * in a transaction. The lock keeps concurrent calls from creating two.
 */
async function upsertConversation(ctx, actorId, peerId, listedActorIds) {
  const pairKey = [actorId, peerId].sort().join();
  await acquireAdvisoryLock(ctx, pairKey);
  const existing = await findParticipant(ctx, actorId, peerId);
  if (existing) {
    await addToInboxes(ctx, existing.conversationId, listedActorIds);
    return { id: existing.conversationId, isNew: false };
  }

  const id = randomUUID();
  const getListedAt = (participantId) =>
    listedActorIds.includes(participantId) ? ctx.now() : null;
  await ctx.db.run(sql`
    WITH conversation AS (INSERT INTO conversations (id) VALUES (${id}))
    INSERT INTO participants (conversation_id, actor_id, peer_id, listed_at)
    VALUES (${id}, ${actorId}, ${peerId}, ${getListedAt(actorId)}), (${id}, ${peerId}, ${actorId}, ${getListedAt(peerId)})`);
  return { id, isNew: true };
}

/**
 * Returns the id of the one conversation between two actors, and lists it in both inboxes. The
 * caller has checked that they may talk.
 */
export const ensureConversation = (ctx, actorId, peerId) =>
  transaction(ctx, async (ctx) => {
    const { id } = await upsertConversation(ctx, actorId, peerId, [actorId, peerId]);
    return id;
  });

/** Opens the acting actor's conversation with `recipientId`, who sees it from the first message. */
export async function openConversation(ctx, viewer, input) {
  const { recipientId } = accept(conversationInput, input);
  const actorId = requireActor(viewer);
  requireConfirmedEmail(viewer);
  if (recipientId === actorId) throw new Refusal('not_oneself');
  const [existing] = await Promise.all([
    findParticipant(ctx, actorId, recipientId),
    requireNotHiding(ctx, actorId, recipientId),
  ]);
  // A conversation in the actor's inbox stays open after its recipient becomes unsearchable.
  if (!existing?.listedAt) {
    await awaitInOrder([requireNotYouth(ctx, recipientId), reachParty(ctx, viewer, recipientId)]);
  }

  return transaction(ctx, async (ctx) => {
    const { id, isNew } = await upsertConversation(ctx, actorId, recipientId, [actorId]);
    const [conversation] = await awaitInOrder([
      getConversation(ctx, viewer, id),
      isNew && createRateLimiter(ctx, 'newConversations', viewer.accountId).consumeQuota(),
    ]);
    return conversation;
  });
}
