import { notificationPath, notificationText } from '@levelpitch/domain/notifications.js';
import { useMarkRead } from '../../hooks/notifications';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { navigateTo } from '../../services/navigation';
import { useAccount, useActor } from '../../store/session';
import { Avatar, Card, Column, Hint, Row, Status, Text } from '../ui';

export function NotificationCard({ notification, footer }) {
  const { t, formatTimeAgo } = useI18n();
  const { actors } = useAccount();
  const activeActor = useActor();
  const markRead = useAction(useMarkRead(), { onError: ({ code }) => code === 'offline' });
  const { id, source, actorId, details, readAt, createdAt } = notification;
  const recipient = actors.find((actor) => actor.id === actorId);
  const href = notificationPath(notification);

  function openNotification() {
    if (!readAt) markRead.run(id);
    navigateTo(href);
  }
  return (
    <Card href={href} onPress={openNotification} highlighted={!readAt} footer={footer}>
      <Row top gap="md">
        <Avatar party={source ?? recipient ?? activeActor} />
        <Column fill gap="xs">
          <Text>{notificationText(t, notification)}</Text>
          {Boolean(details.note) && <Text tone="soft">{details.note}</Text>}
          <Row spread>
            <Hint>
              {joinDetails(formatTimeAgo(createdAt), actors.length > 1 && recipient?.name)}
            </Hint>
            {!readAt && <Status tone="brand" label={t('account:notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
