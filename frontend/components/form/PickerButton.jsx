import { useTranslation } from 'react-i18next';
import { controlStyles, Icon, Row, Text, Touchable } from '../ui';

/** A form control that displays `valueLabel` and opens a picker. */
export function PickerButton({
  label,
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  invalid,
  onPress,
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={label}
      accessibilityValue={{ text: valueLabel }}
      onPress={onPress}
      style={[controlStyles.box, invalid && controlStyles.invalid]}
    >
      <Row spread>
        <Text tone={valueLabel ? 'ink' : 'soft'}>
          {valueLabel ?? placeholder ?? t('common:choose')}
        </Text>
        <Icon name={icon} tone="soft" />
      </Row>
    </Touchable>
  );
}
