import type { ContentReader } from '../content-reader';
import type { SourceTable } from '../sources/source-schema';
import { districtFileSchema } from './calendar-schema';

export function loadCalendar(reader: ContentReader, _sources: SourceTable) {
  const entries = reader.readEntries('districts', districtFileSchema);
  return { districts: entries.map(({ id, value }) => ({ id: Number(id), ...value })) };
}
