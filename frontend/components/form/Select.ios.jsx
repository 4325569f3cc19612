import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { Button, controlStyles, Sheet } from '../ui';
import { OptionPicker } from './OptionPicker';
import { PickerButton } from './PickerButton';

/** On iOS the picker is a tall wheel, so it opens in a sheet. */
export function Select({ invalid, ...props }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const { label, options, value, placeholder } = props;
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerButton
        label={label}
        valueLabel={valueLabel}
        placeholder={placeholder}
        invalid={invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={label}
          onClose={sheet.close}
          footer={<Button label={t('common:done')} onPress={sheet.close} />}
        >
          <OptionPicker itemStyle={controlStyles.text} {...props} />
        </Sheet>
      )}
    </>
  );
}
