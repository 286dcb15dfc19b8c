import { DateTime } from 'luxon';

export const ROME_ZONE = 'Europe/Rome';

export function toRomeTime(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, { zone: ROME_ZONE });
}

/** Formats `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or an ISO timestamp as a date of that precision. */
export function formatIsoDate(isoDate: string, locale: string): string {
  const [, month, day] = isoDate.split('-');
  return DateTime.fromISO(isoDate, { zone: ROME_ZONE, locale }).toLocaleString({
    year: 'numeric',
    month: month ? 'long' : undefined,
    day: day ? 'numeric' : undefined,
  });
}
