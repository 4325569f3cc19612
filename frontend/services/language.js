// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@levelpitch/domain/languages.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES } from '../locales';

const STORAGE_KEY = 'levelpitch.language';

const i18n = createInstance().use(initReactI18next);
i18n.init({
  resources: {},
  fallbackLng: false,
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('lowercase', (text, language) => text.toLocaleLowerCase(language));

async function loadLanguage(language) {
  const { words, ...screens } = await LOCALES[language]();
  for (const [namespace, resources] of Object.entries({ ...words, ...screens })) {
    i18n.addResourceBundle(language, namespace, resources);
  }
  await i18n.changeLanguage(language);
}

/** Loads the stored language, falling back to the device's languages and `DEFAULT_LANGUAGE`. */
export async function restoreLanguage() {
  const preferredLanguages = [
    await AsyncStorage.getItem(STORAGE_KEY),
    ...getLocales().map(({ languageCode }) => languageCode),
  ];
  await loadLanguage(
    preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE,
  );
}

export async function setLanguage(language) {
  await loadLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
