import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { VerifiedPageGate } from '../../../components/youth/VerifiedPageGate';
import { YouthDetail } from '../../../components/youth/YouthDetail';

export default function YouthProfile() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <VerifiedPageGate>
      <Screen title={t('youth:space')}>
        <YouthDetail id={id} />
      </Screen>
    </VerifiedPageGate>
  );
}
