import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCalendarContentCopy } from '../../../test/support/ama-survey-content';

const ENTRY = { streamId: 'paper', weekdays: [1], until: '07:00' };
const SCHEDULE = {
  districtId: 3,
  service: 'door-to-door',
  area: ['Via di Prova'],
  reliability: 'single-address',
  source: 'openstreetmap',
  entries: [ENTRY],
};

let content;
beforeEach(() => {
  content = createCalendarContentCopy();
});
afterEach(() => content.remove());

function listScheduleFaults(changes) {
  const directory = path.join(content.directory, 'schedules/areas');
  mkdirSync(directory);
  writeFileSync(path.join(directory, 'sample.yaml'), JSON.stringify({ ...SCHEDULE, ...changes }));
  return content.load().faults.map(({ message }) => message);
}

describe('loadCalendar', () => {
  it('accepts a schedule with an area and a dated source', () => {
    expect(listScheduleFaults({})).toEqual([]);
  });

  it.each([
    ['no area', { area: [] }, /^area/],
    ['an unknown source', { source: 'missing' }, /unknown source/],
    ['an undated source', { source: 'district-names' }, /has no date/],
    ['a deadline for street bins', { service: 'street-bins' }, /needs "from"/],
    ['weekday 0', { entries: [{ ...ENTRY, weekdays: [0] }] }, /weekdays/],
    ['an empty window', { entries: [{ ...ENTRY, from: '07:00' }] }, /must differ/],
    [
      'a morning time on the evening before',
      { entries: [{ ...ENTRY, isEveningBefore: true }] },
      /12:00 or later/,
    ],
  ])('reports a schedule with %s', (_name, changes, expectedMessage) => {
    expect(listScheduleFaults(changes)).toEqual([expect.stringMatching(expectedMessage)]);
  });

  it('reports a missing district', () => {
    rmSync(path.join(content.directory, 'districts/8.yaml'));
    expect(content.load().faults).toEqual([
      { file: 'districts/8.yaml', message: 'file is missing' },
    ]);
  });
});
