import { useTranslation } from 'react-i18next';
import { PasswordField } from '../form';

export function CurrentPasswordField() {
  const { t } = useTranslation();
  return (
    <PasswordField label={t('settings:password.current')} hint={t('settings:password.forgotten')} />
  );
}
