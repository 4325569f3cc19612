import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, size as sizes } from '../../constants/theme';
import { useLocale } from '../../store/locale';

const DIRECTIONAL_ICON = /^((chevron|arrow)-(back|forward)|send|log-out)/;

/** Hidden from screen readers unless it has a `label`. */
export const Icon = memo(function Icon({ name, size = 'md', tone = 'ink', label }) {
  const isMirrored = useLocale().direction === 'rtl' && DIRECTIONAL_ICON.test(name);
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <Ionicons
      name={name}
      size={sizes.icon[size]}
      color={colors[tone]}
      style={isMirrored && styles.mirrored}
      {...accessibilityProps}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
