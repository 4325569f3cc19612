import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { NewYouthForm } from '../../../components/youth/NewYouthForm';
import { useAccount, useActor } from '../../../store/session';

export default function NewYouth() {
  const { t } = useTranslation();
  const { kycStatus } = useAccount();
  const { id, kind } = useActor();
  if (kycStatus !== 'verified' || kind !== 'profile') return <Redirect href="/my-youth" />;
  return (
    <Screen title={t('youth:own.add')}>
      <NewYouthForm key={id} />
    </Screen>
  );
}
