import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { usePrefetchThread, useQueuedMessages } from '../../hooks/useThread';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { useMessageDrafts } from '../../store/messageDrafts';
import { Avatar, Column, CountBadge, Hint, PartyName, Row, Text, Touchable } from '../ui';
import { DeliveryIcon } from './DeliveryStatus';
import { usePeer } from './usePeer';

function Preview({ conversation, message }) {
  const { t } = useTranslation();
  const draft = useMessageDrafts((drafts) => drafts[conversation.id]);
  const isUnread = conversation.unreadCount > 0;

  if (draft && !isUnread) {
    return (
      <Hint tone="warning" numberOfLines={1}>
        {t('chat:draft', { text: draft })}
      </Hint>
    );
  }
  if (!message) return <Hint>{t('chat:noMessages')}</Hint>;
  return (
    <Row gap="xs">
      {message.senderId === conversation.actorId && <DeliveryIcon message={message} />}
      <Hint tone={isUnread ? 'ink' : 'soft'} numberOfLines={1}>
        {message.body ?? t('chat:removed')}
      </Hint>
    </Row>
  );
}

export function ConversationRow({ conversation, selected, onPress }) {
  const { formatTimeOrDay } = useTimeLabels();
  const { id, lastMessage, unreadCount } = conversation;
  const peer = usePeer(conversation);
  const message = useQueuedMessages(id).at(-1) ?? lastMessage;
  usePrefetchThread(conversation);

  return (
    <Touchable
      href={`/conversations/${id}`}
      onPress={onPress}
      aria-current={selected || undefined}
      style={[styles.row, selected && styles.selected]}
    >
      <Row gap="md">
        <Avatar party={peer} />
        <Column fill gap="xxs">
          <Row spread>
            <PartyName party={peer} numberOfLines={1} />
            {message && (
              <Text variant="caption" tone={unreadCount ? 'brand' : 'soft'} style={styles.time}>
                {formatTimeOrDay(message.createdAt)}
              </Text>
            )}
          </Row>
          <Row>
            <Column fill>
              <Preview conversation={conversation} message={message} />
            </Column>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.panel },
  time: { flexShrink: 0 },
});
