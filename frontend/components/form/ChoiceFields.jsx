import { ChipGroup, OptionRow, SwitchRow, Text } from '../ui';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { useField } from './Form';
import { Select } from './Select';

/** Binds `Control`, which takes `label`, `value` and `onChange`, to the form field `name`. */
export function ControlField({ Control, name, label, aside, hint, onChanged, ...props }) {
  const { value, onChange, registerInput, errorMessage } = useField(name);

  function handleChange(newValue) {
    onChange(newValue);
    if (newValue !== value) onChanged?.(newValue);
  }
  return (
    <Field
      label={label}
      aside={aside}
      hint={hint}
      errorMessage={errorMessage}
      registerInput={registerInput}
    >
      <Control
        label={label}
        value={value}
        onChange={handleChange}
        invalid={Boolean(errorMessage)}
        {...props}
      />
    </Field>
  );
}

const OptionalChoice = ({ value, onChange, ...props }) => (
  <ChipGroup
    value={value}
    onChange={(newValue) => onChange(newValue === value ? null : newValue)}
    {...props}
  />
);

/** A chip group. With `optional`, pressing the selected chip clears the value. */
export const ChoiceField = ({ optional, ...props }) => (
  <ControlField Control={optional ? OptionalChoice : ChipGroup} {...props} />
);

export const SelectField = (props) => <ControlField Control={Select} {...props} />;

export const DateField = (props) => <ControlField Control={DateInput} {...props} />;

export function SwitchField({ name, ...rowProps }) {
  const { value, onChange } = useField(name);
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}

export function CheckField({ name, label }) {
  const { value, onChange, registerInput, errorMessage } = useField(name);
  return (
    <Field errorMessage={errorMessage} registerInput={registerInput}>
      <OptionRow role="checkbox" selected={value} onPress={() => onChange(!value)}>
        <Text variant="small">{label}</Text>
      </OptionRow>
    </Field>
  );
}
