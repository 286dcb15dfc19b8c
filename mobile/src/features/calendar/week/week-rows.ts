import type {
  CitywideRow,
  CollectionService,
  ScheduleEntry,
} from '@dove-va/content/src/calendar/calendar-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';

export type WeekRow =
  | CitywideRow
  | { streamId: StreamId; method: 'unknown' }
  | { streamId: StreamId; method: 'put-out' | 'emptying'; entry: ScheduleEntry };

/**
 * Returns the grid rows of a schedule. A door-to-door stream without an entry keeps its citywide
 * method, unless that is the street bin, which such an address does not have.
 */
export function listWeekRows(
  citywideRows: CitywideRow[],
  service: CollectionService,
  entries: ScheduleEntry[],
): WeekRow[] {
  const method = service === 'door-to-door' ? 'put-out' : 'emptying';
  return citywideRows.flatMap((citywideRow): WeekRow[] => {
    const { streamId } = citywideRow;
    const streamEntries = entries.filter((entry) => entry.streamId === streamId);
    if (streamEntries.length > 0 || method === 'emptying') {
      return streamEntries.map((entry) => ({ streamId, method, entry }));
    }
    return [citywideRow.method === 'street-bin' ? { streamId, method: 'unknown' } : citywideRow];
  });
}
