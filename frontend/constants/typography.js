import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { Syne_700Bold } from '@expo-google-fonts/syne/700Bold';
import { Platform } from 'react-native';

// Without a fallback, a browser draws the glyphs that a font lacks in its default serif.
const FALLBACK_FAMILIES = Platform.select({ web: ', system-ui, sans-serif', default: '' });

/** `file` is `{ familyName: asset }`. */
const createFont = (file) => ({
  file,
  style: { fontFamily: Object.keys(file)[0] + FALLBACK_FAMILIES },
});

const createSystemFont = (fontWeight) => ({ file: {}, style: { fontWeight } });

const SYNE = createFont({ Syne_700Bold });
const MANROPE = {
  regular: createFont({ Manrope_400Regular }),
  medium: createFont({ Manrope_500Medium }),
  bold: createFont({ Manrope_700Bold }),
};

const VARIANTS = {
  hero: { font: 'display', fontSize: 36, lineHeight: 41, letterSpacing: -0.5 },
  headline: { font: 'display', fontSize: 27, lineHeight: 33, letterSpacing: -0.4 },
  title: { font: 'display', fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  initials: { font: 'display', fontSize: 14, lineHeight: 18 },
  figure: { font: 'bold', fontSize: 36, lineHeight: 42 },
  heading: { font: 'bold', fontSize: 18, lineHeight: 24 },
  strong: { font: 'bold', fontSize: 16, lineHeight: 22 },
  body: { font: 'regular', fontSize: 16, lineHeight: 23 },
  action: { font: 'bold', fontSize: 14, lineHeight: 20 },
  label: { font: 'medium', fontSize: 14, lineHeight: 20 },
  small: { font: 'regular', fontSize: 14, lineHeight: 20 },
  tile: { font: 'bold', fontSize: 13, lineHeight: 18 },
  caption: { font: 'medium', fontSize: 13, lineHeight: 18 },
  overline: {
    font: 'bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  micro: { font: 'medium', fontSize: 11, lineHeight: 14 },
};

/** Returns the font `files` to load and the text `styles` of each variant for one script. */
function createTypography(fonts, { minLineHeightRatio = 0, styleOverrides } = {}) {
  const styles = {};
  for (const [variant, { font, ...style }] of Object.entries(VARIANTS)) {
    const lineHeight = Math.max(style.lineHeight, Math.ceil(style.fontSize * minLineHeightRatio));
    styles[variant] = { ...fonts[font].style, ...style, lineHeight, ...styleOverrides };
  }
  return { styles, files: Object.assign({}, ...Object.values(fonts).map(({ file }) => file)) };
}

export const TYPOGRAPHY_BY_SCRIPT = {
  latin: createTypography({
    regular: createFont({ DMSans_400Regular }),
    medium: createFont({ DMSans_500Medium }),
    bold: createFont({ DMSans_700Bold }),
    display: SYNE,
  }),
  greek: createTypography({ ...MANROPE, display: SYNE }),
  cyrillic: createTypography({ ...MANROPE, display: createFont({ Manrope_800ExtraBold }) }),
  arabic: createTypography(
    {
      regular: createFont({ IBMPlexSansArabic_400Regular }),
      medium: createFont({ IBMPlexSansArabic_500Medium }),
      bold: createFont({ IBMPlexSansArabic_700Bold }),
      display: createFont({ IBMPlexSansArabic_700Bold }),
    },
    // Letter spacing would break the joins between Arabic letters.
    { minLineHeightRatio: 1.5, styleOverrides: { letterSpacing: 0 } },
  ),
  cjk: createTypography(
    {
      regular: createSystemFont('400'),
      medium: createSystemFont('500'),
      bold: createSystemFont('700'),
      display: createSystemFont('700'),
    },
    { minLineHeightRatio: 1.3 },
  ),
};

const NON_LATIN_SCRIPTS = {
  el: 'greek',
  uk: 'cyrillic',
  ru: 'cyrillic',
  ar: 'arabic',
  ja: 'cjk',
  ko: 'cjk',
  zh: 'cjk',
};

export const getScript = (language) => NON_LATIN_SCRIPTS[language] ?? 'latin';
