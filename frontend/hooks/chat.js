import { queryClient } from '../services/cache';
import { emitSocketEvent } from '../services/socket';
import { useActor } from '../store/session';
import { useApiAs } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';

/** The inbox of `actorId`, which need not be the active actor. */
export function useConversations(actorId) {
  const api = useApiAs(actorId);
  return useApiList(['conversations', actorId], (_api, page) => api.chat.list(page));
}

const findInCachedInbox = (actorId, id) =>
  queryClient
    .getQueriesData({ queryKey: ['conversations', actorId] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.data) ?? [])
    .find((conversation) => conversation.id === id);

/** Starts from the inbox's copy, so that a thread opens without a request, offline too. */
export function useConversation(id) {
  const actor = useActor();
  return useApiQuery(['conversation', id], (api) => api.chat.get(id), {
    initialData: () => findInCachedInbox(actor.id, id),
  });
}

/** Returns the number of unread messages by actor id. */
export const useUnreadMessageCounts = () =>
  useApiQuery(['unreadMessages'], (api) => api.chat.getUnreadCounts()).data ?? {};

export const useOpenConversation = () =>
  useApiMutation((api, recipientId) => api.chat.open(recipientId), ['conversations']);

export const revealIdentity = ({ id, actorId }) =>
  emitSocketEvent('identity:reveal', { conversationId: id, senderId: actorId });
