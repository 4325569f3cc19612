import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Sets the document's `title`, language and direction while the screen is focused. */
export function useDocumentTitle(title) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const direction = i18n.dir(language);
  useFocusEffect(
    useCallback(() => {
      document.title = t('common:documentTitle', { title });
      document.documentElement.lang = language;
      document.documentElement.dir = direction;
    }, [t, title, language, direction]),
  );
}
