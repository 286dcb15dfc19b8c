import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { scheduleEntrySchema } from '@dove-va/content/src/calendar/calendar-schema';
import { KERBSIDE_STREAM_IDS } from '@dove-va/content/src/streams/stream-id';
import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
export const ENGLISH_CONTEXT = {
  language: 'en',
  locale: 'en-GB',
  streams: bundledCatalogue.streams,
};
export const ITALIAN_CONTEXT = { ...ENGLISH_CONTEXT, language: 'it', locale: 'it-IT' };

const DAY_MS = 86_400_000;

/** `time` is a deadline ("21:00") or a window ("20:00-06:00"). */
export function createEntry(streamId, weekdays, time, { isEveningBefore = false } = {}) {
  const [until, from = null] = time.split('-').reverse();
  return { streamId, weekdays, from, until, isEveningBefore };
}

/** Leaves out 02:00 to 02:59, which a clock change skips or repeats; examples cover that hour. */
export const clockTimeArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 23 }).filter((hour) => hour !== 2),
    fc.constantFrom('00', '30', '59'),
  )
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);

const entryArbitrary = fc
  .record({
    streamId: fc.constantFrom(...KERBSIDE_STREAM_IDS),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    from: fc.oneof(fc.constant(null), clockTimeArbitrary),
    until: clockTimeArbitrary,
    isEveningBefore: fc.boolean(),
  })
  .filter((entry) => scheduleEntrySchema.safeParse(entry).success);

export const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
  minLength: 1,
  maxLength: KERBSIDE_STREAM_IDS.length,
  selector: ({ streamId }) => streamId,
});

/** Instants within four days of `isoDate`, on the half hour, so they include Rome's midnights. */
export function createInstantArbitrary(isoDate) {
  return fc
    .integer({ min: -4 * 48, max: 4 * 48 })
    .map((halfHours) => new Date(Date.parse(isoDate) + halfHours * 1_800_000));
}

export const EDGE_DATES = [
  ['the spring clock change', '2027-03-28'],
  ['the autumn clock change', '2027-10-31'],
  ['the new year', '2028-01-01'],
  ['the holiday of 15 August', '2027-08-15'],
];

const romeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Rome',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Returns "YYYY-MM-DD HH:mm" in Rome. */
export function formatRomeClock(instant) {
  return romeFormat.format(instant);
}

function addDays(isoDate, dayCount) {
  return new Date(Date.parse(isoDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Test oracle: lists the pending put-outs up to a week ahead by comparing wall-clock strings. */
export function listExpectedPutOuts(entries, now) {
  const clock = formatRomeClock(now);
  const dates = Array.from({ length: 11 }, (_value, index) =>
    addDays(clock.slice(0, 10), index - 3),
  );
  return dates.flatMap((date) =>
    entries.flatMap(({ streamId, weekdays, from, until, isEveningBefore }) => {
      const collectionDate = new Date(addDays(date, isEveningBefore ? 1 : 0));
      const endsNextDay = until === '00:00' || (from !== null && until < from);
      const end = `${addDays(date, endsNextDay ? 1 : 0)} ${until}`;
      const isPending = weekdays.includes(collectionDate.getUTCDay() || 7) && end > clock;
      return isPending ? { streamId, date, end } : [];
    }),
  );
}
