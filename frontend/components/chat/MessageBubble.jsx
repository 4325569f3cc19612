import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { Column, Hint, IconButton, LinkedText, Row, Text } from '../ui';
import { DeliveryStatus } from './DeliveryStatus';
import { FailedMessageActions } from './FailedMessageActions';

/** `endsGroup` adds the time and, if `isOwn`, the delivery status. */
export const MessageBubble = memo(function MessageBubble({
  message,
  party,
  isOwn,
  endsGroup,
  onReport,
}) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeLabels();
  const { id, body, error, createdAt } = message;
  const isFilled = isOwn && Boolean(id && body);
  const tone = isFilled ? 'canvas' : 'ink';

  return (
    <Column gap="xs" style={[isOwn ? styles.own : styles.received, endsGroup && styles.groupEnd]}>
      <Row gap="xs" style={styles.line}>
        <Column
          testID="message-body"
          style={[
            styles.bubble,
            isFilled && styles.filled,
            !id && styles.queued,
            error && styles.failed,
            endsGroup && (isOwn ? styles.ownTail : styles.receivedTail),
          ]}
        >
          {body ? (
            <LinkedText text={body} tone={tone} linkTone={isFilled ? tone : 'brand'} />
          ) : (
            <Hint>{t('chat:removed')}</Hint>
          )}
        </Column>
        {onReport && body && !isOwn && (
          <IconButton
            icon="flag-outline"
            tone="danger"
            label={t('chat:reportThis')}
            onPress={() => onReport(id)}
          />
        )}
      </Row>
      {endsGroup && (
        <Row style={styles.details}>
          <Text variant="micro" tone="soft">
            {formatClockTime(createdAt)}
          </Text>
          {isOwn && <DeliveryStatus message={message} />}
        </Row>
      )}
      {error && <FailedMessageActions message={message} party={party} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end', paddingStart: space.xxl, paddingBottom: space.xs },
  received: { alignItems: 'flex-start', paddingEnd: space.xxl, paddingBottom: space.xs },
  groupEnd: { paddingBottom: space.md },
  line: { maxWidth: '100%' },
  bubble: {
    flexShrink: 1,
    maxWidth: width.sheet,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
  queued: { borderColor: colors.brand, backgroundColor: colors.tint },
  failed: { borderColor: colors.danger },
  ownTail: { borderBottomEndRadius: space.xs },
  receivedTail: { borderBottomStartRadius: space.xs },
  details: { paddingHorizontal: space.xs },
});
