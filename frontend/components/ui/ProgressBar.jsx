import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const ProgressBar = ({ label, percent }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuenow={percent}
    style={styles.track}
  >
    <View style={[styles.progress, { width: `${percent}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.line },
  progress: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.brand },
});
