import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout';
import { DeletionForm } from '../components/settings/DeletionForm';
import { useAccount } from '../store/session';

/** Outside the `(app)` group, so that an account with no profile can be deleted too. */
export default function DeleteAccount() {
  const { t } = useTranslation();
  if (!useAccount()) return <Redirect href="/welcome" />;
  return (
    <Screen title={t('settings:deletion.title')}>
      <DeletionForm />
    </Screen>
  );
}
