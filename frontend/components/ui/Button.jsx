import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { CountBadge } from './Badge';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BRAND_GRADIENT = {
  colors: [colors.brandLight, colors.brandDeep],
  start: [0, 0],
  end: [1, 1],
};

/** Without an explicit label, TalkBack names a button only "busy", even after it has finished. */
const getAccessibilityProps = (label, busy) => ({ label, 'aria-busy': Boolean(busy) });

function ButtonContent({ icon, label, busy, tone, variant }) {
  return (
    <Row style={styles.content}>
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={variant} tone={tone} centered>
        {label}
      </Text>
    </Row>
  );
}

/** The primary button, or a secondary one if `outlined`. */
export function Button({
  label,
  icon,
  busy,
  outlined,
  tone = outlined ? 'ink' : 'canvas',
  grow,
  ...props
}) {
  return (
    <Touchable
      {...getAccessibilityProps(label, busy)}
      style={[styles.button, outlined && styles.outlined, grow && styles.grow]}
      {...props}
    >
      {!outlined && <LinearGradient {...BRAND_GRADIENT} style={StyleSheet.absoluteFill} />}
      <ButtonContent icon={icon} label={label} busy={busy} tone={tone} variant="strong" />
    </Touchable>
  );
}

/** A borderless button. `description` overrides `label` for screen readers. */
export function TextButton({ label, description, icon, busy, tone = 'brand', ...props }) {
  return (
    <Touchable
      {...getAccessibilityProps(description ?? label, busy)}
      style={styles.textButton}
      {...props}
    >
      <ButtonContent
        icon={icon}
        label={label}
        busy={busy}
        tone={tone}
        variant={tone === 'soft' ? 'small' : 'action'}
      />
    </Touchable>
  );
}

export function IconButton({ icon, tone, count, ...props }) {
  return (
    <Touchable style={styles.icon} {...props}>
      <Icon name={icon} size="lg" tone={tone} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  outlined: { borderWidth: size.border, borderColor: colors.chalk },
  // Less padding lets two buttons share a row in a 320 px window.
  grow: { flexGrow: 1, paddingHorizontal: space.sm },
  content: { justifyContent: 'center' },
  textButton: { maxWidth: '100%' },
  icon: { alignItems: 'center' },
  count: { position: 'absolute', top: space.xxs, end: 0 },
});
