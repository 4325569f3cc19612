import { MINUTE } from '@levelpitch/domain/time.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { colors, space } from '../../constants/theme';
import { isSameDay, useTimeLabels } from '../../hooks/useTimeLabels';
import { Avatar, Column, Divider, Hint, Notice, Row, Text, TextButton } from '../ui';
import { getDeliveryStatus } from './DeliveryStatus';
import { InvertedList } from './InvertedList';
import { MessageBubble } from './MessageBubble';

const MAX_GROUP_INTERVAL = 5 * MINUTE;

const isSameGroup = (message, next) =>
  next?.senderId === message.senderId &&
  !message.error &&
  getDeliveryStatus(next) === getDeliveryStatus(message) &&
  new Date(next.createdAt) - new Date(message.createdAt) < MAX_GROUP_INTERVAL;

/** Returns the rows of the inverted list, newest first. */
const buildRows = (messages) =>
  messages
    .map((message, index) => ({
      message,
      startsDay: index === 0 || !isSameDay(message.createdAt, messages[index - 1].createdAt),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    }))
    .reverse();

// Stable from queued to stored. A deleted sender's messages have no `clientId`.
const getRowKey = ({ message: { id, senderId, clientId } }) =>
  clientId ? `${senderId}/${clientId}` : id;

function DaySeparator({ time }) {
  const { formatRelativeDay } = useTimeLabels();
  return (
    <Row gap="md" style={styles.day}>
      <Column fill>
        <Divider />
      </Column>
      <Text variant="overline" tone="soft">
        {formatRelativeDay(time)}
      </Text>
      <Column fill>
        <Divider />
      </Column>
    </Row>
  );
}

function ThreadStart({ party, thread }) {
  const { t } = useTranslation();
  if (thread.hasOlder) {
    return thread.loadError ? (
      <TextButton label={t('chat:loadOlder')} onPress={thread.loadOlder} />
    ) : (
      <ActivityIndicator color={colors.soft} aria-label={t('common:loading')} />
    );
  }
  return (
    <Column gap="lg">
      {party?.kind === 'page' && (
        <Notice icon="shield-checkmark-outline" message={t('openings:neverPay')} />
      )}
      {party && thread.messages.length === 0 && (
        <Column centered gap="md" style={styles.introduction}>
          <Avatar party={party} size="lg" />
          <Hint centered>{t('chat:start', { name: party.name })}</Hint>
        </Column>
      )}
    </Column>
  );
}

/** With `onReport`, each received message gets a button that calls it with the message's id. */
export function MessageList({ conversation, thread, onReport }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const newestQueuedId = thread.messages.findLast((message) => !message.id)?.clientId;
  useEffect(() => {
    if (newestQueuedId) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newestQueuedId]);

  const renderRow = ({ item: { message, startsDay, endsGroup } }) => (
    <Column>
      {startsDay && <DaySeparator time={message.createdAt} />}
      <MessageBubble
        message={message}
        party={conversation.party}
        isOwn={message.senderId === conversation.actorId}
        endsGroup={endsGroup}
        onReport={onReport}
      />
    </Column>
  );
  return (
    <InvertedList
      ref={listRef}
      role="log"
      aria-label={t('chat:messages')}
      tabIndex={0}
      data={buildRows(thread.messages)}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListFooterComponent={<ThreadStart party={conversation.party} thread={thread} />}
      onEndReached={thread.loadError ? undefined : thread.loadOlder}
      contentContainerStyle={styles.content}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  introduction: { paddingVertical: space.xl },
  day: { paddingTop: space.lg, paddingBottom: space.md },
});
