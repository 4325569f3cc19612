import { create } from 'zustand';

/** The writing `direction` and `script` of the current language. */
export const useLocale = create(() => ({ direction: 'ltr', script: 'latin' }));
