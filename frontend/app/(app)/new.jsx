import { useTranslation } from 'react-i18next';
import { Onboarding } from '../../components/account/Onboarding';
import { Screen } from '../../components/layout';

export default function NewActor() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account:switcher.add')}>
      <Onboarding />
    </Screen>
  );
}
