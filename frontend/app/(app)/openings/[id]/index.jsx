import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout';
import { OpeningDetail } from '../../../../components/openings/OpeningDetail';

export default function Opening() {
  const { t } = useTranslation();
  return (
    <Screen title={t('openings:opening')} header={null}>
      <OpeningDetail id={useLocalSearchParams().id} />
    </Screen>
  );
}
