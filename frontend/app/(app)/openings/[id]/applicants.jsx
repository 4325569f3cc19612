import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '../../../../components/applications/ApplicationCard';
import { Screen } from '../../../../components/layout';
import { Button, EmptyState, PagedList, SectionLabel } from '../../../../components/ui';
import { useApplicants } from '../../../../hooks/applications';
import { buildSearchHref } from '../../../../services/searchParams';

export default function Applicants() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const applicants = useApplicants(id);
  const opening = applicants.data?.[0]?.opening;
  return (
    <Screen title={t('applications:applicants')}>
      <PagedList
        list={applicants}
        header={opening && <SectionLabel title={opening.title} />}
        renderItem={(application) => <ApplicationCard application={application} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('applications:none.title')}
            message={t('applications:none.opening')}
          >
            <Button
              label={t('openings:findCandidates')}
              href={buildSearchHref('people', { openingId: id })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
