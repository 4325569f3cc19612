import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';

/** Copies `url`, because not every browser has a share sheet. */
export function useShareLink(url) {
  const { t } = useTranslation();
  return useAction(() => setStringAsync(url), { successMessage: t('openings:linkCopied') });
}
