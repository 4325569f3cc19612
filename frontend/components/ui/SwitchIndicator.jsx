import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../constants/theme';

const TRACK_COLORS = { false: colors.edge, true: colors.brand };

/** The platform switch, display only: its parent row handles presses and accessibility. */
export function SwitchIndicator({ value }) {
  return (
    <View aria-hidden style={styles.container}>
      <Switch
        value={value}
        trackColor={TRACK_COLORS}
        thumbColor={colors.ink}
        ios_backgroundColor={colors.edge}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
