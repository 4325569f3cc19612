import './polyfills';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@levelpitch/domain/languages.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getScript, TYPOGRAPHY_BY_SCRIPT } from '../constants/typography';
import { LOCALES } from '../locales';
import { useLocale } from '../store/locale';
import { isolateBidiText } from './bidi';

const STORAGE_KEY = 'levelpitch.language';

// Other codes that devices report for Norwegian and Indonesian.
const LANGUAGE_ALIASES = { no: 'nb', nn: 'nb', in: 'id' };

const i18n = createInstance().use(initReactI18next);
i18n.init({
  resources: {},
  fallbackLng: false,
  defaultNS: 'common',
  // React escapes markup, so this hook only has to isolate text direction.
  interpolation: { escape: isolateBidiText },
});
i18n.services.formatter.add('lowercase', (text, language) => text.toLocaleLowerCase(language));

async function loadLanguage(language) {
  const script = getScript(language);
  const [{ domain, notices, app }] = await Promise.all([
    LOCALES[language](),
    // If a font cannot be downloaded, text falls back to the system font.
    loadAsync(TYPOGRAPHY_BY_SCRIPT[script].files).catch(() => {}),
  ]);
  for (const [namespace, resources] of Object.entries({ ...domain, notices, ...app })) {
    i18n.addResourceBundle(language, namespace, resources);
  }
  useLocale.setState({ language, script, direction: i18n.dir(language) });
  await i18n.changeLanguage(language);
}

/** Loads the stored language, falling back to the device's languages and `DEFAULT_LANGUAGE`. */
export async function restoreLanguage() {
  const preferredLanguages = [
    await AsyncStorage.getItem(STORAGE_KEY),
    ...getLocales().map(({ languageCode }) => LANGUAGE_ALIASES[languageCode] ?? languageCode),
  ];
  await loadLanguage(
    preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE,
  );
}

export async function setLanguage(language) {
  await loadLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
