/** The native name of each language, in the picker's order. */
export const LANGUAGE_NAMES = {
  id: 'Bahasa Indonesia',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  hr: 'Hrvatski',
  it: 'Italiano',
  sw: 'Kiswahili',
  nl: 'Nederlands',
  nb: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sv: 'Svenska',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';

/** The subset of `LANGUAGES` that the admin panel is translated into. */
export const ADMIN_LANGUAGES = ['en', 'es'];
