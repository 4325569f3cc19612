import { create } from 'zustand';

/** The URL to open after sign-in and, if `resumesAfterOnboarding`, after a first profile is made. */
export const usePendingRedirect = create(() => ({ href: null, resumesAfterOnboarding: false }));
