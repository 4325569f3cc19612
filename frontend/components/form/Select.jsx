import { StyleSheet, View } from 'react-native';
import { colors, size } from '../../constants/theme';
import { controlStyles } from '../ui';
import { OptionPicker } from './OptionPicker';

export function Select({ invalid, ...props }) {
  return (
    <View style={[controlStyles.box, invalid && controlStyles.invalid]}>
      <OptionPicker
        style={[controlStyles.text, styles.picker]}
        dropdownIconColor={colors.soft}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, minHeight: size.target, borderWidth: 0, backgroundColor: colors.panel },
});
