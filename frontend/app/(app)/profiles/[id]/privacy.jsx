import { useTranslation } from 'react-i18next';
import { PrivacySettings } from '../../../../components/privacy/PrivacySettings';
import { OwnProfileScreen } from '../../../../components/profile/OwnProfileScreen';

export default function Privacy() {
  const { t } = useTranslation();
  return (
    <OwnProfileScreen title={t('privacy:title')}>
      {(profile) => <PrivacySettings profile={profile} />}
    </OwnProfileScreen>
  );
}
