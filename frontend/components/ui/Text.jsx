import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../../constants/theme';

/** `variant` is a key of the theme's `type`, and `tone` a key of its `colors`. */
export function Text({ variant = 'body', tone = 'ink', centered, style, ...props }) {
  return (
    <NativeText
      style={[styles.text, variants[variant], tones[tone], centered && styles.centered, style]}
      {...props}
    />
  );
}

/** Secondary text. */
export const Hint = (props) => <Text variant="small" tone="soft" {...props} />;

const variants = StyleSheet.create(type);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
