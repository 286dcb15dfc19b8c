import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import {
  EVENING_START_MINUTE,
  getEndMinute,
  MINUTES_PER_DAY,
  parseClockTime,
  shiftWeekday,
  WEEKDAYS,
  type TimeRange,
} from '@dove-va/content/src/calendar/schedule-time';
import { describeGroup, type TextContext } from '../calendar-text';
import { listPutOutGroups } from '../next-out/put-outs';

/** Without the exact alarm permission, Android can deliver a notification up to an hour late. */
const MIN_LEAD_MINUTES = 60;

/** A weekly notification, at a wall-clock time in Rome. */
export interface Reminder {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  minuteOfDay: number;
  body: string;
}

/**
 * Returns when to remind of `range`, in minutes from the start of its put-out day. A negative
 * result is on the day before. The result is at least MIN_LEAD_MINUTES before the range ends.
 */
export function getReminderMinute(range: TimeRange, reminderTime: string): number {
  const endMinute = getEndMinute(range);
  const chosenMinute = parseClockTime(reminderTime);
  const isDayBefore = chosenMinute >= endMinute && endMinute < EVENING_START_MINUTE;
  const preferredMinute = isDayBefore ? chosenMinute - MINUTES_PER_DAY : chosenMinute;
  return Math.min(preferredMinute, endMinute - MIN_LEAD_MINUTES);
}

/**
 * Plans one reminder for all the streams of each put-out day, timed by its earliest deadline. Two
 * that fall on the same weekday merge, at the earlier time.
 */
export function planReminders(
  entries: ScheduleEntry[],
  reminderTime: string,
  context: TextContext,
): Reminder[] {
  const parts = WEEKDAYS.flatMap((putOutWeekday) => {
    const groups = listPutOutGroups(entries, putOutWeekday);
    if (!groups[0]) return [];
    const minute = getReminderMinute(groups[0], reminderTime);
    const leadDays = minute < 0 ? 1 : 0;
    return {
      leadDays,
      weekday: shiftWeekday(putOutWeekday, -leadDays),
      minuteOfDay: minute + leadDays * MINUTES_PER_DAY,
      lines: groups.map((group) => describeGroup(group, leadDays ? 'tomorrow' : 'today', context)),
    };
  }).sort((first, second) => first.leadDays - second.leadDays);

  return WEEKDAYS.flatMap((weekday) => {
    const dayParts = parts.filter((part) => part.weekday === weekday);
    if (dayParts.length === 0) return [];
    return {
      weekday,
      minuteOfDay: Math.min(...dayParts.map(({ minuteOfDay }) => minuteOfDay)),
      body: dayParts.flatMap(({ lines }) => lines).join('\n'),
    };
  });
}
