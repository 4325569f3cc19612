import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, duration, radius, size, space, width } from '../../constants/theme';
import { useOverlays } from '../../store/overlays';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { EnteringView } from './Transitions';

export function Toast({ toast }) {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), duration.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <EnteringView from="top" style={[styles.container, { top }]}>
      <Row role="alert" style={styles.toast}>
        <Icon
          name={toast.tone === 'good' ? 'checkmark-circle' : 'alert-circle'}
          tone={toast.tone}
        />
        <Text variant="label">{toast.message}</Text>
      </Row>
    </EnteringView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: 0,
    end: 0,
    padding: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: width.form,
    width: '100%',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.chalk,
    backgroundColor: colors.raised,
  },
});
