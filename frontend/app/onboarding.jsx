import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Onboarding } from '../components/account/Onboarding';
import { OnboardingMenu } from '../components/account/OnboardingMenu';
import { Screen, TitleHeader } from '../components/layout';
import { useHadActorOnMount } from '../hooks/account';
import { useAccount } from '../store/session';

export default function FirstProfile() {
  const { t } = useTranslation();
  const account = useAccount();
  const hadActorOnMount = useHadActorOnMount();
  if (!account || hadActorOnMount) return <Redirect href="/" />;

  const header = (
    <TitleHeader titleKey="account:onboarding.headline">
      <OnboardingMenu />
    </TitleHeader>
  );
  return (
    <Screen title={t('account:onboarding.title')} header={header}>
      <Onboarding />
    </Screen>
  );
}
