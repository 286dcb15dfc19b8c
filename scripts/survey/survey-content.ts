import { rmSync } from 'node:fs';
import path from 'node:path';
import { InvalidContentError } from '@dove-va/content/src/build-content';
import { scheduleFileSchema } from '@dove-va/content/src/calendar/calendar-schema';
import { loadCalendar } from '@dove-va/content/src/calendar/load-calendar';
import { ContentReader } from '@dove-va/content/src/content-reader';
import { loadSources } from '@dove-va/content/src/sources/load-sources';
import { stringify } from 'yaml';
import { groupObservations, mergeObservations, type SurveyedCalendar } from './group-observations';
import type { Observation } from './survey-address';
import { writeFileAtomically } from './write-file-atomically';

const SCHEDULES_DIRECTORY = 'schedules/areas/survey';
const SOURCES_DIRECTORY = 'sources/survey';

/** The id of a survey's source is this prefix and its date. */
const SOURCE_ID_PREFIX = 'ama-survey-';

/** Returns what earlier surveys wrote. Throws InvalidContentError for faulty calendar content. */
export function readSurveyContent(contentDirectory: string) {
  const reader = new ContentReader(contentDirectory);
  const { citywide, schedules } = loadCalendar(reader, loadSources(reader).sources);
  if (!citywide || reader.faults.length > 0) throw new InvalidContentError(reader.faults);
  const calendars = schedules
    .filter(({ source }) => source.startsWith(SOURCE_ID_PREFIX))
    .map((schedule): SurveyedCalendar => ({
      ...schedule,
      streets: schedule.area,
      date: schedule.source.slice(SOURCE_ID_PREFIX.length),
    }));
  return { lookupUrl: citywide.lookupUrl, calendars };
}

/** Maps each file's path to its value. A source precedes the schedules that refer to it. */
function listFiles(calendars: SurveyedCalendar[], lookupUrl: string): Map<string, object> {
  const files = new Map<string, object>();
  for (const { id, districtId, service, streets, date, entries } of calendars) {
    const source = `${SOURCE_ID_PREFIX}${date}`;
    files.set(`${SOURCES_DIRECTORY}/${date}.yaml`, {
      [source]: { publisher: 'AMA', url: lookupUrl, date, kind: 'ama' },
    });
    const schedule = {
      districtId,
      service,
      area: streets,
      reliability: 'surveyed',
      source,
      entries,
    };
    files.set(`${SCHEDULES_DIRECTORY}/${id}.yaml`, scheduleFileSchema.parse(schedule));
  }
  return files;
}

/**
 * Merges `observations` into the surveyed calendars, and returns all of those. The content is valid
 * after each single write, and obsolete files are deleted last.
 */
export function saveObservations(contentDirectory: string, observations: Observation[]) {
  const { lookupUrl, calendars: earlierCalendars } = readSurveyContent(contentDirectory);
  const earlierObservations = earlierCalendars.flatMap((calendar) =>
    calendar.streets.map((street) => ({ ...calendar, street })),
  );
  const calendars = groupObservations(mergeObservations(earlierObservations, observations));

  const files = listFiles(calendars, lookupUrl);
  for (const [file, value] of files) {
    writeFileAtomically(path.join(contentDirectory, file), stringify(value, { singleQuote: true }));
  }
  for (const file of [...listFiles(earlierCalendars, lookupUrl).keys()].reverse()) {
    if (!files.has(file)) rmSync(path.join(contentDirectory, file));
  }
  return calendars;
}
