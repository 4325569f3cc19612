import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation } from '../../hooks/chat';
import { useQueuedMessages, useReadReceipt, useThread } from '../../hooks/useThread';
import { useToggle } from '../../hooks/useToggle';
import { useMessageDrafts } from '../../store/messageDrafts';
import { ActorContext } from '../../store/session';
import { BackHeader, Body, Footer } from '../layout';
import { ReportSheet } from '../privacy/ReportSheet';
import {
  Button,
  EmptyState,
  Hint,
  LiveText,
  Panel,
  QueryResult,
  Row,
  Text,
  TextButton,
  ThreadSkeleton,
} from '../ui';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';

function ThreadFooter({ conversation, reportMode }) {
  const { t } = useTranslation();
  if (reportMode.isOpen) {
    return (
      <Row spread>
        <LiveText role="status" variant="small" tone="soft">
          {t('chat:chooseMessage')}
        </LiveText>
        <TextButton label={t('common:cancel')} onPress={reportMode.close} />
      </Row>
    );
  }
  if (!conversation.party) return <Hint centered>{t('errors:recipient_deleted')}</Hint>;
  return <Composer conversation={conversation} />;
}

function LoadedThread({ conversation, hasBackButton }) {
  const thread = useThread(conversation);
  const reportMode = useToggle();
  const [reportedId, setReportedId] = useState(null);
  useReadReceipt(conversation, thread.messages);

  const hasReceived = thread.messages.some(({ senderId }) => senderId !== conversation.actorId);
  function closeReport() {
    setReportedId(null);
    reportMode.close();
  }
  return (
    <ActorContext value={conversation.actorId}>
      <ThreadHeader
        conversation={conversation}
        hasBackButton={hasBackButton}
        onReportMessage={hasReceived && reportMode.open}
      />
      <MessageList
        conversation={conversation}
        thread={thread}
        onReport={reportMode.isOpen && setReportedId}
      />
      <Footer>
        <ThreadFooter conversation={conversation} reportMode={reportMode} />
      </Footer>
      {reportedId && (
        <ReportSheet target={{ kind: 'message', id: reportedId }} onClose={closeReport} />
      )}
    </ActorContext>
  );
}

/** Queued messages and the draft stay visible here, so that their text can be copied or discarded. */
function UnavailableThread({ id }) {
  const { t } = useTranslation();
  const draft = useMessageDrafts((drafts) => drafts[id]);
  return (
    <>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('common:notFound')}
        message={t('chat:unavailable')}
      >
        <Button label={t('chat:backToInbox')} href="/inbox" />
      </EmptyState>
      {useQueuedMessages(id).map((message) => (
        <MessageBubble key={message.clientId} message={message} isOwn endsGroup />
      ))}
      {Boolean(draft) && (
        <Panel>
          <Text selectable>{draft}</Text>
        </Panel>
      )}
    </>
  );
}

/** A conversation, as a screen's content or in the inbox's second pane. */
export function Thread({ id, hasBackButton }) {
  const query = useConversation(id);
  if (query.data) return <LoadedThread conversation={query.data} hasBackButton={hasBackButton} />;
  return (
    <>
      {hasBackButton && <BackHeader />}
      <Body>
        {query.error?.code === 'not_found' ? (
          <UnavailableThread id={id} />
        ) : (
          <QueryResult query={query} skeleton={<ThreadSkeleton />} />
        )}
      </Body>
    </>
  );
}
