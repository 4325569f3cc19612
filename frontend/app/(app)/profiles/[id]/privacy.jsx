import { useTranslation } from 'react-i18next';
import { PrivacySettings } from '../../../../components/privacy/PrivacySettings';
import { OwnProfileScreen } from '../../../../components/profile/OwnProfileScreen';
import { RowGroupSkeleton } from '../../../../components/ui';

export default function Privacy() {
  const { t } = useTranslation();
  return (
    <OwnProfileScreen title={t('privacy:title')} skeleton={<RowGroupSkeleton count={5} />}>
      {(profile) => <PrivacySettings profile={profile} />}
    </OwnProfileScreen>
  );
}
