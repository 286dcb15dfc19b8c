import { MINUTES_PER_DAY } from '@dove-va/content/src/calendar/schedule-time';
import type OpeningHours from 'opening_hours';

const HOUR_MS = 3_600_000;

const ROME = { lat: 41.9, lon: 12.5, address: { country_code: 'it', state: 'Lazio' } };
const OSM_WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

/** Saints Peter and Paul. The library knows Italy's national holidays, but not this one of Rome. */
const PATRON_DAY = '06-29';
const DAY_AFTER_PATRON_DAY = '06-30';

/** The library would compute these in the device's zone, or use fixed defaults. */
const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/;

/** Warnings with which the library accepts a value by guessing its meaning, as for "9-5". */
const AMBIGUITY_WARNINGS = [
  'ambiguous_single_digit_hour',
  'ambiguous_word',
  'interpreted_as_year',
  'use_multi',
  'vague',
];

/** A part of one day, in minutes after midnight on Rome's clocks. The end is exclusive. */
export interface OpenPeriod {
  startMinute: number;
  endMinute: number;
}

/** Each `date` is a calendar date in Rome, as `YYYY-MM-DD`. */
export interface HoursReader {
  isHoliday(date: string): boolean;
  /** Returns null if `openingHours` is unreadable, or leaves the hours of `date` uncertain. */
  listPeriods(openingHours: string, date: string): OpenPeriod[] | null;
}

/** The library reads dates in the device's zone, so a Rome date is passed as that local date. */
function toLocalMidnight(date: string, dayOffset = 0): Date {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new Date(year, month - 1, day + dayOffset);
}

function getMinuteOfDay(time: Date): number {
  return time.getHours() * 60 + time.getMinutes();
}

/**
 * `Date` moves a time that the device's clock change skips one hour later. Counting from an hour
 * before `end` undoes that, so that a closing time is never reported late.
 */
function getClosingMinute(end: Date): number {
  return (getMinuteOfDay(new Date(end.getTime() - HOUR_MS)) + 60) % MINUTES_PER_DAY;
}

function evaluateDay(hours: OpeningHours, date: string): OpenPeriod[] | null {
  const dayStart = toLocalMidnight(date);
  const dayEnd = toLocalMidnight(date, 1);
  const intervals = hours.getOpenIntervals(dayStart, dayEnd);
  if (intervals.some(([, , isUnknown, comment]) => isUnknown || comment)) return null;
  return intervals.map(([start, end]) => ({
    startMinute: start <= dayStart ? 0 : getMinuteOfDay(start),
    endMinute: end >= dayEnd ? MINUTES_PER_DAY : getClosingMinute(end),
  }));
}

/** Makes `PH` rules match 29 June, and run past its midnight, by naming its weekday in their place. */
function applyPatronDay(openingHours: string, date: string): string {
  if (!date.endsWith(PATRON_DAY) && !date.endsWith(DAY_AFTER_PATRON_DAY)) return openingHours;
  const weekdayIndex = toLocalMidnight(`${date.slice(0, 4)}-${PATRON_DAY}`).getDay();
  return openingHours.replace(/\bPH\b/gi, `${OSM_WEEKDAYS[weekdayIndex]}`);
}

function getOrCompute<Value>(cache: Map<string, Value>, key: string, compute: () => Value): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = compute();
  cache.set(key, value);
  return value;
}

/** `Parser` is the opening_hours library, which the caller loads on demand. */
export function createHoursReader(Parser: typeof OpeningHours): HoursReader {
  const nationalHolidays = new Parser('PH', ROME);
  const holidayCache = new Map<string, boolean>();
  const hoursCache = new Map<string, OpeningHours | null>();
  const periodCache = new Map<string, OpenPeriod[] | null>();

  function parseHours(value: string): OpeningHours | null {
    const hours = new Parser(value, ROME);
    const warnings = hours.getStructuredWarnings();
    if (warnings.some(({ type }) => AMBIGUITY_WARNINGS.includes(type))) return null;
    return SOLAR_TIME_PATTERN.test(hours.prettifyValue()) ? null : hours;
  }

  function computePeriods(openingHours: string, date: string): OpenPeriod[] | null {
    const value = applyPatronDay(openingHours, date);
    try {
      const hours = getOrCompute(hoursCache, value, () => parseHours(value));
      return hours && evaluateDay(hours, date);
    } catch {
      return null;
    }
  }

  return {
    isHoliday: (date) =>
      date.endsWith(PATRON_DAY) ||
      getOrCompute(holidayCache, date, () => nationalHolidays.getState(toLocalMidnight(date))),
    listPeriods: (openingHours, date) =>
      getOrCompute(periodCache, `${date} ${openingHours}`, () =>
        computePeriods(openingHours, date),
      ),
  };
}
