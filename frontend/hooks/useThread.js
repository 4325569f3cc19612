import { selectVisibleMessages } from '@levelpitch/domain/chat/thread.js';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { queryClient } from '../services/cache';
import { getThreadCache } from '../services/threadCache';
import { useConnection } from '../store/connection';
import { useOutbox } from '../store/outbox';
import { useSession } from '../store/session';
import { useApiAs } from './useApi';

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);

function useThreadCache(conversationId) {
  const accountId = useSession((session) => session.account?.id);
  return useMemo(() => getThreadCache(accountId, conversationId), [accountId, conversationId]);
}

export const useQueuedMessages = (conversationId) =>
  useOutbox(
    useShallow(({ messages }) =>
      messages.filter((message) => message.conversationId === conversationId),
    ),
  );

/** Returns a conversation's stored messages, oldest first, followed by its queued ones. */
export function useThread({ id, actorId, lastMessage }) {
  const api = useApiAs(null);
  const threadCache = useThreadCache(id);
  const query = useQuery({ ...threadCache.getQueryOptions(api), subscribed: useIsFocused() });
  const olderPage = useMutation({ mutationFn: () => threadCache.fetchOlderMessages(api) });
  useEffect(() => () => void threadCache.dropOldMessages(), [threadCache]);

  const stored = selectVisibleMessages(query.data ?? (lastMessage ? [lastMessage] : []), actorId);
  const storedClientIds = new Set(stored.map((message) => message.clientId));
  const queued = useQueuedMessages(id).filter(({ clientId }) => !storedClientIds.has(clientId));
  const hasOlder = stored[0]?.sequence > 1;

  function loadOlder() {
    if (!hasOlder || olderPage.isPending) return;
    if (query.data) olderPage.mutate();
    else if (query.isError) query.refetch();
  }
  return {
    messages: [...stored, ...queued],
    hasOlder,
    loadOlder,
    loadError: olderPage.isIdle ? query.error : olderPage.error,
  };
}

/** Fetches a conversation's unread messages ahead of time, so that they can be read offline. */
export function usePrefetchThread({ id, unreadCount, lastMessage }) {
  const api = useApiAs(null);
  const threadCache = useThreadCache(id);
  const lastSequence = lastMessage?.sequence;
  useEffect(() => {
    const cachedUnread = threadCache
      .getThread()
      .filter(({ sequence }) => sequence > lastSequence - unreadCount);
    if (cachedUnread.length < unreadCount)
      queryClient.prefetchQuery(threadCache.getQueryOptions(api));
  }, [api, threadCache, lastSequence, unreadCount]);
}

/** Marks the received `messages` read while they are on screen. */
export function useReadReceipt({ id, actorId }, messages) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const socket = useConnection((connection) => connection.socket);
  const isSocketConnected = useConnection((connection) => connection.isSocketConnected);
  const canSend = isScreenFocused && isAppFocused && isSocketConnected;
  const lastReceived = messages.findLast((message) => message.id && message.senderId !== actorId);
  const sequence = lastReceived?.readAt ? undefined : lastReceived?.sequence;

  // A receipt lost with its connection is sent again when `canSend` next becomes true.
  useEffect(() => {
    if (canSend && sequence) {
      socket.emit('message:read', { conversationId: id, senderId: actorId, sequence });
    }
  }, [socket, canSend, id, actorId, sequence]);
}
