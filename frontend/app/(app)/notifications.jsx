import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { Button, EmptyState, IconButton, PagedList } from '../../components/ui';
import { useMarkAllRead, useNotifications } from '../../hooks/notifications';
import { useAction } from '../../hooks/useAction';

export default function Notifications() {
  const { t } = useTranslation();
  const list = useNotifications();
  const markAll = useAction(useMarkAllRead());
  return (
    <Screen
      title={t('common:nav.notifications')}
      actions={
        list.meta?.unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('account:notifications.markAll')}
            onPress={markAll.run}
          />
        )
      }
    >
      <PagedList
        list={list}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account:notifications.none')}
            message={t('account:notifications.noneHint')}
          >
            <Button label={t('common:browseOpenings')} href="/openings" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
