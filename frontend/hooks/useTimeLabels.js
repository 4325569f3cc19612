import moment from 'moment';
import { useI18n } from './useI18n';

export const isSameDay = (a, b) => moment(a).isSame(b, 'day');

const isYesterday = (time) => isSameDay(time, moment().subtract(1, 'day'));

/** Returns formatters for the times in threads, the inbox and notifications. */
export function useTimeLabels() {
  const { t, toLocalMoment, formatDay } = useI18n();
  const formatClockTime = (time) => toLocalMoment(time).format('LT');

  function formatRelativeDay(time) {
    if (isSameDay(time, moment())) return t('chat:today');
    return isYesterday(time) ? t('chat:yesterday') : formatDay(time);
  }

  function formatTimeOrDay(time) {
    if (isSameDay(time, moment())) return formatClockTime(time);
    return isYesterday(time) ? t('chat:yesterday') : toLocalMoment(time).format('l');
  }
  return { formatClockTime, formatRelativeDay, formatTimeOrDay };
}
