import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { Column, CountBadge, SectionLabel, TextButton } from '../ui';
import { NotificationCard } from './NotificationCard';

/** The newest notification of a group, which expands to the similar ones. */
export function NotificationGroup({ group: { id, newest, similar, startsDay } }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeLabels();
  const [isExpanded, setExpanded] = useRecyclingState(false, [id]);

  const footer = similar.length > 0 && !isExpanded && (
    <>
      <TextButton
        icon="chevron-down"
        label={t('notifications:similar', { count: similar.length })}
        onPress={() => setExpanded(true)}
      />
      <CountBadge count={similar.filter(({ readAt }) => !readAt).length} />
    </>
  );
  return (
    <Column gap="md">
      {startsDay && <SectionLabel title={formatRelativeDay(newest.createdAt)} />}
      <NotificationCard notification={newest} footer={footer} />
      {isExpanded &&
        similar.map((notification) => (
          <NotificationCard key={notification.id} notification={notification} />
        ))}
    </Column>
  );
}
