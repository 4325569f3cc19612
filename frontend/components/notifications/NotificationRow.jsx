import { notificationPath, notificationText } from '@levelpitch/domain/notifications.js';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useMarkRead } from '../../hooks/notifications';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { getActorHref, navigateTo } from '../../services/navigation';
import { useAccount, useSession } from '../../store/session';
import { Column, Hint, Row, Status, Text, Touchable } from '../ui';
import { NotificationAvatar } from './NotificationAvatar';

export function NotificationRow({ notification }) {
  const { t, formatTimeAgo } = useI18n();
  const { actors } = useAccount();
  const markRead = useAction(useMarkRead(), { onError: ({ code }) => code === 'offline' });
  const { id, actorId, details, readAt, createdAt } = notification;
  const recipient = actors.find((actor) => actor.id === actorId);
  const href = useSession((session) =>
    getActorHref(session, notificationPath(notification), actorId),
  );

  function openNotification() {
    if (!readAt) markRead.run(id);
    navigateTo(href);
  }
  return (
    <Touchable href={href} onPress={openNotification} style={styles.row}>
      <Row top gap="lg">
        <NotificationAvatar notification={notification} />
        <Column fill gap="xxs">
          <Text tone={readAt ? 'soft' : 'ink'}>{notificationText(t, notification)}</Text>
          {Boolean(details.note) && <Text tone="soft">{details.note}</Text>}
          <Row spread>
            <Hint>
              {joinDetails(formatTimeAgo(createdAt), actors.length > 1 && recipient?.name)}
            </Hint>
            {!readAt && <Status tone="brand" label={t('account:notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
