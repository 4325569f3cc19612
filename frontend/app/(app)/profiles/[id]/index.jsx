import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout';
import { ProfileDetail } from '../../../../components/profile/ProfileDetail';

export default function Profile() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:nav.profile')} header={null}>
      <ProfileDetail id={useLocalSearchParams().id} />
    </Screen>
  );
}
