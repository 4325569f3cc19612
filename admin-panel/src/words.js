import { DAY, DEFAULT_LANGUAGE, HOUR, i18next, ADMIN_LANGUAGES, MINUTE } from './libraries.js';
import { redraw } from './screen.js';

const STORAGE_KEY = 'levelpitch.desk.language';
const UNITS = Object.entries({ day: DAY, hour: HOUR, minute: MINUTE });

const languageOf = (tag) => tag?.split('-')[0];

async function loadLanguage(language) {
  const words = await (await fetch(`/admin/words/${language}`)).json();
  for (const [namespace, bundle] of Object.entries(words)) {
    i18next.addResourceBundle(language, namespace, bundle);
  }
}

async function applyLanguage(language) {
  await i18next.changeLanguage(language);
  Object.assign(document.documentElement, { lang: language, dir: i18next.dir(language) });
}

export async function loadTranslations() {
  // lit-html writes every value as text, so nothing needs escaping.
  await i18next.init({ resources: {}, defaultNS: 'desk', interpolation: { escapeValue: false } });
  // Every language is loaded now, so that switching works offline.
  await Promise.all(ADMIN_LANGUAGES.map(loadLanguage));
  const preferredLanguages = [localStorage.getItem(STORAGE_KEY), ...navigator.languages].map(
    languageOf,
  );
  await applyLanguage(
    preferredLanguages.find((language) => ADMIN_LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE,
  );
}

export async function chooseLanguage(language) {
  localStorage.setItem(STORAGE_KEY, language);
  await applyLanguage(language);
  redraw();
}

/** The desk's language as the browser's region writes it. */
const locale = () =>
  navigator.languages.find((tag) => languageOf(tag) === i18next.language) ?? i18next.language;

export const formatNumber = (number) => number.toLocaleString(locale());

export const formatTime = (time) =>
  new Date(time).toLocaleString(locale(), { dateStyle: 'medium', timeStyle: 'short' });

export function formatAge(time) {
  const age = Date.now() - new Date(time);
  const [unit, length] = UNITS.find(([, length]) => age >= length) ?? [];
  const relative = new Intl.RelativeTimeFormat(locale(), { numeric: 'auto' });
  return unit ? relative.format(-Math.floor(age / length), unit) : relative.format(0, 'second');
}
