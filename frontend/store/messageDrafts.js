import { createPersistedStore } from './persisted';

/** Typed but unsent text, by conversation id. */
export const useMessageDrafts = createPersistedStore('messageDrafts', {});

export const setMessageDraft = (conversationId, text) =>
  useMessageDrafts.setState({ [conversationId]: text || undefined });
