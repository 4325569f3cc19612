import { useTranslation } from 'react-i18next';
import { BackHeader, Body, Screen } from '../components/layout';
import { ErrorState } from '../components/ui';

const NOT_FOUND = { code: 'not_found' };

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:notFound')} header={<BackHeader />}>
      <Body>
        <ErrorState error={NOT_FOUND} />
      </Body>
    </Screen>
  );
}
