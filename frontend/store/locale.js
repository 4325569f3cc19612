import { DEFAULT_LANGUAGE } from '@levelpitch/domain/languages.js';
import { create } from 'zustand';

/** The current `language`, with its writing `direction` and `script`. */
export const useLocale = create(() => ({
  language: DEFAULT_LANGUAGE,
  direction: 'ltr',
  script: 'latin',
}));
