import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { LevelMeter, Row, Text, Touchable } from '../ui';

/** The four levels as toggle tiles, with optional `counts`. */
export function LevelLadder({ selected, onToggle, counts }) {
  const { t, getLabel, formatNumber } = useI18n();
  return (
    <Row role="group" aria-label={t('finding:filter.level')} style={styles.ladder}>
      {LEVELS.map((level) => {
        const isSelected = selected.includes(level);
        return (
          <Touchable
            key={level}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onToggle(level)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant="tile">{getLabel('level', level)}</Text>
            <Row spread wrap gap="xxs" style={styles.meterRow}>
              <LevelMeter level={level} />
              {counts && (
                <Text variant="caption" tone="soft">
                  {formatNumber(counts[level] ?? 0)}
                </Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  ladder: { alignItems: 'stretch', gap: space.xs + space.xxs },
  // Reversed, so that a screen reader announces the level before its count.
  tile: {
    flex: 1,
    flexDirection: 'column-reverse',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingStart: space.sm,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.tint },
  meterRow: { minHeight: size.icon.md, paddingEnd: space.sm },
});
