import { toRomeTime } from '../../../time/rome-time';
import { getTimeOnDay } from '../next-out/put-outs';
import type { Reminder } from './plan-reminders';

export interface TriggerTime {
  /** As expo-notifications counts: 1 is Sunday and 7 is Saturday. */
  weekday: number;
  hour: number;
  minute: number;
}

export function toTriggerTime({ weekday, minuteOfDay }: Reminder): TriggerTime {
  return {
    weekday: (weekday % 7) + 1,
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
  };
}

/** Returns `reminder` with the weekday and time that its next occurrence has in `zone`. */
export function convertReminderToZone(reminder: Reminder, zone: string, now: Date): Reminder {
  const today = toRomeTime(now).startOf('day');
  const day = today.plus({ days: (reminder.weekday - today.weekday + 7) % 7 });
  const hasPassed = getTimeOnDay(day, reminder.minuteOfDay).toMillis() <= now.getTime();
  const nextDay = hasPassed ? day.plus({ weeks: 1 }) : day;
  const { weekday, hour, minute } = getTimeOnDay(nextDay, reminder.minuteOfDay).setZone(zone);
  return { ...reminder, weekday, minuteOfDay: hour * 60 + minute };
}
