import { createHash } from 'node:crypto';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import type { AddressCalendar } from './parse-calendar-reply';
import type { Observation } from './survey-address';

export interface SurveyedCalendar extends AddressCalendar {
  /** Depends only on the district, service and entries, so it is stable across surveys. */
  id: string;
  streets: string[];
  /** The date of the oldest observation. */
  date: string;
}

function getStreetKey({ districtId, street }: Observation): string {
  return `${districtId}/${normalizeText(street)}`;
}

/** Keeps each earlier observation unless its street has a new one. */
export function mergeObservations(earlier: Observation[], latest: Observation[]): Observation[] {
  const latestKeys = new Set(latest.map(getStreetKey));
  return [
    ...earlier.filter((observation) => !latestKeys.has(getStreetKey(observation))),
    ...latest,
  ];
}

export function groupObservations(observations: Observation[]): SurveyedCalendar[] {
  const calendars = new Map<string, SurveyedCalendar>();
  for (const { districtId, service, entries, street, date } of observations) {
    const hash = createHash('sha256').update(JSON.stringify(entries)).digest('hex').slice(0, 10);
    const id = `municipio-${districtId}-${service}-${hash}`;
    const calendar = calendars.get(id) ?? { id, districtId, service, entries, streets: [], date };
    calendars.set(id, {
      ...calendar,
      streets: [...new Set([...calendar.streets, street])].sort(),
      date: date < calendar.date ? date : calendar.date,
    });
  }
  return [...calendars.values()];
}
