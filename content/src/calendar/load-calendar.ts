import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import type { ContentReader } from '../content-reader';
import type { SourceTable } from '../sources/source-schema';
import { KERBSIDE_STREAM_IDS } from '../streams/stream-id';
import {
  citywideSchema,
  districtFileSchema,
  scheduleFileSchema,
  type District,
  type Schedule,
} from './calendar-schema';

const CITYWIDE_FILE = 'schedules/citywide.yaml';

function loadDistricts(reader: ContentReader, sources: SourceTable): District[] {
  return DISTRICT_NUMERALS.flatMap((_numeral, index) => {
    const id = index + 1;
    const file = `districts/${id}.yaml`;
    const district = reader.readFile(file, districtFileSchema);
    if (!district) return [];
    reader.checkReferences(file, 'source', district.sources, sources);
    return [{ id, ...district }];
  });
}

function loadCitywide(reader: ContentReader, sources: SourceTable) {
  const citywide = reader.readFile(CITYWIDE_FILE, citywideSchema);
  if (!citywide) return undefined;
  reader.checkReferences(CITYWIDE_FILE, 'source', citywide.sources, sources);
  for (const streamId of KERBSIDE_STREAM_IDS) {
    if (citywide.rows.filter((row) => row.streamId === streamId).length !== 1) {
      reader.reportFault(CITYWIDE_FILE, `expected exactly one row for stream "${streamId}"`);
    }
  }
  return citywide;
}

function loadSchedules(reader: ContentReader, sources: SourceTable): Schedule[] {
  return reader.readEntries('schedules/areas', scheduleFileSchema).map(({ id, file, value }) => {
    reader.checkReferences(file, 'source', [value.source], sources);
    if (sources[value.source]?.date === null) {
      reader.reportFault(file, `source "${value.source}" has no date`);
    }
    const hasPutOutTime = value.entries.some((entry) => !entry.from || entry.isEveningBefore);
    if (value.service === 'street-bins' && hasPutOutTime) {
      reader.reportFault(file, 'a street-bins entry needs "from" and cannot set "isEveningBefore"');
    }
    return { id, ...value };
  });
}

export function loadCalendar(reader: ContentReader, sources: SourceTable) {
  return {
    districts: loadDistricts(reader, sources),
    citywide: loadCitywide(reader, sources),
    schedules: loadSchedules(reader, sources),
  };
}
