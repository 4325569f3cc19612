import { createPersistedStore } from './persisted';

/** The language that was chosen while signed out, until the account has it too. */
export const useGuestLanguage = createPersistedStore('guestLanguage', { language: null });
