import { OptionRow, RowGroup } from './Rows';
import { Sheet } from './Sheet';
import { Hint, Text } from './Text';

/** Selects one of `options` (`{ value, label, hint? }`) and closes. */
export function SelectSheet({ title, options, value, onChange, onClose, children }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          >
            <Text>{option.label}</Text>
            {option.hint && <Hint>{option.hint}</Hint>}
          </OptionRow>
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
