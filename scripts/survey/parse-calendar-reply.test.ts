import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { createEntry } from '../../test/support/ama-calendar-samples';
import {
  createCalendarReply,
  createDoorToDoorRow,
  createStreetBinRow,
  UNKNOWN_ADDRESS_REPLY,
} from '../../test/support/ama-stand-in';
import { calendarReplySchema } from './ama-schema';
import { parseCalendarReply } from './parse-calendar-reply';

const SAMPLES_DIRECTORY = path.join(__dirname, '../../../shared/rome/ama-api-samples');

function parseReply(reply) {
  const warnings = [];
  const calendars = parseCalendarReply(calendarReplySchema.parse(reply), (warning) =>
    warnings.push(warning),
  );
  return { calendars, warnings };
}

function parseLists(lists) {
  return parseReply(createCalendarReply(lists));
}

describe('parseCalendarReply', () => {
  it('merges unordered and repeated rows, and takes the deadline rather than the round', () => {
    const { calendars } = parseLists({
      PAP: [5, 2, 5].map((weekday) => createDoorToDoorRow(weekday)),
    });
    expect(calendars).toEqual([
      {
        districtId: 5,
        service: 'door-to-door',
        entries: [createEntry('organic', [2, 5], '07:15')],
      },
    ]);
  });

  it('reads the rounds of street bins as emptying times', () => {
    const { calendars } = parseLists({ PAP: null, RACC_STRAD_NEW: [createStreetBinRow(3)] });
    expect(calendars).toMatchObject([
      { service: 'street-bins', entries: [createEntry('organic', [3], '23:30-05:00')] },
    ]);
  });

  it('reads a put-out day before the collection day', () => {
    const row = createDoorToDoorRow(1, { GIORNO_ESPOSIZIONE: '7', ORARIO_FINE_ESP: '24:00' });
    expect(parseLists({ PAP: [row] }).calendars[0].entries).toEqual([
      createEntry('organic', [1], '00:00', { isEveningBefore: true }),
    ]);
  });

  it.each([
    { GIORNO_RACCOLTA: '8' },
    { GIORNO_ESPOSIZIONE: '1' },
    { GIORNO_ESPOSIZIONE: '3', ORARIO_FINE_ESP: '06:00' },
    { ORARIO_FINE_ESP: null },
    { MUNICIPIO: 'MUNICIPIO 06' },
  ])('refuses the whole calendar when one row has %j', (changes) => {
    expect(parseLists({ PAP: [createDoorToDoorRow(2), createDoorToDoorRow(4, changes)] })).toEqual({
      calendars: [],
      warnings: [expect.stringContaining('calendar refused')],
    });
  });

  it('refuses a reply with rows in a list of unknown meaning', () => {
    expect(
      parseLists({ PAP: [createDoorToDoorRow(2)], DUALE_PAP: [createDoorToDoorRow(4)] }),
    ).toEqual({
      calendars: [],
      warnings: [expect.stringContaining('DUALE_PAP')],
    });
  });

  it('returns no calendar for an unknown address', () => {
    expect(parseReply(UNKNOWN_ADDRESS_REPLY)).toEqual({ calendars: [], warnings: [] });
  });
});

(existsSync(SAMPLES_DIRECTORY) ? describe : describe.skip)(
  'recorded replies (skipped without ../shared)',
  () => {
    it.each([
      ['door-to-door', 'via-nomentana'],
      ['street-bins', 'via-tuscolana'],
    ])('parses the %s reply to the bundled schedule %s', (name, scheduleId) => {
      const text = readFileSync(path.join(SAMPLES_DIRECTORY, `${name}.recorded.json`), 'utf8');
      const { districtId, service, entries } = bundledGuide.calendar.schedules.find(
        ({ id }) => id === scheduleId,
      );
      expect(parseReply(JSON.parse(text)).calendars).toEqual([{ districtId, service, entries }]);
    });
  },
);
