import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { DateTime, IANAZone } from 'luxon';

const MAX_DAY_COUNT = 2 * Math.max(...PERIOD_DAYS);

// Resolving a zone's offset for every day takes longer than the queries, so it is done once a day.
const daysByTimeZone = new Map();

// Validating a name creates an `Intl.DateTimeFormat`, which takes as long as a query.
export const isValidTimeZone = (name) =>
  daysByTimeZone.has(name.toLowerCase()) || IANAZone.isValidZone(name);

const computeDays = (localNow) =>
  Array.from({ length: MAX_DAY_COUNT }, (_, daysAgo) => {
    const start = localNow.minus({ days: daysAgo }).startOf('day');
    return { date: start.toISODate(), startTime: start.toUTC().toISO() };
  }).reverse();

/** The last `dayCount` calendar days in `timeZone`, oldest first, as ISO `{ date, startTime }`. */
export function listDays(now, timeZone, dayCount) {
  // Zone names ignore case, so one spelling keeps the cache to one entry per zone.
  const zone = timeZone.toLowerCase();
  const localNow = DateTime.fromJSDate(now, { zone });
  if (daysByTimeZone.get(zone)?.at(-1).date !== localNow.toISODate()) {
    daysByTimeZone.set(zone, computeDays(localNow));
  }
  return daysByTimeZone.get(zone).slice(-dayCount);
}
