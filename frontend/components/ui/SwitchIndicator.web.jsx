import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';

/** react-native-web's `Switch` renders an input, which must not be nested in the parent row. */
export function SwitchIndicator({ value }) {
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.target,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: size.target / 2,
    height: size.target / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
