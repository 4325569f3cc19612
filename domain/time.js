export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const later = (moment, milliseconds) => new Date(moment.getTime() + milliseconds);

const dateAt = (moment, utcOffset) => later(moment, utcOffset).toISOString().slice(0, 10);

/** Today in the last time zone to reach it: any earlier date has ended for everyone. */
export const earliestToday = (now) => dateAt(now, -12 * HOUR);

/** Today in the first time zone to reach it: any later date has begun for nobody. */
export const latestToday = (now) => dateAt(now, 14 * HOUR);
