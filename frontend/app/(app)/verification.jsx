import { useTranslation } from 'react-i18next';
import { ConfirmEmailForm } from '../../components/account/ConfirmEmail';
import { Body, Screen } from '../../components/layout';
import { Panel, Section, Status, Text } from '../../components/ui';
import { ActorBadges } from '../../components/verification/ActorBadges';
import { IdentityCheck } from '../../components/verification/IdentityCheck';
import { useAccount } from '../../store/session';

export default function Verification() {
  const { t } = useTranslation();
  const { email, emailVerified, kycStatus } = useAccount();
  return (
    <Screen title={t('account:verification.title')}>
      <Body>
        <Section title={t('auth:email')}>
          <Panel>
            <Status
              tone={emailVerified ? 'good' : 'warning'}
              label={t(emailVerified ? 'account:email.confirmed' : 'account:email.unconfirmed')}
            />
            {emailVerified ? <Text>{email}</Text> : <ConfirmEmailForm />}
          </Panel>
        </Section>
        <IdentityCheck />
        {kycStatus === 'verified' && <ActorBadges />}
      </Body>
    </Screen>
  );
}
