import { DateTime } from 'luxon';
import { formatIsoDate } from '../../../time/rome-time';
import type { HoursMessages } from './hours-messages';
import { MINUTES_PER_DAY } from './hours-reader';
import type { OpeningStatus, ScheduleTime } from './opening-status';
import type { ScheduleDay } from './schedule';

/** A closing time up to 06:00 tomorrow reads as tonight's, and needs no weekday. */
const END_OF_NIGHT_MINUTE = 360;

export function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatDay(date: string, locale: string, format: 'ccc' | 'cccc d'): string {
  return DateTime.fromISO(date, { zone: 'utc', locale }).toFormat(format);
}

export function formatDayHours({ periods, exception }: ScheduleDay, messages: HoursMessages) {
  if (exception) return messages[exception];
  if (periods.length === 0) return messages.closed;
  return periods
    .map(({ startMinute, endMinute }) =>
      endMinute - startMinute === MINUTES_PER_DAY
        ? messages.allDay
        : `${formatMinute(startMinute)}–${formatMinute(endMinute)}`,
    )
    .join(', ');
}

function formatClosing(time: ScheduleTime, messages: HoursMessages, locale: string): string {
  const { date, dayOffset, minute } = time;
  return dayOffset === 0 || (dayOffset === 1 && minute <= END_OF_NIGHT_MINUTE)
    ? messages.openUntil(formatMinute(minute))
    : messages.openUntilDay(formatDay(date, locale, 'ccc'), formatMinute(minute));
}

function formatOpening(time: ScheduleTime, messages: HoursMessages, locale: string): string {
  return time.dayOffset === 0
    ? messages.opensToday(formatMinute(time.minute))
    : messages.opensOnDay(formatDay(time.date, locale, 'ccc'), formatMinute(time.minute));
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
