import { useWindowDimensions } from 'react-native';
import { breakpoint } from '../constants/theme';

const SHORT_WINDOW_HEIGHT = 520;
const LARGE_FONT_SCALE = 1.5;

/** `isShort` is true when few lines fit: in landscape, at a high zoom or with large text. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= breakpoint.wide,
    isDesktop: width >= breakpoint.desktop,
    isShort: height / fontScale < SHORT_WINDOW_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
