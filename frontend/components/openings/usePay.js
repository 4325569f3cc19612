import { useI18n } from '../../hooks/useI18n';

const NUMBER_PATTERN = /\p{Nd}(?:.*\p{Nd})?/u;

/** Formats `pay` as `{ amount, period, full }`. Returns null if `pay` is not stated. */
export function usePay(pay) {
  const { t, formatMoney } = useI18n();
  if (!pay) return null;
  if (pay.unpaid) return { amount: t('openings:pay.unpaid'), full: t('openings:pay.unpaid') };

  const { min, max, currency } = pay;
  // A range shows the currency once, in the locale's position.
  const rangeEnd = max > min ? `–${formatMoney(max, currency).match(NUMBER_PATTERN)}` : '';
  const amount = formatMoney(min, currency).replace(NUMBER_PATTERN, (digits) => digits + rangeEnd);
  const period = t(`openings:pay.period.${pay.period}`);
  return { amount, period, full: t('openings:pay.whole', { amount, period }) };
}
