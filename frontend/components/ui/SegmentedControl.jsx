import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { Row } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Row gap={null} role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'action' : 'label'}
              tone={isSelected ? 'brand' : 'soft'}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  // Sized from its label, so that one long word is not broken while the others have room.
  segment: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  selected: { backgroundColor: colors.tint },
});
