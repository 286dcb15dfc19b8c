import {
  clockTimeSchema,
  scheduleEntrySchema,
  type ScheduleEntry,
} from '@dove-va/content/src/calendar/calendar-schema';
import {
  isMorningRange,
  WEEKDAYS,
  type TimeRange,
} from '@dove-va/content/src/calendar/schedule-time';
import { KERBSIDE_STREAM_IDS, type KerbsideStreamId } from '@dove-va/content/src/streams/stream-id';
import * as z from 'zod';

const draftTimeSchema = z.object({
  kind: z.enum(['deadline', 'window']),
  /** Kept while `kind` is "deadline", so that switching back restores it. */
  from: clockTimeSchema.nullable(),
  until: clockTimeSchema.nullable(),
  isEveningBefore: z.boolean(),
});

const draftRowSchema = z.object({
  streamId: z.enum(KERBSIDE_STREAM_IDS),
  weekdays: z.array(z.literal(WEEKDAYS)),
  /** Null inherits the draft's `sharedTime`. */
  time: draftTimeSchema.nullable(),
});

export const draftSchema = z.object({
  rows: z.array(draftRowSchema).min(KERBSIDE_STREAM_IDS.length),
  sharedTime: draftTimeSchema,
  hasSharedTime: z.boolean(),
});

export type DraftTime = z.infer<typeof draftTimeSchema>;
export type DraftRow = z.infer<typeof draftRowSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type TimeFault = 'missing-time' | 'empty-window';

const EMPTY_TIME: DraftTime = { kind: 'deadline', from: null, until: null, isEveningBefore: false };

function toDraftTime({ from, until, isEveningBefore }: ScheduleEntry): DraftTime {
  return { kind: from === null ? 'deadline' : 'window', from, until, isEveningBefore };
}

function getTimeKey({ from, until, isEveningBefore }: ScheduleEntry): string {
  return `${from}/${until}/${isEveningBefore}`;
}

/** Returns a draft with a row for each of `entries`, and an empty row for each other stream. */
export function createDraft(streamIds: KerbsideStreamId[], entries: ScheduleEntry[]): Draft {
  const hasSharedTime = new Set(entries.map(getTimeKey)).size <= 1;
  const rows = streamIds.flatMap((streamId): DraftRow[] => {
    const streamEntries = entries.filter((entry) => entry.streamId === streamId);
    if (streamEntries.length === 0) return [{ streamId, weekdays: [], time: null }];
    return streamEntries.map((entry) => ({
      streamId,
      weekdays: entry.weekdays,
      time: hasSharedTime ? null : toDraftTime(entry),
    }));
  });
  const sharedTime = hasSharedTime && entries[0] ? toDraftTime(entries[0]) : EMPTY_TIME;
  return { rows, sharedTime, hasSharedTime };
}

export function getRowTime(draft: Draft, row: DraftRow): DraftTime {
  return draft.hasSharedTime ? draft.sharedTime : (row.time ?? draft.sharedTime);
}

export function toggleWeekday(weekdays: number[], toggledWeekday: number): number[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday));
}

/** Returns null while a required time is missing. */
function toTimeRange({ kind, from, until }: DraftTime): TimeRange | null {
  if (until === null) return null;
  if (kind === 'deadline') return { from: null, until };
  return from === null ? null : { from, until };
}

/** A morning time is always on the collection day: moving it would make it a day early. */
export function canBeEveningBefore(time: DraftTime): boolean {
  const range = toTimeRange(time);
  return range !== null && !isMorningRange(range);
}

export function findTimeFault(time: DraftTime): TimeFault | null {
  const range = toTimeRange(time);
  if (range === null) return 'missing-time';
  return range.from === range.until ? 'empty-window' : null;
}

export type DraftResult = { entries: ScheduleEntry[] } | { fault: TimeFault | 'no-days' };

/** Converts the rows that have days to entries, or returns the first fault. */
export function parseDraft(draft: Draft): DraftResult {
  const entries: ScheduleEntry[] = [];
  for (const row of draft.rows.filter(({ weekdays }) => weekdays.length > 0)) {
    const time = getRowTime(draft, row);
    const fault = findTimeFault(time);
    if (fault) return { fault };
    entries.push(
      scheduleEntrySchema.parse({
        streamId: row.streamId,
        weekdays: [...new Set(row.weekdays)],
        ...toTimeRange(time),
        isEveningBefore: time.isEveningBefore && canBeEveningBefore(time),
      }),
    );
  }
  return entries.length > 0 ? { entries } : { fault: 'no-days' };
}

/** Compares two calendars, whatever the order of their entries and weekdays. */
export function areEntriesEqual(first: ScheduleEntry[], second: ScheduleEntry[]): boolean {
  const serializeEntries = (entries: ScheduleEntry[]) =>
    entries
      .flatMap((entry) =>
        entry.weekdays.map((weekday) => `${entry.streamId}/${weekday}/${getTimeKey(entry)}`),
      )
      .sort()
      .join();
  return serializeEntries(first) === serializeEntries(second);
}
