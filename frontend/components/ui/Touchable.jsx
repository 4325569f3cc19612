import { selectionAsync } from 'expo-haptics';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { opacity, radius, size } from '../../constants/theme';
import { useActorHref } from '../../hooks/useActorHref';
import { navigateTo } from '../../services/navigation';

const SELECTION_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Base of every pressable control. Navigates to `href` unless `onPress` is set. */
export function Touchable({
  href,
  role = href ? 'link' : 'button',
  label,
  onPress,
  disabled,
  style,
  ...props
}) {
  const actorHref = useActorHref(href);

  function handlePress(event) {
    // With a modifier key, the browser opens the link in a new tab.
    if (href && (event.metaKey || event.ctrlKey)) return;
    event.preventDefault();
    if (Platform.OS !== 'web' && SELECTION_ROLES.includes(role)) selectionAsync();
    if (onPress) onPress();
    else navigateTo(actorHref);
  }

  return (
    <Pressable
      role={role}
      href={actorHref}
      aria-label={label}
      // Android keeps a view disabled if this goes from true to undefined.
      disabled={Boolean(disabled)}
      onPress={handlePress}
      onKeyDown={(event) =>
        event.key === ' ' && SELECTION_ROLES.includes(role) && handlePress(event)
      }
      style={({ hovered, pressed }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  hovered: { opacity: opacity.hovered },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
