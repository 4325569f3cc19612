import { useTranslation } from 'react-i18next';
import { NewOpeningEditor } from '../../../../components/openings/NewOpeningEditor';
import { OwnOpeningScreen } from '../../../../components/openings/OwnOpeningScreen';

export default function DuplicateOpening() {
  const { t } = useTranslation();
  return (
    <OwnOpeningScreen title={t('openings:new')}>
      {(opening) => <NewOpeningEditor page={opening.page} source={opening} />}
    </OwnOpeningScreen>
  );
}
