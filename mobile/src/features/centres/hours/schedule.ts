import { toRomeTime } from '../../../time/rome-time';
import type { FinderPoint } from '../points/finder-point';
import type { HoursReader, OpenPeriod } from './hours-reader';

/** Today and a full week after it, so that weekly hours always have a next opening. */
const SCHEDULE_DAY_COUNT = 8;

/** Hours that have a rule for public holidays, or that never close. */
const COVERS_HOLIDAYS_PATTERN = /\bPH\b|^24\/7$|^(Mo-Su )?00:00-24:00$/i;

/** Rome's wall clock, computed once for all the points of a list. */
export interface ScheduleClock {
  /** Consecutive dates from today, as `YYYY-MM-DD`. */
  dates: string[];
  minute: number;
}

export interface ScheduleDay {
  date: string;
  /** Empty on a closed day, and on every day with an `exception`. */
  periods: OpenPeriod[];
  exception?: 'closure' | 'holiday' | 'unknown';
}

/** Returns the date in Rome `dayOffset` days after `now`, as `YYYY-MM-DD`. */
export function getRomeDate(now: Date, dayOffset = 0): string {
  return toRomeTime(now).plus({ days: dayOffset }).toFormat('yyyy-MM-dd', { locale: 'en' });
}

export function createScheduleClock(now: Date): ScheduleClock {
  const romeTime = toRomeTime(now);
  return {
    dates: Array.from({ length: SCHEDULE_DAY_COUNT }, (_, dayOffset) =>
      getRomeDate(now, dayOffset),
    ),
    minute: romeTime.hour * 60 + romeTime.minute,
  };
}

export function findClosure(point: FinderPoint, date: string) {
  return point.centre?.closures.find(({ from, to }) => from <= date && date <= to);
}

function getScheduleDay(point: FinderPoint, date: string, reader: HoursReader): ScheduleDay {
  if (findClosure(point, date)) return { date, periods: [], exception: 'closure' };
  const isHoliday = reader.isHoliday(date);
  if (isHoliday && point.kind === 'centre') return { date, periods: [], exception: 'holiday' };

  const { openingHours } = point;
  const periods = openingHours ? reader.listPeriods(openingHours, date) : null;
  if (!openingHours || !periods) return { date, periods: [], exception: 'unknown' };
  if (isHoliday && periods.length > 0 && !COVERS_HOLIDAYS_PATTERN.test(openingHours)) {
    return { date, periods: [], exception: 'holiday' };
  }
  return { date, periods };
}

/** Returns when `point` is open on each date of `clock`, with holidays and closures applied. */
export function getSchedule(
  point: FinderPoint,
  clock: ScheduleClock,
  reader: HoursReader,
): ScheduleDay[] {
  return clock.dates.map((date) => getScheduleDay(point, date, reader));
}
