import { normalizeText } from '@dove-va/contract/src/normalize-text';
import type { AmaClient } from './ama-client';
import { parseCalendarReply, type AddressCalendar } from './parse-calendar-reply';
import type { AddressSample } from './sample-addresses';

/** The calendar that AMA gave on `date` for one address on `street`. */
export interface Observation extends AddressCalendar {
  street: string;
  date: string;
}

/** Resolves to no observation when AMA knows neither the street nor any of the house numbers. */
export async function surveyAddress(
  client: AmaClient,
  sample: AddressSample,
  reportWarning: (warning: string) => void,
): Promise<Observation[]> {
  const labels = (await client.searchStreets(sample.street)).body.result.map(({ label }) => label);
  const exactLabel = labels.find((label) => normalizeText(label) === normalizeText(sample.street));
  const label = exactLabel ?? labels[0];
  if (label === undefined) return [];
  // A label that differs may be another street, so the calendar is recorded under AMA's name.
  const street = exactLabel === undefined ? label : sample.street;

  for (const houseNumber of sample.houseNumbers) {
    const { body, date } = await client.fetchCalendar(label, houseNumber);
    const calendars = parseCalendarReply(body, reportWarning);
    if (calendars.length > 0) return calendars.map((calendar) => ({ ...calendar, street, date }));
  }
  return [];
}
