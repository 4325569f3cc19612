import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedMessages } from '../../hooks/privacy';
import { useToggle } from '../../hooks/useToggle';
import { MessageBubble } from '../chat/MessageBubble';
import { Hint, InlineList, Row, Sheet, TextButton } from '../ui';
import { ReportSheet } from './ReportSheet';

function MessagesSheet({ party, onClose }) {
  const { t } = useTranslation();
  const messages = useBlockedMessages(party.id);
  const [reportedId, setReportedId] = useState(null);
  if (reportedId)
    return <ReportSheet target={{ kind: 'message', id: reportedId }} onClose={onClose} />;

  return (
    <Sheet title={t('chat:reportMessage')} onClose={onClose}>
      {messages.data?.length > 0 && <Hint>{t('chat:chooseMessage')}</Hint>}
      <InlineList
        list={messages}
        renderItem={(message) => <MessageBubble message={message} onReport={setReportedId} />}
        empty={<Hint>{t('chat:noMessages')}</Hint>}
      />
    </Sheet>
  );
}

/** Reports a message from the blocked `party`, whose conversation is hidden. */
export function ReportBlockedMessage({ party }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <Row>
      <TextButton
        icon="flag-outline"
        tone="soft"
        label={t('chat:reportMessage')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <MessagesSheet party={party} onClose={sheet.close} />}
    </Row>
  );
}
