import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { EmailChange } from '../../../components/settings/EmailChange';

export default function ChangeEmail() {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth:email')}>
      <EmailChange />
    </Screen>
  );
}
