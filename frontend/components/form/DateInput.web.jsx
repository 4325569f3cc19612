import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../ui';

const INPUT_STYLE = {
  ...StyleSheet.flatten(controlStyles.text),
  flexGrow: 1,
  border: 0,
  background: 'none',
  colorScheme: 'dark',
};

export function DateInput({ label, value, onChange, invalid }) {
  return (
    <View style={[controlStyles.box, invalid && controlStyles.invalid]}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
