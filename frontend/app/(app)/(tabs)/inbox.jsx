import { useTranslation } from 'react-i18next';
import { ApplicationList } from '../../../components/applications/ApplicationList';
import { Screen, TabHeader } from '../../../components/layout';

export default function Inbox() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:nav.inbox')} header={<TabHeader titleKey="applications:inbox" />}>
      <ApplicationList />
    </Screen>
  );
}
