import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Sets the document's `title` and language while the screen is focused. */
export function useDocumentTitle(title) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  useFocusEffect(
    useCallback(() => {
      document.title = t('common:documentTitle', { title });
      document.documentElement.lang = language;
    }, [t, title, language]),
  );
}
