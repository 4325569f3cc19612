import { useTranslation } from 'react-i18next';
import { NewOpeningEditor } from '../../../../components/openings/NewOpeningEditor';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';

export default function NewOpening() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen full title={t('openings:new')}>
      {(page) => <NewOpeningEditor page={page} />}
    </OwnPageScreen>
  );
}
