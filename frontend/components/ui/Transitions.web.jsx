// Browsers run these as CSS animations, which keeps Reanimated (140 KB gzipped) out of the bundle.
import { StyleSheet, View } from 'react-native';
import { duration, opacity, space } from '../../constants/theme';

export const EnteringView = ({ from, style, ...props }) => (
  <View style={[style, styles[from]]} {...props} />
);

export const PulsingView = ({ style, ...props }) => (
  <View style={[style, styles.pulse]} {...props} />
);

export const DimmableView = ({ dimmed, style, ...props }) => (
  <View style={[style, styles.dimmable, dimmed && styles.dimmed]} {...props} />
);

const createEnteringStyle = (offset) => ({
  animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${offset}px)` } }],
  animationDuration: `${duration.quick}ms`,
});

const styles = StyleSheet.create({
  top: createEnteringStyle(-space.xl),
  bottom: createEnteringStyle(space.xl),
  pulse: {
    animationKeyframes: [{ to: { opacity: opacity.disabled } }],
    animationDuration: `${duration.pulse}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  dimmable: { transitionProperty: 'opacity', transitionDuration: `${duration.quick}ms` },
  dimmed: { opacity: opacity.pressed },
});
