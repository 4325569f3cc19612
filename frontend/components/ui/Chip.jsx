import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { Row } from './Box';
import { Icon } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { toggleItem } from './toggleItem';
import { Touchable } from './Touchable';

/** `selected` applies when `role` is `checkbox` or `radio`. `removable` adds a close icon. */
export const Chip = memoizeControl(function Chip({
  label,
  description,
  icon,
  count,
  selected = false,
  removable,
  tone: inactiveTone = 'ink',
  role,
  ...props
}) {
  const { formatNumber } = useI18n();
  const isActive = selected || removable;
  const tone = isActive ? 'canvas' : inactiveTone;
  return (
    <Touchable
      role={role}
      label={description}
      aria-checked={role && selected}
      style={styles.target}
      {...props}
    >
      <Row style={[styles.pill, isActive && styles.active]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant={isActive ? 'action' : 'label'} tone={tone}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={isActive ? tone : 'soft'} style={styles.count}>
            {formatNumber(count)}
          </Text>
        )}
        {removable && <Icon name="close" size="sm" tone={tone} />}
      </Row>
    </Touchable>
  );
});

/** Wraps its chips, or scrolls horizontally if `scrollable`. */
export function ChipRow({ scrollable, children, ...props }) {
  if (!scrollable)
    return (
      <Row wrap style={styles.wrapping} {...props}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

/** Selects one of `options`, or any number of them if `multiple`. */
export function ChipGroup({ label, options, value, onChange, multiple, scrollable, children }) {
  const selectedValues = multiple ? value : [value];
  return (
    <ChipRow scrollable={scrollable} role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value: option, ...chipProps }) => (
        <Chip
          key={option}
          role={multiple ? 'checkbox' : 'radio'}
          selected={selectedValues.includes(option)}
          onPress={() => onChange(multiple ? toggleItem(selectedValues, option) : option)}
          {...chipProps}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: radius.pill },
  pill: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    gap: space.xs + space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  active: { backgroundColor: colors.brand },
  count: { flexShrink: 0 },
  wrapping: { rowGap: 0 },
  scrollView: { flexGrow: 0, marginHorizontal: -space.lg },
  scrollContent: { paddingHorizontal: space.lg, gap: space.sm },
});
