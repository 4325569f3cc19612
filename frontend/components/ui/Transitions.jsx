import Animated, { FadeInDown, FadeInUp, useReducedMotion } from 'react-native-reanimated';
import { duration, opacity } from '../../constants/theme';

const ENTERING_ANIMATIONS = {
  top: FadeInUp.duration(duration.quick),
  bottom: FadeInDown.duration(duration.quick),
};

const PULSE_ANIMATION = {
  animationName: { to: { opacity: opacity.disabled } },
  animationDuration: duration.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const OPACITY_TRANSITION = { transitionProperty: 'opacity', transitionDuration: duration.quick };

/** Fades in on mount, moving in `from` the `top` or the `bottom`. */
export const EnteringView = ({ from, ...props }) => (
  <Animated.View entering={ENTERING_ANIMATIONS[from]} {...props} />
);

export function PulsingView({ style, ...props }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && PULSE_ANIMATION]} {...props} />;
}

export const DimmableView = ({ dimmed, style, ...props }) => (
  <Animated.View
    style={[style, OPACITY_TRANSITION, { opacity: dimmed ? opacity.pressed : 1 }]}
    {...props}
  />
);
