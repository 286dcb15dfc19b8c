import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import {
  getEndMinute,
  getFirstMinute,
  listPutOutWeekdays,
  MINUTES_PER_DAY,
} from '@dove-va/content/src/calendar/schedule-time';
import type { DateTime } from 'luxon';
import { generateIcsCalendar, type IcsDateObject, type IcsEvent, type IcsTimezone } from 'ts-ics';
import { APP_NAME } from '../../../i18n/common-messages';
import { ROME_ZONE } from '../../../time/rome-time';
import { formatPutOutTime, type TextContext } from '../calendar-text';
import { getTimeOnDay, listPendingPutOuts } from '../next-out/put-outs';
import { getReminderMinute } from '../reminders/plan-reminders';

const ICS_WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
const LAST_SUNDAY = { day: 'SU', occurrence: -1 } as const;

/** ts-ics counts months from 0, and writes each `start` at its `offsetTo`. */
const ROME_TIMEZONE: IcsTimezone = {
  id: ROME_ZONE,
  props: [
    {
      type: 'DAYLIGHT',
      name: 'CEST',
      start: new Date('1996-03-31T02:00:00+02:00'),
      offsetFrom: '+0100',
      offsetTo: '+0200',
      recurrenceRule: { frequency: 'YEARLY', byMonth: [2], byDay: [LAST_SUNDAY] },
    },
    {
      type: 'STANDARD',
      name: 'CET',
      start: new Date('1996-10-27T03:00:00+01:00'),
      offsetFrom: '+0200',
      offsetTo: '+0100',
      recurrenceRule: { frequency: 'YEARLY', byMonth: [9], byDay: [LAST_SUNDAY] },
    },
  ],
};

interface ExportOptions {
  reminderTime: string;
  now: Date;
  context: TextContext;
}

function toIcsDate(time: DateTime): IcsDateObject {
  const wallClockDate = time.setZone('utc', { keepLocalTime: true }).toJSDate();
  return {
    date: time.toJSDate(),
    local: { date: wallClockDate, timezone: ROME_ZONE, tzoffset: time.toFormat('ZZZ') },
  };
}

/** Every instance inherits the first one's time and duration, so that one avoids a clock change. */
function getFirstDay(entry: ScheduleEntry, now: Date): DateTime {
  const day = listPendingPutOuts([entry], now)[0]?.day;
  if (!day) throw new Error(`The entry of stream "${entry.streamId}" has no weekdays`);
  return day.offset === day.plus({ days: 2 }).offset ? day : day.minus({ weeks: 1 });
}

function createEvent(entry: ScheduleEntry, uid: string, options: ExportOptions): IcsEvent {
  const { language, streams } = options.context;
  const summary = `${streams[entry.streamId].name[language]}: ${formatPutOutTime(entry, language)}`;
  const day = getFirstDay(entry, options.now);
  // A midnight deadline starts at 23:59, so that the event stays on its put-out day.
  const startMinute = Math.min(getFirstMinute(entry), MINUTES_PER_DAY - 1);
  const alarmOffset = getReminderMinute(entry, options.reminderTime) - startMinute;
  const weekdays = listPutOutWeekdays(entry);
  const days = ICS_WEEKDAYS.filter((_day, index) => weekdays.includes(index + 1));
  return {
    uid,
    summary,
    stamp: { date: options.now },
    // A calendar app updates an imported event only when its sequence number has grown.
    sequence: Math.floor(options.now.getTime() / 60_000),
    start: toIcsDate(getTimeOnDay(day, startMinute)),
    ...(entry.from === null
      ? { duration: { minutes: 1 } }
      : { end: toIcsDate(getTimeOnDay(day, getEndMinute(entry))) }),
    recurrenceRule: { frequency: 'WEEKLY', byDay: days.map((icsDay) => ({ day: icsDay })) },
    timeTransparent: 'TRANSPARENT',
    alarms: [
      {
        action: 'DISPLAY',
        // ts-ics does not escape this field. Calendar apps show the event's summary.
        description: APP_NAME,
        trigger: {
          type: 'relative',
          value: { before: alarmOffset < 0, minutes: Math.abs(alarmOffset) },
        },
      },
    ],
  };
}

/** Returns an iCalendar file with one weekly event for each of `entries`. */
export function createIcs(entries: ScheduleEntry[], options: ExportOptions): string {
  const events = entries.map((entry) => {
    // The UID holds no day or time, so that a later export updates the same event.
    const streamEntries = entries.filter(({ streamId }) => streamId === entry.streamId);
    const uid = `dove-va-put-out-${entry.streamId}-${streamEntries.indexOf(entry) + 1}`;
    return createEvent(entry, uid, options);
  });
  return generateIcsCalendar({
    version: '2.0',
    prodId: `-//${APP_NAME}//Calendar//EN`,
    timezones: [ROME_TIMEZONE],
    events,
  });
}
