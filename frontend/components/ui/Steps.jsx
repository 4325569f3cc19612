import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { Column, Row } from './Box';
import { Panel } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export const Steps = (props) => <Panel gap={null} role="list" {...props} />;

/** An item of `Steps`. A line connects its `icon` to the next one unless `isLast`. */
export function Step({ icon, tone = 'soft', title, aside, isCurrent, isLast, children }) {
  return (
    <Row gap="md" role="listitem" style={styles.step}>
      <Column centered>
        <View style={[styles.marker, isCurrent && { borderColor: colors[tone] }]}>
          <Icon name={icon} size="sm" tone={tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap="xs" style={[styles.content, !isLast && styles.spaced]}>
        <Row spread wrap style={styles.titleRow}>
          <Text variant={isCurrent ? 'strong' : 'body'}>{title}</Text>
          {aside}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

/** A `Step` that the user completes. A check mark replaces its `icon` once `isDone`. */
export function TaskStep({ isDone, isCurrent, ...stepProps }) {
  if (isDone) return <Step {...stepProps} icon="checkmark" tone="good" />;
  return <Step tone={isCurrent ? 'brand' : 'soft'} isCurrent={isCurrent} {...stepProps} />;
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  marker: {
    width: size.avatar.sm,
    height: size.avatar.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.border,
    borderRadius: radius.pill,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  connector: { flex: 1, width: size.border, backgroundColor: colors.chalk },
  content: { paddingTop: space.xs + space.xxs },
  titleRow: { rowGap: 0 },
  spaced: { paddingBottom: space.xl },
});
