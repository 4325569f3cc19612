import { create } from 'zustand';

/** The URL to open after sign-in. */
export const usePendingRedirect = create(() => ({ href: null }));
