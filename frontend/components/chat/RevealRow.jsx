import { useTranslation } from 'react-i18next';
import { useConversations } from '../../hooks/chat';
import { useToggle } from '../../hooks/useToggle';
import { showDialog } from '../../store/overlays';
import {
  Hint,
  Icon,
  InlineList,
  LinkRow,
  PartyLine,
  RowBody,
  RowGroup,
  Sheet,
  Touchable,
} from '../ui';
import { useReveal } from './useReveal';

function RevealTarget({ conversation }) {
  const { t } = useTranslation();
  const { run, isRevealed } = useReveal(conversation);
  const content = (
    <RowBody>
      <PartyLine party={conversation.party} caption={isRevealed && t('chat:reveal.done')}>
        {isRevealed ? (
          <Icon name="checkmark-circle" tone="good" />
        ) : (
          <Icon name="eye-outline" tone="brand" />
        )}
      </PartyLine>
    </RowBody>
  );
  return isRevealed ? content : <Touchable onPress={run}>{content}</Touchable>;
}

function RevealSheet({ profileId, onClose }) {
  const { t } = useTranslation();
  const list = useConversations(profileId);
  return (
    <Sheet title={t('chat:reveal.to')} onClose={onClose}>
      <Hint>{t('chat:reveal.message')}</Hint>
      <InlineList
        list={{ ...list, data: list.data?.filter(({ party }) => party) }}
        Container={RowGroup}
        renderItem={(conversation) => <RevealTarget conversation={conversation} />}
        empty={<Hint>{t('chat:emptyInbox')}</Hint>}
      />
    </Sheet>
  );
}

/** The Privacy screen's row that lists the conversations of the own `profile`. */
export function RevealRow({ profile }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const title = t('chat:reveal.to');
  const showExplanation = () => showDialog({ title, message: t('chat:reveal.nothingYet') });
  return (
    <>
      <LinkRow
        icon="chatbubble-outline"
        title={title}
        onPress={profile.realName || profile.photoUrl ? sheet.open : showExplanation}
      />
      {sheet.isOpen && <RevealSheet profileId={profile.id} onClose={sheet.close} />}
    </>
  );
}
