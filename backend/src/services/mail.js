import { createRequire } from 'node:module';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@levelpitch/domain/languages.js';
import i18next from 'i18next';

const readJson = createRequire(import.meta.url);

const wordsOf = (language) => ({
  mail: readJson(`../../locales/${language}/mail.json`),
  notices: readJson(`@levelpitch/domain/locales/${language}/notices.json`),
});

const translator = i18next.createInstance();
await translator.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, wordsOf(language)])),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'mail',
  interpolation: { escapeValue: false },
});

/** Mails an account in its language. `write(t)` gives `{ subject, paragraphs, headers? }`. */
export function sendMail(ctx, { email, language }, write) {
  const t = translator.getFixedT(language);
  const { subject, paragraphs, headers } = write(t);
  const text = [...paragraphs, t('signature')].filter(Boolean).join('\n\n');
  return ctx.mailer.send({ to: email, subject, text, headers });
}
