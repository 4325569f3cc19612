import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';

const BAR = { width: 4, minHeight: 5, heightStep: 3, radius: 1.5 };

/** Four bars, filled up to `level`. Decorative: callers render the level's name. */
export const LevelMeter = memo(function LevelMeter({ level }) {
  const levelIndex = LEVELS.indexOf(level);
  return (
    <View style={styles.meter} aria-hidden>
      {LEVELS.map((name, index) => (
        <View
          key={name}
          style={[styles.bar, heights[name], index <= levelIndex && styles.filled]}
        />
      ))}
    </View>
  );
});

const heights = StyleSheet.create(
  Object.fromEntries(
    LEVELS.map((name, index) => [name, { height: BAR.minHeight + index * BAR.heightStep }]),
  ),
);

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs },
  bar: { width: BAR.width, borderRadius: BAR.radius, backgroundColor: colors.chalk },
  filled: { backgroundColor: colors.brand },
});
