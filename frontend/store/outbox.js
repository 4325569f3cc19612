import { createClientId } from '../services/clientId';
import { createPersistedStore } from './persisted';

/** Unsent messages, oldest first. One that the server refused has an `error`. */
export const useOutbox = createPersistedStore('outbox', { messages: [] });

const updateMessages = (update) =>
  useOutbox.setState(({ messages }) => ({ messages: update(messages) }));

export function enqueueMessage({ conversationId, senderId, body }) {
  const createdAt = new Date().toISOString();
  const message = { conversationId, senderId, body, clientId: createClientId(), createdAt };
  updateMessages((messages) => [...messages, message]);
}

export const removeQueuedMessage = ({ clientId }) =>
  updateMessages((messages) => messages.filter((message) => message.clientId !== clientId));

/** Marks a queued message as refused, or queues it again if `error` is null. */
export const setQueuedMessageError = ({ clientId }, error) =>
  updateMessages((messages) =>
    messages.map((message) => (message.clientId === clientId ? { ...message, error } : message)),
  );

export const getNextQueuedMessage = () => useOutbox.getState().messages.find(({ error }) => !error);
