import { useLocale } from '../store/locale';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const OPPOSITE_DIRECTION_LETTER = {
  ltr: /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/,
  rtl: /(?![\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC])\p{L}/u,
};

/** Isolates `text` that runs against the current direction, so it cannot reorder adjacent text. */
export function isolateBidiText(text) {
  const { direction } = useLocale.getState();
  if (!OPPOSITE_DIRECTION_LETTER[direction].test(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
