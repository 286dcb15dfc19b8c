import { formatClockTime, MINUTES_PER_DAY } from '@dove-va/content/src/calendar/schedule-time';
import { DateTime } from 'luxon';
import { formatIsoDate } from '../../../time/rome-time';
import { formatWeekday } from '../../calendar/calendar-text';
import type { HoursMessages } from './hours-messages';
import type { OpeningStatus, ScheduleTime } from './opening-status';
import type { ScheduleDay } from './schedule';

/** A closing time up to 06:00 tomorrow reads as tonight's, and needs no weekday. */
const END_OF_NIGHT_MINUTE = 360;

/** Luxon's weekday tokens, such as "ccc", give "null" under Hermes on iOS. */
function formatShortWeekday(date: string, locale: string): string {
  return formatWeekday(DateTime.fromISO(date, { zone: 'utc' }).weekday, locale, 'short');
}

/** Returns, for example, "Saturday 9". */
export function formatWeekdayAndDay(date: string, locale: string): string {
  const { weekday, day } = DateTime.fromISO(date, { zone: 'utc' });
  return `${formatWeekday(weekday, locale, 'long')} ${day}`;
}

export function formatDayHours({ periods, exception }: ScheduleDay, messages: HoursMessages) {
  if (exception) return messages[exception];
  if (periods.length === 0) return messages.closed;
  return periods
    .map(({ startMinute, endMinute }) =>
      endMinute - startMinute === MINUTES_PER_DAY
        ? messages.allDay
        : `${formatClockTime(startMinute)}–${formatClockTime(endMinute)}`,
    )
    .join(', ');
}

function formatClosing(time: ScheduleTime, messages: HoursMessages, locale: string): string {
  const { date, dayOffset, minute } = time;
  return dayOffset === 0 || (dayOffset === 1 && minute <= END_OF_NIGHT_MINUTE)
    ? messages.openUntil(formatClockTime(minute))
    : messages.openUntilDay(formatShortWeekday(date, locale), formatClockTime(minute));
}

function formatOpening(time: ScheduleTime, messages: HoursMessages, locale: string): string {
  return time.dayOffset === 0
    ? messages.opensToday(formatClockTime(time.minute))
    : messages.opensOnDay(formatShortWeekday(time.date, locale), formatClockTime(time.minute));
}

export function formatStatus(
  status: OpeningStatus,
  messages: HoursMessages,
  locale: string,
): string {
  switch (status.type) {
    case 'open':
      return status.closesAt
        ? formatClosing(status.closesAt, messages, locale)
        : messages.alwaysOpen;
    case 'closed':
    case 'holiday':
      return status.opensAt
        ? `${messages[status.type]}, ${formatOpening(status.opensAt, messages, locale)}`
        : messages[status.type];
    case 'closure':
      return messages.closedUntil(formatIsoDate(status.lastDate, locale));
    case 'unconfirmed':
    case 'unknown':
      return messages[status.type];
  }
}
