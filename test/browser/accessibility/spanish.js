import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { LANGUAGE_NAMES } from '@levelpitch/domain/languages.js';
import domainWords from '@levelpitch/domain/locales/es/index.js';
import { CURRENCIES } from '@levelpitch/domain/vocabulary/contracts.js';

const ROOT_URL = new URL('../../../', import.meta.url);

const RAW_VALUE_PATTERNS = [
  /\b[a-z]+[:.][a-z][A-Za-z]+/, // A translation key.
  /[a-z]_[a-z]|\b[a-z]{2,}[A-Z]/, // An enum value or a field name.
  /[\da-f]{8}-[\da-f]{4}-/, // A UUID.
  /\d{4}-\d\d-\d\d/, // An ISO date.
  /\{\{|<\/?\w+>/, // A placeholder or a tag.
];
const ADDRESS_PATTERN = /\S+@\S+|\S*\.(com|org)\b\S*/g;
const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;
const CURRENCY_PATTERN = new RegExp(`\\b(${CURRENCIES.join('|')})\\b`, 'g');
const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu;
const MIN_EXCERPT_LENGTH = 30;

const readJson = (path) => JSON.parse(readFileSync(new URL(path, ROOT_URL), 'utf8'));

const readNamespaces = (directory) =>
  readdirSync(new URL(directory, ROOT_URL))
    .filter((name) => name.endsWith('.json') && name !== 'synonyms.json')
    .map((name) => [basename(name, '.json'), readJson(`${directory}/${name}`)]);

const RESOURCES = Object.fromEntries([
  ...Object.entries(readJson('frontend/locales/es.json')),
  ...readNamespaces('domain/locales/es'),
  ['countries', domainWords.countries],
  ['desk', readJson('admin-panel/locales/es.json')],
]);

/** Returns the Spanish string of `key`, without its leading or trailing placeholder. */
export const getSpanishText = (key) =>
  key
    .split(/[:.]/)
    .reduce((resource, name) => resource[name], RESOURCES)
    .replace(PLACEHOLDER_PATTERN, '')
    .trim();

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);

const splitWords = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** The words that come from the date libraries and not from a locale file. */
function listDateWords() {
  const dates = Array.from({ length: 365 }, (_, index) => new Date(2030, 0, index + 1));
  const names = ['long', 'short'].flatMap((style) =>
    dates.map(new Intl.DateTimeFormat('es', { weekday: style, month: style }).format),
  );
  return [
    ...names,
    'hace unos segundos minuto minutos hora horas día días mes meses hoy ayer anteayer sep',
  ];
}

const SPANISH_WORDS = new Set(
  [...listStrings(RESOURCES), ...listDateWords()].flatMap((text) =>
    splitWords(text.replace(PLACEHOLDER_PATTERN, ' ')),
  ),
);

/** The app renders each heading, list item and link of a text as an element of its own. */
const splitFragments = (text) =>
  text
    .replace(ADDRESS_PATTERN, '\n')
    .split('\n')
    .map((line) => line.replace(/^[•\s]+|[:\s]+$/g, ''));

/** Returns what the seeded users wrote, longest first. It stays in the language of its author. */
export async function getUserTexts({ db }) {
  const rows = await db.many(sql`
    SELECT jsonb_build_array(alias, real_name, bio, area, highlights) AS texts FROM profiles
    UNION ALL SELECT jsonb_build_array(checked_name) FROM accounts
    UNION ALL SELECT jsonb_build_array(title, organization) FROM experiences
    UNION ALL SELECT jsonb_build_array(name, city, about) FROM pages
    UNION ALL SELECT jsonb_build_array(title, city, description) FROM openings
    UNION ALL SELECT jsonb_build_array(note) FROM applications
    UNION ALL SELECT jsonb_build_array(name) FROM saved_searches
    UNION ALL SELECT jsonb_build_array(name) FROM shortlists
    UNION ALL SELECT jsonb_build_array(note) FROM shortlist_entries
    UNION ALL SELECT jsonb_build_array(body) FROM messages
    UNION ALL SELECT jsonb_build_array(text) FROM posts
    UNION ALL SELECT jsonb_build_array(text) FROM comments
    UNION ALL SELECT jsonb_build_array(alias) FROM youth_profiles
    UNION ALL SELECT jsonb_build_array(message) FROM contact_requests
    UNION ALL SELECT jsonb_build_array(evidence) FROM page_requests
    UNION ALL SELECT jsonb_build_array(details) FROM reports
    UNION ALL SELECT jsonb_build_array(note) FROM audit_log`);
  return listStrings([rows, LANGUAGE_NAMES])
    .flatMap((text) => [text, ...splitFragments(text)])
    .filter((text) => splitWords(text).length > 0)
    .sort((first, second) => second.length - first.length);
}

/** Whether `text`, apart from `userTexts`, has a raw value or a word that no Spanish string has. */
export function isUntranslated(text, userTexts) {
  const plainText = text.replace(BIDI_CONTROL_PATTERN, '');
  const excerpt = plainText.replace(/…$/, '').trim();
  const isExcerpt = userTexts.some((userText) => userText.includes(excerpt));
  if (isExcerpt && excerpt.length >= MIN_EXCERPT_LENGTH) return false;

  const appText = userTexts
    .reduce((remainder, userText) => remainder.replaceAll(userText, '*'), plainText)
    .replace(ADDRESS_PATTERN, '*')
    .replace(CURRENCY_PATTERN, '*');
  return (
    RAW_VALUE_PATTERNS.some((pattern) => pattern.test(appText)) ||
    splitWords(appText).some((word) => !SPANISH_WORDS.has(word))
  );
}
