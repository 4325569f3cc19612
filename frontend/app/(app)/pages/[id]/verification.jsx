import { useTranslation } from 'react-i18next';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { PageVerification } from '../../../../components/pages/PageVerification';
import { DetailSkeleton } from '../../../../components/ui';

export default function VerifyPage() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('pages:verification.title')} skeleton={<DetailSkeleton />}>
      {(page) => <PageVerification page={page} />}
    </OwnPageScreen>
  );
}
