import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmEmailForm } from '../components/account/ConfirmEmail';
import { Body, Screen } from '../components/layout';
import { ReceivedInvitations } from '../components/members/ReceivedInvitations';
import { Notice } from '../components/ui';
import { useAccountSync } from '../hooks/account';
import { useSavePendingRedirect } from '../hooks/useSavePendingRedirect';
import { useAccount } from '../store/session';

function JoinScreen({ account: { email, emailVerified } }) {
  const { t } = useTranslation();
  useAccountSync();
  return (
    <Screen title={t('applications:invitations.title')}>
      <Body>
        {emailVerified ? (
          <ReceivedInvitations email={email} />
        ) : (
          <>
            <Notice
              icon="mail-unread-outline"
              tone="warning"
              message={t('members:join.confirmFirst')}
            />
            <ConfirmEmailForm />
          </>
        )}
      </Body>
    </Screen>
  );
}

/** Outside the signed-in layout, so that a new colleague can join without creating a profile. */
export default function Join() {
  const account = useAccount();
  useSavePendingRedirect();
  return account ? <JoinScreen account={account} /> : <Redirect href="/welcome" />;
}
