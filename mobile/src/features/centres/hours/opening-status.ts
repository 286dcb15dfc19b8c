import { MINUTES_PER_DAY } from '@dove-va/content/src/calendar/schedule-time';
import { DateTime } from 'luxon';
import { ROME_ZONE } from '../../../time/rome-time';
import type { FinderPoint } from '../points/finder-point';
import type { HoursReader } from './hours-reader';
import { findClosure, getSchedule, type ScheduleClock, type ScheduleDay } from './schedule';

/** A time on Rome's clocks. */
export interface ScheduleTime {
  date: string;
  /** Days after today. */
  dayOffset: number;
  minute: number;
}

export type OpeningStatus =
  /** `closesAt` and `opensAt` are null when the schedule holds no such time. */
  | { type: 'open'; closesAt: ScheduleTime | null }
  | { type: 'closed' | 'holiday'; opensAt: ScheduleTime | null }
  | { type: 'closure'; lastDate: string }
  | { type: 'unconfirmed' | 'unknown' };

export interface PointHours {
  status: OpeningStatus;
  schedule: ScheduleDay[];
}

function findNextOpening(schedule: ScheduleDay[], minute: number): ScheduleTime | null {
  for (const [dayOffset, { date, periods, exception }] of schedule.entries()) {
    if (exception === 'unknown') return null;
    const period = periods.find(({ startMinute }) => dayOffset > 0 || startMinute > minute);
    if (period) return { date, dayOffset, minute: period.startMinute };
  }
  return null;
}

function findPeriod(day: ScheduleDay | undefined, minute: number) {
  return day?.periods.find((period) => period.startMinute <= minute && minute < period.endMinute);
}

/** Follows the period that contains `minute` across midnights, to its end. */
function findNextClosing(schedule: ScheduleDay[], minute: number): ScheduleTime | null {
  for (const [dayOffset, day] of schedule.slice(0, -1).entries()) {
    const endMinute = findPeriod(day, dayOffset === 0 ? minute : 0)?.endMinute ?? 0;
    const continuesNextDay =
      endMinute === MINUTES_PER_DAY && findPeriod(schedule[dayOffset + 1], 0);
    if (!continuesNextDay) return { date: day.date, dayOffset, minute: endMinute };
  }
  return null;
}

/** Returns the last date of the unbroken run of closures that includes `date`. */
function findLastClosedDate(point: FinderPoint, date: string): string {
  const nextDate = DateTime.fromISO(date, { zone: 'utc' }).plus({ days: 1 }).toISODate();
  const closure = nextDate && findClosure(point, nextDate);
  return closure ? findLastClosedDate(point, closure.to) : date;
}

/** Returns the status that `point` has on `date` whatever its opening hours, or null. */
export function findOverridingStatus(point: FinderPoint, date: string): OpeningStatus | null {
  if (findClosure(point, date)) {
    return { type: 'closure', lastDate: findLastClosedDate(point, date) };
  }
  return point.status === 'unconfirmed' ? { type: 'unconfirmed' } : null;
}

function getStatus(point: FinderPoint, schedule: ScheduleDay[], minute: number): OpeningStatus {
  const [today] = schedule;
  const overridingStatus = today && findOverridingStatus(point, today.date);
  if (overridingStatus) return overridingStatus;
  if (today?.exception === 'unknown') return { type: 'unknown' };
  if (findPeriod(today, minute))
    return { type: 'open', closesAt: findNextClosing(schedule, minute) };
  const type = today?.exception === 'holiday' ? 'holiday' : 'closed';
  return { type, opensAt: findNextOpening(schedule, minute) };
}

export function getPointHours(
  point: FinderPoint,
  clock: ScheduleClock,
  reader: HoursReader,
): PointHours {
  const schedule = getSchedule(point, clock, reader);
  return { schedule, status: getStatus(point, schedule, clock.minute) };
}

/** Returns whether a trip of `durationS` seconds that starts at `now` ends at or after `closesAt`. */
export function isClosedOnArrival(closesAt: ScheduleTime, now: Date, durationS: number): boolean {
  const closingTime = DateTime.fromISO(closesAt.date, { zone: 'utc' })
    .plus({ minutes: closesAt.minute })
    .setZone(ROME_ZONE, { keepLocalTime: true });
  return now.getTime() + durationS * 1000 >= closingTime.toMillis();
}
