import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout';
import { PageDetail } from '../../../../components/pages/PageDetail';

export default function Page() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:nav.page')} header={null}>
      <PageDetail id={useLocalSearchParams().id} />
    </Screen>
  );
}
