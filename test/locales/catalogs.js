import { readFileSync } from 'node:fs';

export const PROJECT_ROOT = new URL('../../', import.meta.url);

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const readJson = (path) => JSON.parse(readFileSync(new URL(path, PROJECT_ROOT)));

function flattenEntries(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns the app, notification and e-mail strings of `language` by `namespace:key`. */
export function loadCatalog(language) {
  const namespaces = {
    ...readJson(`frontend/locales/${language}.json`),
    notices: readJson(`domain/locales/${language}/notices.json`),
    mail: readJson(`backend/locales/${language}/mail.json`),
  };
  return new Map(
    Object.entries(namespaces).flatMap(([namespace, node]) =>
      flattenEntries(node, `${namespace}:`),
    ),
  );
}

export const ENGLISH_CATALOG = loadCatalog('en');

// The suffix alone is not enough: `too_many` is an error code.
export const isPluralKey = (key) =>
  PLURAL_SUFFIX.test(key) && ENGLISH_CATALOG.has(key.replace(PLURAL_SUFFIX, '_other'));

export const removePluralSuffix = (key) =>
  isPluralKey(key) ? key.replace(PLURAL_SUFFIX, '') : key;
