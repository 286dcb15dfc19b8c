export const MINUTES_PER_DAY = 24 * 60;
export const NOON_MINUTE = 12 * 60;
export const EVENING_START_MINUTE = 17 * 60;

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `HH:mm` wall-clock times in Rome: a window, or a deadline when `from` is null. */
export interface TimeRange {
  from: string | null;
  until: string;
}

export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function formatClockTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Returns `until` in minutes from the midnight that starts the range's day. The result is 1440 for
 * "00:00", and greater for an overnight window.
 */
export function getEndMinute({ from, until }: TimeRange): number {
  const endMinute = parseClockTime(until);
  return endMinute > parseClockTime(from ?? '00:00') ? endMinute : endMinute + MINUTES_PER_DAY;
}

/** Returns the minute at which a window starts, or the minute of a deadline. */
export function getFirstMinute(range: TimeRange): number {
  return range.from === null ? getEndMinute(range) : parseClockTime(range.from);
}

export function isMorningRange(range: TimeRange): boolean {
  return getFirstMinute(range) < NOON_MINUTE;
}

/** `dayCount` must be at least -7. */
export function shiftWeekday(weekday: number, dayCount: number): number {
  return ((weekday + dayCount + 6) % 7) + 1;
}

export function listPutOutWeekdays(entry: { weekdays: number[]; isEveningBefore: boolean }) {
  const dayCount = entry.isEveningBefore ? 1 : 0;
  return WEEKDAYS.filter((weekday) => entry.weekdays.includes(shiftWeekday(weekday, dayCount)));
}
