import { useTranslation } from 'react-i18next';
import { Applicants } from '../../../../components/applicants/Applicants';
import { OwnOpeningScreen } from '../../../../components/openings/OwnOpeningScreen';
import { CardsSkeleton } from '../../../../components/ui';

export default function OpeningApplicants() {
  const { t } = useTranslation();
  return (
    <OwnOpeningScreen title={t('applications:applicants')} skeleton={<CardsSkeleton />}>
      {(opening) => <Applicants opening={opening} />}
    </OwnOpeningScreen>
  );
}
