/** The native name of each language, in the picker's order. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';

/** The subset of `LANGUAGES` that the admin panel is translated into. */
export const ADMIN_LANGUAGES = ['en', 'es'];
