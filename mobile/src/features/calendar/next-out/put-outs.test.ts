import fc from 'fast-check';
import { Settings } from 'luxon';
import {
  createEntry,
  createInstantArbitrary,
  EDGE_DATES,
  ENGLISH_CONTEXT,
  entriesArbitrary,
  ITALIAN_CONTEXT,
  listExpectedPutOuts,
  PROPERTY_OPTIONS,
} from '../../../../../test/support/ama-calendar-samples';
import { describePutOut } from '../calendar-text';
import { listNextOut, listPendingPutOuts } from './put-outs';

const deviceZoneArbitrary = fc.constantFrom(
  'Europe/Rome',
  'America/Los_Angeles',
  'Pacific/Auckland',
);

function describeNextOut(entries, isoInstant, context = ENGLISH_CONTEXT) {
  return listNextOut(entries, new Date(isoInstant)).map((putOut) =>
    describePutOut(putOut, context),
  );
}

function flattenPutOuts(putOuts) {
  return putOuts.flatMap(({ streamIds, day, endsAt }) =>
    streamIds.map((streamId) => ({
      streamId,
      date: day.toISODate(),
      end: endsAt.toFormat('yyyy-MM-dd HH:mm'),
    })),
  );
}

afterEach(() => {
  Settings.defaultZone = 'system';
});

// 8 January 2027 is a Friday.
describe('Next out', () => {
  const eveningEntries = [createEntry('organic', [5], '21:00'), createEntry('paper', [1], '21:00')];
  const overnightEntries = [createEntry('organic', [5], '20:00-06:00')];

  it('names the stream and its deadline', () => {
    expect(describeNextOut(eveningEntries, '2027-01-08T20:59+01:00')).toEqual([
      'Tonight: organic, out by 21:00',
    ]);
  });

  it('moves on at the deadline', () => {
    expect(describeNextOut(eveningEntries, '2027-01-08T21:00+01:00')).toEqual([
      'Monday: paper and card, out by 21:00',
    ]);
  });

  it('assigns an overnight window to the evening on which it starts', () => {
    expect(describeNextOut(overnightEntries, '2027-01-08T03:00+01:00')).toEqual([
      'Tonight: organic, out 20:00–06:00',
    ]);
  });

  it('keeps an overnight window open after midnight', () => {
    expect(describeNextOut(overnightEntries, '2027-01-09T00:00+01:00')).toEqual([
      'Now: organic, out by 06:00',
    ]);
  });

  it('gives the date of a put-out that is a full week away', () => {
    const [text] = describeNextOut(
      [createEntry('organic', [5], '07:00')],
      '2027-01-08T10:00+01:00',
    );
    expect(text).toMatch(/^Friday,? 15 January: organic/);
  });

  it('announces a morning deadline the evening before, beside that evening’s streams', () => {
    const entries = [...eveningEntries, createEntry('residual', [6], '06:30')];
    expect(describeNextOut(entries, '2027-01-08T19:00+01:00')).toEqual([
      'Tonight: organic, out by 21:00',
      expect.stringMatching(/^Tomorrow morning: .*, out by 06:30$/),
    ]);
  });

  it('puts Monday’s collection out on Sunday when it goes out the evening before', () => {
    const entries = [createEntry('glass', [1], '00:00', { isEveningBefore: true })];
    expect(describeNextOut(entries, '2027-01-10T23:59+01:00')).toEqual([
      'Tonight: glass, out by 24:00',
    ]);
  });

  it('joins the streams that share a time', () => {
    const entries = [createEntry('organic', [5], '21:00'), createEntry('glass', [5], '21:00')];
    expect(describeNextOut(entries, '2027-01-08T10:00+01:00', ITALIAN_CONTEXT)).toEqual([
      'Stasera: organico + vetro, fuori entro le 21:00',
    ]);
  });

  it('names weekdays in the device’s locale', () => {
    const context = { ...ENGLISH_CONTEXT, locale: 'de-DE' };
    expect(describeNextOut(eveningEntries, '2027-01-09T10:00+01:00', context)).toEqual([
      'Montag: paper and card, out by 21:00',
    ]);
  });

  it('is empty without entries', () => {
    expect(describeNextOut([], '2027-01-08T10:00+01:00')).toEqual([]);
  });

  it.each([
    ['skips', '2027-03-27T12:00Z', '2027-03-28T03:30:00.000+02:00'],
    ['repeats', '2027-10-30T12:00Z', '2027-10-31T02:30:00.000+02:00'],
  ])('lists a deadline once when a clock change %s its hour', (_name, isoInstant, expectedEnd) => {
    const putOuts = listPendingPutOuts([createEntry('paper', [7], '02:30')], new Date(isoInstant));
    expect(putOuts.map(({ endsAt }) => endsAt.toISO())).toEqual([expectedEnd]);
  });
});

describe.each(EDGE_DATES)('around %s, in any device zone', (_name, isoDate) => {
  function assertProperty(check) {
    const arbitraries = [entriesArbitrary, createInstantArbitrary(isoDate), deviceZoneArbitrary];
    const property = fc.property(...arbitraries, (entries, now, zone) => {
      Settings.defaultZone = zone;
      check(entries, now);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it('doubles, skips and moves no put-out', () => {
    assertProperty((entries, now) => {
      const serializePutOuts = (putOuts) => putOuts.map((putOut) => JSON.stringify(putOut)).sort();
      expect(serializePutOuts(flattenPutOuts(listPendingPutOuts(entries, now)))).toEqual(
        serializePutOuts(listExpectedPutOuts(entries, now)),
      );
    });
  });

  it('always shows the earliest pending deadline', () => {
    assertProperty((entries, now) => {
      const [earliest] = listExpectedPutOuts(entries, now).sort((first, second) =>
        first.end.localeCompare(second.end),
      );
      expect(flattenPutOuts(listNextOut(entries, now))).toContainEqual(earliest);
    });
  });
});
