import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { expandIcs } from '../../../../../test/support/ama-calendar-ics';
import {
  clockTimeArbitrary,
  createEntry,
  createInstantArbitrary,
  EDGE_DATES,
  ENGLISH_CONTEXT,
  entriesArbitrary,
  formatRomeClock,
  listExpectedPutOuts,
  PROPERTY_OPTIONS,
} from '../../../../../test/support/ama-calendar-samples';
import { createIcs } from './create-ics';

const OPTIONS = {
  reminderTime: '19:00',
  now: new Date('2027-03-19T10:00Z'),
  context: ENGLISH_CONTEXT,
};

function exportEvents(entries, overrides = {}, count = 3) {
  return expandIcs(createIcs(entries, { ...OPTIONS, ...overrides }), count);
}

describe('createIcs', () => {
  it('keeps Rome’s wall-clock time across a clock change', () => {
    const [event] = exportEvents([createEntry('organic', [5], '21:00')]);
    expect(event.zone).toBe('Europe/Rome');
    expect(event.occurrences.map(({ start }) => start.toISOString())).toEqual([
      '2027-03-19T20:00:00.000Z',
      '2027-03-26T20:00:00.000Z',
      '2027-04-02T19:00:00.000Z',
    ]);
  });

  it.each([
    ['before an evening deadline', '21:00', '2027-03-20 19:00'],
    ['on the evening before a morning deadline', '06:30', '2027-03-19 19:00'],
    ['at the start of a window', '19:00-06:00', '2027-03-20 19:00'],
    ['inside a window', '18:00-06:00', '2027-03-20 19:00'],
  ])('sets the alarm %s', (_name, time, expected) => {
    const [event] = exportEvents([createEntry('paper', [6], time)]);
    expect(formatRomeClock(event.occurrences[0].alarm)).toBe(expected);
  });

  it('gives distinct UIDs to two entries of one stream', () => {
    const [first, second] = exportEvents([
      createEntry('paper', [1], '21:00'),
      createEntry('paper', [4], '07:00'),
    ]);
    expect(first.uid).not.toBe(second.uid);
  });

  it('exports a changed calendar as a newer version of the same event', () => {
    const [original] = exportEvents([createEntry('paper', [1], '21:00')]);
    const [, changed] = exportEvents(
      [createEntry('organic', [2], '07:00'), createEntry('paper', [3], '07:00')],
      { now: new Date('2027-04-01') },
    );
    expect(changed.uid).toBe(original.uid);
    expect(changed.sequence).toBeGreaterThan(original.sequence);
  });

  it('keeps a long stream name with separators as text', () => {
    const name = `Paper; card, ${'è '.repeat(60)}\nEND:VEVENT`;
    const context = { ...ENGLISH_CONTEXT, streams: { paper: { name: { en: name } } } };
    const [event] = exportEvents([createEntry('paper', [1], '21:00')], { context });
    expect(event.summary).toBe(`${name}: out by 21:00`);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'writes the same file with TZ=%s',
    (zone) => {
      const entries = [createEntry('paper', [5, 6], '20:00-06:00')];
      const script = `
      const [entries, options] = JSON.parse(process.argv[1]);
      const { createIcs } = require('./create-ics.ts');
      process.stdout.write(createIcs(entries, { ...options, now: new Date(options.now) }));`;
      const args = ['--require', 'tsx/cjs', '--eval', script, JSON.stringify([entries, OPTIONS])];
      const text = execFileSync(process.execPath, args, {
        cwd: __dirname,
        env: { ...process.env, TZ: zone },
      });
      expect(text.toString()).toBe(createIcs(entries, OPTIONS));
    },
  );

  it.each(EDGE_DATES)('expands to the put-outs around %s', (_name, isoDate) => {
    const arbitraries = [entriesArbitrary, createInstantArbitrary(isoDate), clockTimeArbitrary];
    const property = fc.property(...arbitraries, ([entry], now, reminderTime) => {
      const putOuts = listExpectedPutOuts([entry], now);
      const startTime = entry.from ?? entry.until.replace('00:00', '23:59');
      const expectedStarts = putOuts.map(({ date }) => `${date} ${startTime}`);
      const occurrences = exportEvents([entry], { now, reminderTime }, 18)[0]
        .occurrences.map(({ start, alarm }) => ({
          start: formatRomeClock(start),
          alarm: formatRomeClock(alarm),
        }))
        .filter(({ start }) => start >= expectedStarts[0] && start <= expectedStarts.at(-1));

      expect(occurrences.map(({ start }) => start)).toEqual(expectedStarts);
      expect(occurrences.filter(({ alarm }, index) => alarm > putOuts[index].end)).toEqual([]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});
