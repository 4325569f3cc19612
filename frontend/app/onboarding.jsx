import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Onboarding } from '../components/account/Onboarding';
import { useSignOutAction } from '../components/account/useSignOutAction';
import { Screen, TitleHeader } from '../components/layout';
import { TextButton } from '../components/ui';
import { useAccount, useActor } from '../store/session';

export default function FirstProfile() {
  const { t } = useTranslation();
  const account = useAccount();
  const [hadActorOnMount] = useState(Boolean(useActor()));
  const signOut = useSignOutAction();
  if (!account || hadActorOnMount) return <Redirect href="/" />;

  const header = (
    <TitleHeader titleKey="account:onboarding.headline">
      <TextButton tone="soft" label={t('account:signOut.action')} onPress={signOut.run} />
    </TitleHeader>
  );
  return (
    <Screen title={t('account:onboarding.title')} header={header}>
      <Onboarding />
    </Screen>
  );
}
