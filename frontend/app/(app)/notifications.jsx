import { useTranslation } from 'react-i18next';
import { BrowseButton } from '../../components/finding/BrowseButton';
import { Screen } from '../../components/layout';
import { groupNotifications } from '../../components/notifications/groupNotifications';
import { NotificationGroup } from '../../components/notifications/NotificationGroup';
import { EmptyState, IconButton, PagedList, RowsSkeleton } from '../../components/ui';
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
        <>
          {list.meta?.unread > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('account:notifications.markAll')}
              onPress={markAll.run}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('notifications:settings')}
            href="/notification-settings"
          />
        </>
      }
    >
      <PagedList
        list={{ ...list, data: list.data && groupNotifications(list.data) }}
        skeleton={<RowsSkeleton />}
        ItemSeparatorComponent={null}
        renderItem={(group) => <NotificationGroup group={group} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account:notifications.none')}
            message={t('account:notifications.noneHint')}
          >
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
