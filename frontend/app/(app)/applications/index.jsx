import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicationList } from '../../../components/applications/ApplicationList';
import { Screen } from '../../../components/layout';
import { useActor } from '../../../store/session';

export default function MyApplications() {
  const { t } = useTranslation();
  const actor = useActor();
  if (actor.kind === 'page') return <Redirect href={`/pages/${actor.id}/applicants`} />;
  return (
    <Screen title={t('applications:mine')}>
      <ApplicationList />
    </Screen>
  );
}
