import { randomUUID } from 'node:crypto';
import {
  chatEventInput,
  conversationInput,
  readEventInput,
  sendEventInput,
} from '@levelpitch/domain/inputs/chat.js';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';

/** The chat routes and socket events of the in-memory server. */
export function createMemoryChat({ actors, now, emitToActors, sendNotification, isBlocked }) {
  // The most recently active first.
  let conversations = [];

  const getPeerId = ({ actorIds }, actorId) => actorIds.find((id) => id !== actorId);
  const getUnread = ({ messages }, actorId) =>
    messages.filter(({ senderId, readAt }) => senderId !== actorId && !readAt);
  const getOpenConversations = () => conversations.filter(({ actorIds }) => !isBlocked(actorIds));
  const getInbox = (actorId) =>
    getOpenConversations().filter(
      ({ actorIds, messages }) =>
        actorIds[0] === actorId || (actorIds[1] === actorId && messages.length > 0),
    );

  function requireParticipant(account, { conversationId, senderId }) {
    const conversation = found(getOpenConversations().find(({ id }) => id === conversationId));
    const ownIds = conversation.actorIds.filter((id) => account.actorIds.includes(id));
    return { conversation, actorId: found(ownIds.find((id) => !senderId || id === senderId)) };
  }

  function formatConversation(conversation, actorId) {
    const { id, actorIds, revealedIds, messages } = conversation;
    const peer = actors.get(getPeerId(conversation, actorId));
    return {
      id,
      actorId,
      party: { ...peer.party, ...(revealedIds.has(peer.id) && peer.revealedIdentity) },
      participants: [actors.get(actorId), peer].map((actor) => ({
        [`${actor.party.kind}Id`]: actor.id,
      })),
      identityRevealed: Object.fromEntries(actorIds.map((key) => [key, revealedIds.has(key)])),
      unreadCount: getUnread(conversation, actorId).length,
      lastMessage: messages.at(-1) ?? null,
      lastMessageAt: messages.at(-1)?.createdAt ?? null,
    };
  }

  const routes = {
    'POST /conversations'({ actorId, body }) {
      const { recipientId } = accept(conversationInput, body);
      if (recipientId === actorId) throw new Refusal('not_oneself');
      const actorIds = [actorId, found(actors.get(recipientId)).id];
      let conversation = conversations.find((other) =>
        other.actorIds.every((id) => actorIds.includes(id)),
      );
      if (!conversation) {
        conversation = { id: randomUUID(), actorIds, revealedIds: new Set(), messages: [] };
        conversations.unshift(conversation);
      }
      return { status: 201, data: formatConversation(conversation, actorId) };
    },

    'GET /conversations': ({ actorId }) => ({
      data: getInbox(actorId).map((conversation) => formatConversation(conversation, actorId)),
      meta: { nextCursor: null },
    }),

    'GET /conversations/unread'({ account }) {
      const counts = account.actorIds.map((actorId) => [
        actorId,
        getInbox(actorId).flatMap((conversation) => getUnread(conversation, actorId)).length,
      ]);
      return { data: Object.fromEntries(counts.filter(([, count]) => count > 0)) };
    },

    'GET /conversations/{id}'({ account, id }) {
      const { conversation, actorId } = requireParticipant(account, { conversationId: id });
      return { data: formatConversation(conversation, actorId) };
    },

    'GET /conversations/{id}/messages'({ account, id, query }) {
      const { messages } = requireParticipant(account, { conversationId: id }).conversation;
      const end = query.cursor ? query.cursor - 1 : messages.length;
      const start = Math.max(end - (query.limit ?? PAGE_SIZE.usual), 0);
      const nextCursor = start > 0 ? String(start + 1) : null;
      return { data: messages.slice(start, end).reverse(), meta: { nextCursor } };
    },
  };

  const events = {
    'message:send'(account, input) {
      const { body, clientId, ...target } = accept(sendEventInput, input);
      const { conversation, actorId: senderId } = requireParticipant(account, target);
      const { id: conversationId, actorIds, messages } = conversation;
      const duplicate = messages.find(
        (other) => other.senderId === senderId && other.clientId === clientId,
      );
      if (duplicate) return duplicate;

      const identifiers = { id: randomUUID(), conversationId, senderId, clientId };
      const message = {
        ...identifiers,
        sequence: messages.length + 1,
        body,
        createdAt: now(),
        readAt: null,
      };
      messages.push(message);
      conversations = [conversation, ...conversations.filter((other) => other !== conversation)];
      emitToActors(actorIds, 'message:new', message);

      const actorId = getPeerId(conversation, senderId);
      if (getUnread(conversation, actorId).length === 1) {
        sendNotification({
          kind: 'message_received',
          actorId,
          sourceId: senderId,
          subjectId: conversationId,
        });
      }
      return message;
    },

    'message:read'(account, input) {
      const { sequence: maxSequence, ...target } = accept(readEventInput, input);
      const { conversation, actorId } = requireParticipant(account, target);
      const readAt = now();
      const marked = getUnread(conversation, actorId).filter(
        ({ sequence }) => sequence <= (maxSequence ?? Infinity),
      );
      for (const message of marked) message.readAt = readAt;

      const lastRead = conversation.messages.findLast(
        (message) => message.senderId !== actorId && message.readAt,
      );
      const receipt = {
        conversationId: conversation.id,
        readerId: actorId,
        sequence: lastRead?.sequence ?? 0,
        readAt,
      };
      if (marked.length > 0) emitToActors(conversation.actorIds, 'message:read', receipt);
      return receipt;
    },

    'identity:reveal'(account, input) {
      const { conversation, actorId } = requireParticipant(account, accept(chatEventInput, input));
      if (!actors.get(actorId).revealedIdentity) throw new Refusal('nothing_to_reveal');
      conversation.revealedIds.add(actorId);
      const reveal = { conversationId: conversation.id, participantId: actorId };
      emitToActors(conversation.actorIds, 'identity:reveal', reveal);
      return reveal;
    },
  };
  return { routes, events };
}
