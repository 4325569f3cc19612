import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Syne_700Bold } from '@expo-google-fonts/syne/700Bold';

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
  icon: { sm: 15, md: 18, lg: 24, xl: 32 },
  avatar: { sm: 34, md: 44, lg: 72 },
};

export const width = { form: 440, sheet: 520, column: 680, sidebar: 216, filters: 380, list: 440 };

/** From `wide` the tabs become a sidebar; from `desktop` the filters get their own pane. */
export const breakpoint = { wide: 1024, desktop: 1360 };

export const duration = { quick: 160, pulse: 900, toast: 4500 };

export const opacity = { hovered: 0.88, pressed: 0.65, disabled: 0.45 };

export const FONT_FILES = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, Syne_700Bold };

const createFontStyle = (fontFamily) => (fontSize, lineHeight, overrides) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...overrides,
});
const [regular, medium, bold, display] = Object.keys(FONT_FILES).map(createFontStyle);

export const type = {
  hero: display(36, 41, { letterSpacing: -0.5 }),
  headline: display(27, 33, { letterSpacing: -0.4 }),
  title: display(23, 29, { letterSpacing: -0.4 }),
  initials: display(14, 18),
  heading: bold(18, 24),
  strong: bold(16, 22),
  body: regular(16, 23),
  action: bold(14, 20),
  label: medium(14, 20),
  small: regular(14, 20),
  tile: bold(13, 18),
  caption: medium(13, 18),
  overline: bold(12, 16, { letterSpacing: 1.2, textTransform: 'uppercase' }),
  micro: medium(11, 14),
};
