import {
  scheduleEntrySchema,
  type CollectionService,
  type Schedule,
  type ScheduleEntry,
} from '@dove-va/content/src/calendar/calendar-schema';
import { shiftWeekday, WEEKDAYS } from '@dove-va/content/src/calendar/schedule-time';
import { districtIdSchema } from '@dove-va/content/src/fields';
import type { KerbsideStreamId } from '@dove-va/content/src/streams/stream-id';
import { groupBy } from '@dove-va/server/src/geocode/collections';
import type { AmaRow, CalendarReply } from './ama-schema';

const STREAM_ID_BY_NAME = new Map<AmaRow['DESCR_FRAZIONE'], KerbsideStreamId>([
  ['RIFIUTO INDIFFERENZIATO', 'residual'],
  ['RIFIUTO RD CARTA', 'paper'],
  ['RIFIUTO RD MULTIMATERIALE', 'plastic-metal'],
  ['RIFIUTO RD UMIDO', 'organic'],
  ['RIFIUTO RD VETRO', 'glass'],
]);

const SERVICE_LISTS = [
  { listName: 'PAP', service: 'door-to-door' },
  { listName: 'RACC_STRAD_NEW', service: 'street-bins' },
] as const;

/** No recorded reply has rows in these lists, so their meaning is not known. */
const UNKNOWN_LISTS = ['DUALE_PAP', 'PAP_DUALE_STRAD', 'RACC_STRAD'] as const;

export type AddressCalendar = Pick<Schedule, 'districtId' | 'service' | 'entries'>;
type ReportWarning = (warning: string) => void;

/** Converts `HHMMSS` or `HH:MM` to `HH:mm`, with midnight as "00:00". */
function toClockTime(text: string | null | undefined): string {
  return (text ?? '').replace(/^(\d\d)(\d\d)\d\d$/, '$1:$2').replace(/^24:00$/, '00:00');
}

/** Returns undefined when a day or time of `row` is invalid or ambiguous. */
function parseRow(row: AmaRow, service: CollectionService): ScheduleEntry | undefined {
  const weekday = Number(row.GIORNO_RACCOLTA);
  const days = { streamId: STREAM_ID_BY_NAME.get(row.DESCR_FRAZIONE), weekdays: [weekday] };
  if (service === 'street-bins') {
    const round = { from: toClockTime(row.ORA_INIZIO), until: toClockTime(row.ORA_FINE) };
    return scheduleEntrySchema.safeParse({ ...days, ...round }).data;
  }
  // ORA_INIZIO and ORA_FINE are the hours of the round, not a put-out window.
  const putOutWeekday = Number(row.GIORNO_ESPOSIZIONE);
  const isEveningBefore = putOutWeekday === shiftWeekday(weekday, -1);
  if (putOutWeekday !== weekday && !isEveningBefore) return undefined;
  const until = toClockTime(row.ORARIO_FINE_ESP);
  return scheduleEntrySchema.safeParse({ ...days, until, isEveningBefore }).data;
}

/** Merges entries that differ only in their weekdays. The result has a canonical order. */
function mergeWeekdays(entries: ScheduleEntry[]): ScheduleEntry[] {
  const groups = groupBy(entries, (entry) => JSON.stringify({ ...entry, weekdays: null }));
  return [...groups]
    .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey, 'en'))
    .map(([, group]) => {
      const weekdays = WEEKDAYS.filter((day) =>
        group.some((entry) => entry.weekdays.includes(day)),
      );
      return scheduleEntrySchema.parse({ ...group[0], weekdays });
    });
}

function parseRows(rows: AmaRow[], service: CollectionService, reportWarning: ReportWarning) {
  const entries: ScheduleEntry[] = [];
  for (const row of rows) {
    if (!STREAM_ID_BY_NAME.has(row.DESCR_FRAZIONE)) {
      reportWarning(`unknown stream name ${JSON.stringify(row.DESCR_FRAZIONE)}`);
      continue;
    }
    const entry = parseRow(row, service);
    if (!entry) {
      // A calendar that lacks one of its days would be a wrong calendar.
      reportWarning(`calendar refused for the unreadable row ${JSON.stringify(row)}`);
      return undefined;
    }
    entries.push(entry);
  }
  if (entries.length === 0) return undefined;

  const districtNames = [...new Set(rows.map((row) => row.MUNICIPIO))].join();
  const districtId = districtIdSchema.safeParse(
    Number(/^MUNICIPIO (\d+)$/.exec(districtNames)?.[1]),
  );
  if (!districtId.success) {
    reportWarning(`calendar refused for the MUNICIPIO ${JSON.stringify(districtNames)}`);
    return undefined;
  }
  return { districtId: districtId.data, service, entries: mergeWeekdays(entries) };
}

/** Returns one calendar for each service of the address; none when AMA does not know it. */
export function parseCalendarReply(
  reply: CalendarReply,
  reportWarning: ReportWarning,
): AddressCalendar[] {
  const lists = reply.result[0];
  if (!lists || lists.RESPONSE?.every(({ ESITO }) => ESITO !== 'OK')) return [];
  const unknownList = UNKNOWN_LISTS.find((listName) => lists[listName].length > 0);
  if (unknownList) {
    reportWarning(`calendar refused for rows in the unknown list ${unknownList}`);
    return [];
  }
  return SERVICE_LISTS.flatMap(
    ({ listName, service }) => parseRows(lists[listName], service, reportWarning) ?? [],
  );
}
