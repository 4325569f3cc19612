import { STATUS_TONES } from '../../constants/tones';
import { useI18n } from '../../hooks/useI18n';
import { Hint, Row, Step, Steps, TextButton } from '../ui';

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
    <Step
      icon={EVENT_ICONS[kind]}
      tone={STATUS_TONES[kind]}
      title={t(`applications:status.${kind}`)}
      aside={<Hint>{formatTimeAgo(createdAt)}</Hint>}
      isCurrent={isLast}
      isLast={isLast}
    >
      {body && <Hint selectable>{body}</Hint>}
      {conversationId && (
        <Row>
          <TextButton
            label={t('applications:openChat')}
            href={`/conversations/${conversationId}`}
          />
        </Row>
      )}
    </Step>
  );
}

export const Timeline = ({ events }) => (
  <Steps>
    {events.map((event, index) => (
      <TimelineEvent key={index} event={event} isLast={index === events.length - 1} />
    ))}
  </Steps>
);
