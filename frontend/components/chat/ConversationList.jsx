import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useConversations } from '../../hooks/chat';
import { useOutbox } from '../../store/outbox';
import { useActor } from '../../store/session';
import { BrowseButton } from '../finding/BrowseButton';
import {
  EmptyState,
  LinkRow,
  Notice,
  PagedList,
  RowGroup,
  RowsSkeleton,
  SectionLabel,
  TextButton,
} from '../ui';
import { ConversationRow } from './ConversationRow';

/** Leads to a refused message even if its conversation is no longer listed. */
function FailedMessageNotice() {
  const { t } = useTranslation();
  const failed = useOutbox(({ messages }) => messages.find(({ error }) => error));
  if (!failed) return null;
  return (
    <Notice icon="alert-circle-outline" tone="danger" message={t('chat:failedNotice')}>
      <TextButton label={t('chat:showMessage')} href={`/conversations/${failed.conversationId}`} />
    </Notice>
  );
}

/** The active actor's conversations. With `onSelect`, a row calls it instead of navigating. */
export function ConversationList({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const actor = useActor();
  const isPage = actor.kind === 'page';
  const isGuardian = isGuardianProfile(actor);

  const header = (
    <>
      <FailedMessageNotice />
      {!isGuardian && (
        <RowGroup>
          <LinkRow
            icon="paper-plane-outline"
            title={t(isPage ? 'applications:undecided.title' : 'applications:mine')}
            href={isPage ? `/pages/${actor.id}/applicants` : '/applications'}
          />
        </RowGroup>
      )}
      <SectionLabel title={t('chat:messages')} />
    </>
  );
  return (
    <PagedList
      list={useConversations(actor.id)}
      extraData={selectedId}
      header={header}
      skeleton={<RowsSkeleton />}
      ItemSeparatorComponent={null}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          selected={conversation.id === selectedId}
          onPress={onSelect && (() => onSelect(conversation.id))}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat:noMessages')}
          message={t(isGuardian ? 'youth:guardian.emptyInbox' : 'chat:emptyInbox')}
        >
          <BrowseButton />
        </EmptyState>
      }
    />
  );
}
