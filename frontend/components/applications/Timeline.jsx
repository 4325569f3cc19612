import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { STATUS_TONES } from '../../constants/tones';
import { useI18n } from '../../hooks/useI18n';
import { Column, Hint, Icon, Panel, Row, Text, TextButton } from '../ui';

const EVENT_ICONS = {
  submitted: 'paper-plane-outline',
  viewed: 'eye-outline',
  shortlisted: 'star-outline',
  offered: 'trophy-outline',
  rejected: 'close',
  withdrawn: 'arrow-undo-outline',
  replied: 'chatbubble-outline',
  closed: 'lock-closed-outline',
};

function TimelineEvent({ event: { kind, createdAt, body, conversationId }, isLast }) {
  const { t, formatTimeAgo } = useI18n();
  return (
    <Row gap="md" role="listitem" style={styles.event}>
      <Column centered>
        <View style={styles.marker}>
          <Icon name={EVENT_ICONS[kind]} size="sm" tone={STATUS_TONES[kind] ?? 'soft'} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap="xs" style={[styles.content, !isLast && styles.spaced]}>
        <Row spread wrap>
          <Text variant={isLast ? 'strong' : 'body'}>{t(`applications:status.${kind}`)}</Text>
          <Hint>{formatTimeAgo(createdAt)}</Hint>
        </Row>
        {body && <Hint selectable>{body}</Hint>}
        {conversationId && (
          <Row>
            <TextButton
              label={t('applications:openChat')}
              href={`/conversations/${conversationId}`}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

export const Timeline = ({ events }) => (
  <Panel gap={null} role="list">
    {events.map((event, index) => (
      <TimelineEvent key={index} event={event} isLast={index === events.length - 1} />
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  event: { alignItems: 'stretch' },
  marker: {
    width: size.avatar.sm,
    height: size.avatar.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  connector: { flex: 1, width: size.border, backgroundColor: colors.chalk },
  content: { paddingTop: space.xs + space.xxs },
  spaced: { paddingBottom: space.lg },
});
