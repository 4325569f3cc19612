import { useWindowDimensions } from 'react-native';
import { breakpoint } from '../constants/theme';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { isWide: width >= breakpoint.wide, isDesktop: width >= breakpoint.desktop };
}
