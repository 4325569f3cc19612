import { useTranslation } from 'react-i18next';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { PageHome } from '../../../../components/pages/PageHome';
import { DetailSkeleton } from '../../../../components/ui';

export default function ManagePage() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('common:nav.page')} skeleton={<DetailSkeleton />}>
      {({ id }) => <PageHome id={id} />}
    </OwnPageScreen>
  );
}
