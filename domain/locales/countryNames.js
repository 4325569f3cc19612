import { COUNTRIES } from '../vocabulary/countries.js';

// Where CLDR's main name is not the one that people say ("Hong Kong SAR China").
const EVERYDAY_FORM = {
  CI: 'variant',
  HK: 'short',
  MM: 'short',
  MO: 'short',
  PS: 'short',
  SH: 'short',
};

/**
 * Every country's name, from one language's CLDR territories file. `ownNames` adds the home
 * nations, which CLDR lacks, and any name that football says differently.
 */
export function countryNames(cldr, ownNames) {
  const { territories } = Object.values(cldr.main)[0].localeDisplayNames;
  const nameOf = (code) =>
    ownNames[code] ?? territories[`${code}-alt-${EVERYDAY_FORM[code]}`] ?? territories[code];
  return Object.fromEntries(COUNTRIES.map((code) => [code, nameOf(code)]));
}
