import { CATEGORIES } from './roles.js';

const FOR_ANYONE = [
  'full_time',
  'part_time',
  'fixed_term',
  'casual',
  'freelance',
  'internship',
  'volunteer',
];
const FOR_PLAYERS = ['trial', 'loan', 'non_contract'];

export const CONTRACT_TYPES = [...FOR_ANYONE, ...FOR_PLAYERS];

export const CONTRACT_TYPES_BY_CATEGORY = Object.fromEntries(
  CATEGORIES.map((category) => [category, category === 'player' ? CONTRACT_TYPES : FOR_ANYONE]),
);

export const PAY_PERIODS = ['hour', 'day', 'match', 'week', 'month', 'year'];

/** ISO 4217 codes, the three most used in football first. */
export const CURRENCIES = `
  EUR GBP USD AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP
  BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SLE SOS
  SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD
  XCG XOF XPF YER ZAR ZMW ZWG
`.match(/\S+/g);
