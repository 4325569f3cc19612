import { useTranslation } from 'react-i18next';
import { useReceivedRequests } from '../../hooks/youth';
import { LinkRow } from '../ui';

export function OwnYouthRow() {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="shirt-outline"
      title={t('youth:own.title')}
      count={useReceivedRequests().meta?.pending}
      href="/my-youth"
    />
  );
}
