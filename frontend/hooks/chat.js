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

const getCachedInbox = (actorId) =>
  queryClient
    .getQueriesData({ queryKey: ['conversations', actorId] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.data) ?? []);

/** Starts from the inbox's copy, so that a thread opens without a request, offline too. */
export function useConversation(id) {
  const actor = useActor();
  const queryKey = ['conversation', id];

  function findInboxCopy() {
    // `initialData` would otherwise also refill a query whose data the server has denied.
    if (queryClient.getQueriesData({ queryKey }).some(([, data]) => !data)) return undefined;
    return getCachedInbox(actor.id).find((conversation) => conversation.id === id);
  }
  return useApiQuery(queryKey, (api) => api.chat.get(id), { initialData: findInboxCopy });
}

/** Returns the number of unread messages by actor id. */
export const useUnreadMessageCounts = () =>
  useApiQuery(['unreadMessages'], (api) => api.chat.getUnreadCounts()).data ?? {};

/** A conversation that is in the cached inbox opens without a request, offline too. */
export function useOpenConversation() {
  const actor = useActor();
  const openOnServer = useApiMutation((api, id) => api.chat.open(id), ['conversations']);
  return async (recipientId) =>
    getCachedInbox(actor.id).find(({ party }) => party?.id === recipientId) ??
    openOnServer(recipientId);
}

export const revealIdentity = ({ id, actorId }) =>
  emitSocketEvent('identity:reveal', { conversationId: id, senderId: actorId });
