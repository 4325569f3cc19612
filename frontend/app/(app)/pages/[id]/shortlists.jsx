import { useTranslation } from 'react-i18next';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { ShortlistIndex } from '../../../../components/shortlists/ShortlistIndex';
import { RowsSkeleton } from '../../../../components/ui';

export default function Shortlists() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('shortlists:title')} skeleton={<RowsSkeleton />}>
      {({ id }) => <ShortlistIndex pageId={id} />}
    </OwnPageScreen>
  );
}
