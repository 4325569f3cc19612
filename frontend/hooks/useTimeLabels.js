import moment from 'moment';
import { useI18n } from './useI18n';

export const isSameDay = (a, b) => moment(a).isSame(b, 'day');

/** Returns formatters for the times in threads, the inbox and notifications. */
export function useTimeLabels() {
  const { t, locale, formatDay } = useI18n();
  const formatClockTime = (time) => moment(time).locale(locale).format('LT');

  function formatRelativeDay(time) {
    if (isSameDay(time, moment())) return t('chat:today');
    return isSameDay(time, moment().subtract(1, 'day')) ? t('chat:yesterday') : formatDay(time);
  }
  return {
    formatClockTime,
    formatRelativeDay,
    formatTimeOrDay: (time) =>
      isSameDay(time, moment()) ? formatClockTime(time) : formatRelativeDay(time),
  };
}
