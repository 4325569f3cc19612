import { LANGUAGES } from '../languages.js';

/** Every language's labels with its synonyms. For the server: the app bundles no synonyms. */
export const LOCALES = {};

for (const language of LANGUAGES) {
  const labels = await import(`../locales/${language}/index.js`);
  const synonyms = await import(`../locales/${language}/synonyms.json`, { with: { type: 'json' } });
  LOCALES[language] = { ...labels.default, synonyms: synonyms.default };
}
