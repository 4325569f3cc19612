import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';

const EMPTY_VALUE = '';

/** The platform picker. Its first item represents a null `value`. */
export function OptionPicker({ label, options, value, onChange, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value ?? EMPTY_VALUE}
      onValueChange={(newValue) => onChange(newValue || null)}
      {...props}
    >
      <Picker.Item value={EMPTY_VALUE} label={placeholder ?? t('common:choose')} />
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}
