import { useTranslation } from 'react-i18next';
import { ConversationList } from '../../../components/chat/ConversationList';
import { InboxPanes } from '../../../components/chat/InboxPanes';
import { Screen, TabHeader } from '../../../components/layout';
import { useLayout } from '../../../hooks/useLayout';

export default function Inbox() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Screen
      title={t('common:nav.inbox')}
      header={isWide ? null : <TabHeader titleKey="chat:inbox" />}
      full={isWide}
    >
      {isWide ? <InboxPanes /> : <ConversationList />}
    </Screen>
  );
}
