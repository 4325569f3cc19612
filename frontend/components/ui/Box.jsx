import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../constants/theme';

/** Vertical stack. `gap` is a key of the theme's `space`; `fill` takes the remaining space. */
export function Column({ gap, fill, centered, style, ...props }) {
  return (
    <View style={[gaps[gap], fill && styles.fill, centered && styles.centered, style]} {...props} />
  );
}

/** Horizontal stack, vertically centred unless `top`. */
export function Row({ gap = 'sm', wrap, spread, top, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

export const Divider = () => <View style={styles.divider} />;

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  divider: { height: size.border, backgroundColor: colors.line },
});
