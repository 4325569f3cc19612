import { useTranslation } from 'react-i18next';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { PageForm } from '../../../../components/pages/PageForm';

export default function EditPage() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('pages:edit')}>{(page) => <PageForm page={page} />}</OwnPageScreen>
  );
}
