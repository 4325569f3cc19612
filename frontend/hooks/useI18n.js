import { memoize } from '@levelpitch/domain/memoize.js';
import { CONFEDERATIONS } from '@levelpitch/domain/vocabulary/countries.js';
import { PITCH_POSITIONS } from '@levelpitch/domain/vocabulary/positions.js';
import moment from 'moment';
import { getI18n } from 'react-i18next';
import { isolateBidiText } from '../services/bidi';
import { useLocale } from '../store/locale';

const COUNTRY_GROUPS = ['country', 'movesTo'];

function createI18nHelpers(t) {
  const locale = t('common:locale');
  const numberFormat = new Intl.NumberFormat(locale);
  const toLocalMoment = (time) => moment(time).locale(t('common:dates.locale'));
  // The filter panel labels some 600 options on every render.
  const translateLabel = memoize((key) => t(key));

  /** Translates a vocabulary or filter `value`. Returns null if `value` is empty. */
  function getLabel(group, value) {
    if (!value) return null;
    if (!COUNTRY_GROUPS.includes(group)) return translateLabel(`vocabulary:${group}.${value}`);
    return translateLabel(
      CONFEDERATIONS.includes(value) ? `vocabulary:confederation.${value}` : `countries:${value}`,
    );
  }

  const getOptions = (group, values) =>
    values.map((value) => ({ value, label: getLabel(group, value) }));

  return {
    t,
    locale,
    toLocalMoment,
    getLabel,
    getOptions,
    getSortedOptions: (group, values) => {
      const { compare } = new Intl.Collator(locale);
      return getOptions(group, values).sort((a, b) => compare(a.label, b.label));
    },
    getShortPosition: (position) =>
      getLabel(PITCH_POSITIONS.includes(position) ? 'positionShort' : 'position', position),
    formatList: (group, values) =>
      values.map((value) => getLabel(group, value)).join(t('common:listSeparator')),
    formatNumber: (value) => numberFormat.format(value),
    formatMoney: (amount, currency) => {
      const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
      return amount.toLocaleString(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits,
        maximumFractionDigits: 2,
      });
    },
    // Clamped to now, so that a slow device clock never yields "in a few seconds".
    formatTimeAgo: (time) => toLocalMoment(moment.min(moment(time), moment())).fromNow(),
    formatDay: (date) =>
      toLocalMoment(date).format(
        t(moment().isSame(date, 'year') ? 'common:dates.day' : 'common:dates.dayAndYear'),
      ),
    formatWeekday: (date) => toLocalMoment(date).format('ddd'),
    formatMonth: (date) => toLocalMoment(date).format(t('common:dates.month')),
  };
}

const getI18nHelpers = memoize((language) => createI18nHelpers(getI18n().getFixedT(language)));

/** Returns `t`, with vocabulary labels and formatters for the current language. */
export const useI18n = () => getI18nHelpers(useLocale().language);

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).map(isolateBidiText).join(' · ');
