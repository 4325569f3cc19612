import { wordsOf } from '@levelpitch/domain/words/fold.js';
import COUNTRIES from '../words/countries.json' with { type: 'json' };

const MONTHLY_PAY = { amateur: 350, semi_pro: 1400, pro: 3400, elite: 9000 };

export { COUNTRIES };

export const countryOf = (code) => COUNTRIES.find((country) => country.code === code);

export const roundPay = (amount) => Math.round(Number(amount.toPrecision(2)));

/** In the country's own currency. */
export const monthlyPay = (chance, country, level) =>
  roundPay(MONTHLY_PAY[level] * country.payScale * chance.between(0.7, 1.4));

export const websiteOf = (name) => new URL(wordsOf(name).join('-'), 'https://example.org').href;
