import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicantDetail } from '../../../components/applicants/ApplicantDetail';
import { ApplicationDetail } from '../../../components/applications/ApplicationDetail';
import { QueryBody, Screen } from '../../../components/layout';
import { ProfileActions } from '../../../components/profile/ProfileActions';
import { CardsSkeleton } from '../../../components/ui';
import { useApplication } from '../../../hooks/applications';

export default function Application() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useApplication(id);

  if (query.data?.side === 'page') {
    const { opening, profile } = query.data;
    return (
      <Screen
        title={t('applications:applicant')}
        actorId={opening.pageId}
        actions={<ProfileActions profile={profile} />}
      >
        <ApplicantDetail id={id} />
      </Screen>
    );
  }
  return (
    <Screen title={t('applications:application')} actorId={query.data?.profileId}>
      <QueryBody query={query} skeleton={<CardsSkeleton count={2} />}>
        {(application) => <ApplicationDetail application={application} />}
      </QueryBody>
    </Screen>
  );
}
