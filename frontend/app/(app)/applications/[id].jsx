import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicationDetail } from '../../../components/applications/ApplicationDetail';
import { QueryBody, Screen } from '../../../components/layout';
import { CardsSkeleton } from '../../../components/ui';
import { useApplication } from '../../../hooks/applications';

export default function Application() {
  const { t } = useTranslation();
  return (
    <Screen title={t('applications:application')}>
      <QueryBody
        query={useApplication(useLocalSearchParams().id)}
        skeleton={<CardsSkeleton count={2} />}
      >
        {(application) => <ApplicationDetail application={application} />}
      </QueryBody>
    </Screen>
  );
}
