import { useTranslation } from 'react-i18next';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { ShortlistIndex } from '../../../../components/shortlists/ShortlistIndex';
import { CardsSkeleton } from '../../../../components/ui';

export default function Shortlists() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('shortlists:title')} skeleton={<CardsSkeleton />}>
      {({ id }) => <ShortlistIndex pageId={id} />}
    </OwnPageScreen>
  );
}
