import { useTranslation } from 'react-i18next';
import { useConversations } from '../../hooks/chat';
import { useToggle } from '../../hooks/useToggle';
import { Hint, InlineList, LinkRow, PartyLine, RowBody, RowGroup, Sheet } from '../ui';
import { RevealButton } from './RevealButton';
import { usePeer } from './usePeer';

function RevealTarget({ conversation, profile }) {
  return (
    <RowBody>
      <PartyLine party={usePeer(conversation)}>
        {conversation.party && <RevealButton conversation={conversation} profile={profile} />}
      </PartyLine>
    </RowBody>
  );
}

function RevealSheet({ profile, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('chat:reveal.to')} onClose={onClose}>
      <Hint>{t('chat:reveal.message')}</Hint>
      <InlineList
        list={useConversations(profile.id)}
        Container={RowGroup}
        renderItem={(conversation) => (
          <RevealTarget conversation={conversation} profile={profile} />
        )}
        empty={<Hint>{t('chat:emptyInbox')}</Hint>}
      />
    </Sheet>
  );
}

/** The Privacy screen's row that lists the conversations of `profile`. */
export function RevealRow({ profile }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <LinkRow icon="chatbubble-outline" title={t('chat:reveal.to')} onPress={sheet.open} />
      {sheet.isOpen && <RevealSheet profile={profile} onClose={sheet.close} />}
    </>
  );
}
