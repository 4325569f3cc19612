import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { ConfirmEmailForm } from '../../components/account/ConfirmEmail';
import { Body, Screen } from '../../components/layout';
import { Panel, Section, Status, Text } from '../../components/ui';
import { ActorBadges } from '../../components/verification/ActorBadges';
import { IdentityCheck } from '../../components/verification/IdentityCheck';
import { NextStep } from '../../components/youth/NextStep';
import { useOwnProfile } from '../../hooks/profiles';
import { useAccount } from '../../store/session';

export default function Verification() {
  const { t } = useTranslation();
  const { email, emailVerified, kycStatus } = useAccount();
  const { data: profile } = useOwnProfile();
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
      {kycStatus === 'verified' && profile && isGuardianProfile(profile) && <NextStep />}
    </Screen>
  );
}
