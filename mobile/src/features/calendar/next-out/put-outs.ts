import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import {
  getEndMinute,
  isMorningRange,
  listPutOutWeekdays,
  MINUTES_PER_DAY,
  type TimeRange,
} from '@dove-va/content/src/calendar/schedule-time';
import type { KerbsideStreamId } from '@dove-va/content/src/streams/stream-id';
import type { DateTime } from 'luxon';
import { toRomeTime } from '../../../time/rome-time';

/** Yesterday can have an open overnight window, and today's weekday can be due again in a week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** The streams that go out on one day at the same time. */
export interface PutOutGroup extends TimeRange {
  streamIds: KerbsideStreamId[];
}

export interface PutOut extends PutOutGroup {
  /** Midnight in Rome at the start of the put-out day. */
  day: DateTime;
  /** Calendar days from today to `day`. */
  dayOffset: number;
  endsAt: DateTime;
}

/** Returns the wall-clock time `minute` after the midnight `day`, whatever the clock changes. */
export function getTimeOnDay(day: DateTime, minute: number): DateTime {
  return day
    .plus({ days: Math.floor(minute / MINUTES_PER_DAY) })
    .set({ hour: Math.floor((minute % MINUTES_PER_DAY) / 60), minute: minute % 60 });
}

/** Groups the entries that go out on `weekday` by their time, earliest end first. */
export function listPutOutGroups(entries: ScheduleEntry[], weekday: number): PutOutGroup[] {
  const groups: PutOutGroup[] = [];
  for (const entry of entries) {
    if (!listPutOutWeekdays(entry).includes(weekday)) continue;
    const { streamId, from, until } = entry;
    const group = groups.find((candidate) => candidate.from === from && candidate.until === until);
    if (!group) groups.push({ from, until, streamIds: [streamId] });
    else if (!group.streamIds.includes(streamId)) group.streamIds.push(streamId);
  }
  return groups.sort((first, second) => getEndMinute(first) - getEndMinute(second));
}

/** Lists the put-outs of the coming week whose deadline has not passed, in order. */
export function listPendingPutOuts(entries: ScheduleEntry[], now: Date): PutOut[] {
  const today = toRomeTime(now).startOf('day');
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const day = today.plus({ days: dayOffset });
    return listPutOutGroups(entries, day.weekday).map((group) => ({
      ...group,
      day,
      dayOffset,
      endsAt: getTimeOnDay(day, getEndMinute(group)),
    }));
  }).filter(({ endsAt }) => endsAt.toMillis() > now.getTime());
}

/** Lists what is pending on the next put-out day, then what is due on the morning after it. */
export function listNextOut(entries: ScheduleEntry[], now: Date): PutOut[] {
  const putOuts = listPendingPutOuts(entries, now);
  const [first] = putOuts;
  if (!first) return [];
  return putOuts.filter(
    (putOut) =>
      putOut.dayOffset <= first.dayOffset + (isMorningRange(putOut) ? 1 : 0) ||
      putOut.endsAt <= first.endsAt,
  );
}
