import { create } from 'zustand';

/** The e-mail in the sign-in form, for the screens that it links to. A URL would keep it in history. */
export const useSignInEmail = create(() => ({ email: '' }));
