import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { CountTile, CountTileGroup, toggleItem } from '../ui';

/** Multi-select of numeric ranges. Each tile's bar is its count relative to the largest. */
export function RangeTiles({ label, options, value, onChange, narrow }) {
  const maxCount = Math.max(1, ...options.map(({ count = 0 }) => count));
  return (
    <CountTileGroup label={label}>
      {options.map((option) => (
        <CountTile
          key={option.value}
          label={option.label}
          count={option.count}
          mark={
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * (option.count ?? 0)) / maxCount}%` }]} />
            </View>
          }
          selected={value.includes(option.value)}
          onPress={() => onChange(toggleItem(value, option.value))}
          style={narrow ? styles.narrowTile : styles.tile}
        />
      ))}
    </CountTileGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '30%', maxWidth: '32.2%' },
  narrowTile: { flexBasis: '17%', maxWidth: '18.7%' },
  track: { flex: 1, marginEnd: space.xs, borderRadius: radius.pill, backgroundColor: colors.line },
  bar: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.youth },
});
