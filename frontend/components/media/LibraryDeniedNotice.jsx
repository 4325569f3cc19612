import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Notice, TextButton } from '../ui';

export function LibraryDeniedNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t('errors:library_denied')}>
      <TextButton label={t('common:openSettings')} onPress={openSettings} />
    </Notice>
  );
}
