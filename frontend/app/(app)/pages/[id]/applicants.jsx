import { useTranslation } from 'react-i18next';
import { ApplicantCard } from '../../../../components/applicants/ApplicantCard';
import { navigateBack } from '../../../../components/layout';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { Button, CardsSkeleton, EmptyState, PagedList } from '../../../../components/ui';
import { useUndecidedApplications } from '../../../../hooks/applications';

function UndecidedList() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useUndecidedApplications()}
      renderItem={(application) => <ApplicantCard application={application} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={t('applications:undecided.none')}
          message={t('applications:none.page')}
        >
          <Button outlined label={t('common:done')} onPress={navigateBack} />
        </EmptyState>
      }
    />
  );
}

export default function UndecidedApplicants() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('applications:undecided.title')} skeleton={<CardsSkeleton />}>
      {() => <UndecidedList />}
    </OwnPageScreen>
  );
}
