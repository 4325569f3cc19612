import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../../components/layout';
import { Steps } from '../../components/ui';
import { BadgeStep } from '../../components/verification/BadgeStep';
import { EmailStep } from '../../components/verification/EmailStep';
import { IdentityCheckStep } from '../../components/verification/IdentityCheckStep';
import { NextStep } from '../../components/youth/NextStep';
import { useOwnProfile } from '../../hooks/profiles';
import { useAccount } from '../../store/session';

export default function Verification() {
  const { t } = useTranslation();
  const { kycStatus } = useAccount();
  const { data: profile } = useOwnProfile();
  const isGuardian = Boolean(profile) && isGuardianProfile(profile);
  return (
    <Screen title={t('account:verification.title')}>
      <Body>
        <Steps>
          <EmailStep />
          <IdentityCheckStep isLast={isGuardian} />
          {!isGuardian && <BadgeStep />}
        </Steps>
      </Body>
      {isGuardian && kycStatus === 'verified' && <NextStep />}
    </Screen>
  );
}
