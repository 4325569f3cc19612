import { useTranslation } from 'react-i18next';
import { Applicants } from '../../../../components/applicants/Applicants';
import { FUNNEL_STATUSES } from '../../../../components/applicants/Funnel';
import { OwnOpeningScreen } from '../../../../components/openings/OwnOpeningScreen';
import { ColumnsSkeleton } from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';

export default function OpeningApplicants() {
  const { t } = useTranslation();
  const columnCount = useLayout().isWide ? FUNNEL_STATUSES.length : 1;
  return (
    <OwnOpeningScreen
      title={t('applications:applicants')}
      skeleton={<ColumnsSkeleton count={columnCount} />}
    >
      {(opening) => <Applicants opening={opening} />}
    </OwnOpeningScreen>
  );
}
