import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { Column, CountBadge, Divider, Row, SectionLabel, TextButton } from '../ui';
import { NotificationRow } from './NotificationRow';

/** The newest notification of a group, which expands to the similar ones. */
export function NotificationGroup({ group: { id, newest, similar, startsDay } }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeLabels();
  const [isExpanded, setExpanded] = useRecyclingState(false, [id]);

  return (
    <Column>
      <Column style={startsDay ? styles.dayLabel : styles.indented}>
        {startsDay ? <SectionLabel title={formatRelativeDay(newest.createdAt)} /> : <Divider />}
      </Column>
      <NotificationRow notification={newest} />
      {isExpanded &&
        similar.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      {!isExpanded && similar.length > 0 && (
        <Row wrap style={[styles.indented, styles.expandRow]}>
          <TextButton
            label={t('notifications:similar', { count: similar.length })}
            onPress={() => setExpanded(true)}
          />
          <CountBadge count={similar.filter(({ readAt }) => !readAt).length} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: space.sm },
  indented: { paddingStart: size.avatar.md + space.lg },
  expandRow: { marginTop: -space.md },
});
