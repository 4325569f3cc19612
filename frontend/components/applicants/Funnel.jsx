import { DECISION_STATUSES, UNDECIDED_STATUSES } from '@levelpitch/domain/statuses.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { getStatusLabel, getStatusTone } from '../applications/ApplicationStatus';
import { Column, Row, Text } from '../ui';

/** The statuses that count towards an opening's `applicantCount`. */
export const FUNNEL_STATUSES = [...UNDECIDED_STATUSES, ...DECISION_STATUSES];

/** The statuses in display order. `withdrawn` is listed only if someone has withdrawn. */
export const getListedStatuses = (funnel) =>
  funnel.withdrawn > 0 ? [...FUNNEL_STATUSES, 'withdrawn'] : FUNNEL_STATUSES;

export const countStatuses = (funnel, statuses) =>
  statuses.reduce((sum, status) => sum + funnel[status], 0);

const getFillStyle = (status) => ({ backgroundColor: colors[getStatusTone(status)] });

/** A stacked bar of an opening's applicants by status, with a legend. A removed member has no `funnel`. */
export function Funnel({ funnel }) {
  const { t, formatNumber } = useI18n();
  const statuses = FUNNEL_STATUSES.filter((status) => funnel?.[status] > 0);
  if (statuses.length === 0) return null;
  return (
    <Column gap="sm">
      <Row gap="xxs" aria-hidden>
        {statuses.map((status) => (
          <View
            key={status}
            style={[styles.dot, getFillStyle(status), { flexGrow: funnel[status] }]}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {statuses.map((status) => (
          <Row key={status} gap="xs">
            <View style={[styles.dot, getFillStyle(status)]} />
            <Text variant="caption" tone="soft">
              {getStatusLabel(t, status)}
            </Text>
            <Text variant="tile">{formatNumber(funnel[status])}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const DOT_SIZE = 6;

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  legend: { columnGap: space.md, rowGap: space.xxs },
});
