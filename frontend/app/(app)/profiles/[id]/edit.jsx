import { useTranslation } from 'react-i18next';
import { OwnProfileScreen } from '../../../../components/profile/OwnProfileScreen';
import { ProfileForm } from '../../../../components/profile/ProfileForm';

export default function EditProfile() {
  const { t } = useTranslation();
  return (
    <OwnProfileScreen title={t('profile:edit')}>
      {(profile) => <ProfileForm profile={profile} />}
    </OwnProfileScreen>
  );
}
