import { memo } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { colors, maxFontScale, textAlign } from '../../constants/theme';
import { TYPOGRAPHY_BY_SCRIPT } from '../../constants/typography';
import { useLocale } from '../../store/locale';

const TITLE_VARIANTS = ['hero', 'headline', 'title', 'figure'];

/** `variant` is a text style of `typography.js`, and `tone` a key of the theme's `colors`. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...props
}) {
  const { script } = useLocale();
  const variantStyle = variantsByScript[script][variant];
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? maxFontScale.title : undefined}
      style={[styles.text, variantStyle, tones[tone], centered && styles.centered, style]}
      {...props}
    />
  );
});

/** Secondary text. */
export const Hint = (props) => <Text variant="small" tone="soft" {...props} />;

const variantsByScript = Object.fromEntries(
  Object.entries(TYPOGRAPHY_BY_SCRIPT).map(([script, typography]) => [
    script,
    StyleSheet.create(typography.styles),
  ]),
);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: textAlign.start,
    // Matches iOS and Android, which skip isolated names when detecting a paragraph's direction.
    ...Platform.select({ web: { unicodeBidi: 'plaintext' } }),
  },
  centered: { textAlign: 'center' },
});
