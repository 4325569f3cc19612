import { applyReadReceipt, mergeMessages, syncThread } from '@levelpitch/domain/chat/thread.js';
import { queryClient } from './cache';

const PAGE_SIZE = 100;
// A sync refetches one page, so an older message would miss its removal or its read receipt.
const MAX_RETAINED_MESSAGES = PAGE_SIZE;

/** Reads and updates an account's cached messages of one conversation. */
export function getThreadCache(accountId, conversationId) {
  const queryKey = ['thread', conversationId, accountId];
  const getThread = () => queryClient.getQueryData(queryKey) ?? [];
  const addMessages = (messages) =>
    queryClient.setQueryData(queryKey, mergeMessages(getThread(), messages));
  // Does nothing once sign-out has cleared the cache.
  const updateIfCached = (update) =>
    queryClient.setQueryData(queryKey, (thread) => thread && update(thread));
  const fetchPage = (api, cursor) =>
    api.chat.listMessages(conversationId, { cursor, limit: PAGE_SIZE });

  return {
    queryKey,
    getThread,
    addMessages,
    addReadReceipt: (receipt) => updateIfCached((thread) => applyReadReceipt(thread, receipt)),
    dropOldMessages: () => updateIfCached((thread) => thread.slice(-MAX_RETAINED_MESSAGES)),

    async fetchOlderMessages(api) {
      const messages = await fetchPage(api, getThread()[0].sequence);
      updateIfCached((thread) => mergeMessages(thread, messages));
    },

    getQueryOptions: (api) => ({
      queryKey,
      async queryFn({ signal }) {
        await syncThread({
          getThread,
          addMessages: (messages) => !signal.aborted && addMessages(messages),
          async fetchPage(cursor) {
            if (signal.aborted) throw new Error('The thread query was cancelled');
            return fetchPage(api, cursor);
          },
        });
        return getThread();
      },
    }),
  };
}
