import { Platform } from 'react-native';
import { TYPOGRAPHY_BY_SCRIPT } from './typography';

export { default as colors } from './colors.json';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };

export const radius = { card: 18, control: 14, tag: 8, pill: 999 };

export const size = {
  border: 1,
  target: 44,
  control: 48,
  roundButton: 56,
  chip: 36,
  tag: 24,
  textArea: 120,
  chart: 160,
  icon: { sm: 15, md: 18, lg: 24, xl: 32 },
  avatar: { sm: 34, md: 44, lg: 72 },
};

export const width = { form: 440, sheet: 520, column: 680, sidebar: 216, filters: 380, list: 440 };

/** From `wide` the tabs become a sidebar; from `desktop` the filters get their own pane. */
export const breakpoint = { wide: 1024, desktop: 1360 };

/** Limits of the system's text size, for text that is already large or sits in a fixed bar. */
export const maxFontScale = { title: 1.5, bar: 1.3 };

export const duration = { quick: 160, pulse: 900, toast: 4500 };

export const opacity = { hovered: 0.88, pressed: 0.65, disabled: 0.45 };

/** iOS and Android swap `left` and `right` in a right-to-left layout, and browsers do not. */
export const textAlign = Platform.select({
  web: { start: 'start', end: 'end' },
  default: { start: 'left', end: 'right' },
});

/** Text styles for controls that cannot use the `Text` component, such as inputs and charts. */
export const type = TYPOGRAPHY_BY_SCRIPT.latin.styles;
