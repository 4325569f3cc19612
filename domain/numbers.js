import { fold } from './words/fold.js';

const ARABIC_DECIMAL_SEPARATOR = '٫';
const IGNORED_CHARACTERS = /[\s٬\p{Sc}]/gu;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN_NUMBER = /^(\d+)(?:[.,](\d*))?$/;

const isGroupSeparator = (separator, locale) =>
  new Intl.NumberFormat(locale).format(1_000_000).includes(separator);

/**
 * Parses user-typed `text` such as "4,12", "2 000" or "€1,400.50". Returns `{ value }`, or `{
 * errorCode }` if it is not a number or, like "2.000" in English, is ambiguous in `locale`.
 */
export function parseNumber(text, locale, { maxFractionDigits = 2 } = {}) {
  const digits = fold(text).replace(ARABIC_DECIMAL_SEPARATOR, '.').replace(IGNORED_CHARACTERS, '');

  const [, integerPart, fraction = ''] = PLAIN_NUMBER.exec(digits) ?? [];
  if (integerPart && fraction.length <= maxFractionDigits)
    return { value: Number(`${integerPart}.${fraction}`) };

  const [, groups, separator, cents] = GROUPED_NUMBER.exec(digits) ?? [];
  if (!groups) return { errorCode: 'not_a_number' };

  const parts = groups.split(separator);
  const isUnambiguous = parts.length > 2 || cents || isGroupSeparator(separator, locale);
  return isUnambiguous
    ? { value: Number(`${parts.join('')}.${cents ?? ''}`) }
    : { errorCode: 'ambiguous_number' };
}
