import { createOutboxSender } from '@levelpitch/domain/chat/outbox.js';
import { findMessageAfterGap } from '@levelpitch/domain/chat/thread.js';
import { SECOND } from '@levelpitch/domain/time.js';
import debounce from 'lodash.debounce';
import {
  getNextQueuedMessage,
  removeQueuedMessage,
  setQueuedMessageError,
  useOutbox,
} from '../store/outbox';
import { HIRING_QUERY_NAMES } from './applications';
import { queryClient, waitForFetches } from './cache';
import { getThreadCache } from './threadCache';

const REFETCH_DELAY = 100;
const MAX_REFETCH_DELAY = 2 * SECOND;

const NOTIFICATION_QUERIES = ['notifications', 'unread'];
const INBOX_QUERIES = ['conversations', 'unreadMessages'];
// Refetching would move the rows of these lists during reading, and `openedSearch` is a write.
const EXCLUDED_QUERIES = ['board', 'people', 'youth', 'feed', 'openedSearch'];

/** Batches refetches, so that a burst of events causes one request per query. */
function createRefetcher() {
  let matchers = [];
  const flush = debounce(
    async () => {
      const batch = matchers;
      matchers = [];
      const filters = { predicate: ({ queryKey }) => batch.some((matches) => matches(queryKey)) };
      // A request in flight may predate the event. It is awaited, not cancelled, so that frequent
      // events cannot keep a slow connection from ever loading.
      await waitForFetches(filters);
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    },
    REFETCH_DELAY,
    { maxWait: MAX_REFETCH_DELAY },
  );

  function refetchMatching(matches) {
    matchers.push(matches);
    flush();
  }
  return {
    refetchNamed: (names) => refetchMatching(([name]) => names.includes(name)),
    refetchConversation: (id) => refetchMatching((queryKey) => queryKey.includes(id)),
    refetchAll: () => refetchMatching(([name]) => !EXCLUDED_QUERIES.includes(name)),
    cancel: flush.cancel,
  };
}

/** Applies the events of `socket` to the cache and sends the outbox. Returns a stop function. */
export function startLiveSync(socket, accountId) {
  const { refetchNamed, refetchConversation, refetchAll, cancel } = createRefetcher();

  function storeMessage(message) {
    const threadCache = getThreadCache(accountId, message.conversationId);
    threadCache.addMessages([message]);
    if (findMessageAfterGap(threadCache.getThread())) refetchConversation(message.conversationId);
    refetchNamed(INBOX_QUERIES);
  }

  const sender = createOutboxSender(socket, {
    getNextMessage: getNextQueuedMessage,
    onRefused: setQueuedMessageError,
    onSent(message) {
      storeMessage(message);
      removeQueuedMessage(message);
    },
  });
  const unsubscribeFromOutbox = useOutbox.subscribe(sender.flush);

  socket.on('connect', () => {
    sender.flush();
    refetchAll();
    queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  });
  socket.on('message:new', storeMessage);
  socket.on('message:read', (receipt) => {
    getThreadCache(accountId, receipt.conversationId).addReadReceipt(receipt);
    refetchNamed([...INBOX_QUERIES, ...NOTIFICATION_QUERIES]);
  });
  for (const event of ['identity:reveal', 'conversation:changed']) {
    socket.on(event, ({ conversationId }) => {
      refetchConversation(conversationId);
      refetchNamed(INBOX_QUERIES);
    });
  }
  socket.on('notification:new', ({ kind }) =>
    kind === 'message_received' ? refetchNamed(NOTIFICATION_QUERIES) : refetchAll(),
  );
  socket.on('hiring:changed', () => refetchNamed(HIRING_QUERY_NAMES));
  socket.on('notification:read', () => refetchNamed(NOTIFICATION_QUERIES));

  return () => {
    unsubscribeFromOutbox();
    sender.stop();
    cancel();
  };
}
