import { useTranslation } from 'react-i18next';
import { ApplicationList } from '../../../components/applications/ApplicationList';
import { Screen } from '../../../components/layout';

export default function MyApplications() {
  const { t } = useTranslation();
  return (
    <Screen title={t('applications:mine')}>
      <ApplicationList />
    </Screen>
  );
}
