import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { Row } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CountTileGroup = ({ label, ...props }) => (
  <Row wrap role="group" aria-label={label} style={styles.group} {...props} />
);

/** A selectable tile with a leading `mark` and an optional result `count` above its `label`. */
export function CountTile({ label, mark, count, selected, onPress, role = 'checkbox', style }) {
  const { formatNumber } = useI18n();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, style]}
    >
      <Text variant="tile">{label}</Text>
      <Row spread wrap gap="xxs" style={styles.markRow}>
        {mark}
        {count !== undefined && (
          <Text variant="caption" tone="soft">
            {formatNumber(count)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch', gap: space.xs + space.xxs },
  // Reversed, so that a screen reader announces the label before the count.
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingStart: space.sm,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.tint },
  markRow: { minHeight: size.icon.md, paddingEnd: space.sm },
});
