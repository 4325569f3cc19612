import { SECOND } from '@levelpitch/domain/time.js';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Icon, Row, Text } from '../ui';

const formatDuration = (durationMs) =>
  moment.utc(Math.round(durationMs / SECOND) * SECOND).format('m:ss');

/** Marks a `MediaFrame` as a video. `durationMs` is null if it is unknown. */
export const DurationBadge = ({ durationMs }) => (
  <Row gap="xs" style={styles.badge}>
    <Icon name="videocam" size="sm" />
    {durationMs > 0 && <Text variant="caption">{formatDuration(durationMs)}</Text>}
  </Row>
);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    pointerEvents: 'none',
    bottom: space.sm,
    end: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.scrim,
  },
});
