import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, size as sizes } from '../../constants/theme';

/** Hidden from screen readers unless it has a `label`. */
export function Icon({ name, size = 'md', tone = 'ink', label }) {
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <Ionicons name={name} size={sizes.icon[size]} color={colors[tone]} {...accessibilityProps} />
  );
}
