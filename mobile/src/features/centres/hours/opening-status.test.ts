import OpeningHours from 'opening_hours';
import { createCentre, createPharmacy } from '../../../../../test/support/finder-fixtures';
import { listCentrePoints } from '../points/finder-point';
import { formatDayHours, formatStatus } from './format-hours';
import { hoursMessages } from './hours-messages';
import { createHoursReader } from './hours-reader';
import { getPointHours, isClosedOnArrival } from './opening-status';
import { createScheduleClock } from './schedule';

const reader = createHoursReader(OpeningHours);

function getHours(point, time) {
  return getPointHours(point, createScheduleClock(new Date(time)), reader);
}

function getCentreStatus(time, fields = {}) {
  const [point] = listCentrePoints([createCentre(fields)]);
  return formatStatus(getHours(point, time).status, hoursMessages.en, 'en-GB');
}

function getPharmacyStatus(openingHours, time) {
  const { status } = getHours(createPharmacy(100, { openingHours }), time);
  return formatStatus(status, hoursMessages.en, 'en-GB');
}

describe('a centre', () => {
  test.each([
    ['2027-01-08T07:29+01:00', 'Closed, opens 07:30'],
    ['2027-01-08T07:30+01:00', 'Open until 18:30'],
    ['2027-01-08T18:29+01:00', 'Open until 18:30'],
    ['2027-01-08T18:30+01:00', 'Closed, opens Sat 07:30'],
    ['2027-01-10T13:00+01:00', 'Closed, opens Mon 07:30'],
    ['2027-07-02T18:15+02:00', 'Open until 18:30'],
    ['2027-10-31T06:59+01:00', 'Closed, opens 07:00'],
    ['2028-03-26T07:00+02:00', 'Open until 13:00'],
  ])('at %s is "%s"', (time, expected) => {
    expect(getCentreStatus(time)).toBe(expected);
  });

  test.each(
    '01-01 01-06 03-28 03-29 04-25 05-01 06-02 06-29 08-15 10-04 11-01 12-08 12-25 12-26'.split(
      ' ',
    ),
  )('is not open on the holiday 2027-%s', (day) => {
    expect(getCentreStatus(`2027-${day}T09:00Z`)).toMatch(/^Holiday: probably closed/);
  });

  test('is not open on a holiday even if its hours name holidays', () => {
    const fields = { openingHours: 'Mo-Su,PH 07:00-19:00' };
    expect(getCentreStatus('2027-01-06T09:00Z', fields)).toMatch(/^Holiday/);
  });

  test.each([
    ['2027-06-28T19:00+02:00', 'Closed, opens Wed 07:30'],
    ['2027-12-24T19:00+01:00', 'Closed, opens Mon 07:30'],
  ])('at %s next opens after the holiday', (time, expected) => {
    expect(getCentreStatus(time)).toBe(expected);
  });

  test('next opens after a closure', () => {
    const closures = [{ from: '2027-01-09', to: '2027-01-11' }];
    expect(getCentreStatus('2027-01-08T19:00+01:00', { closures })).toBe('Closed, opens Tue 07:30');
  });

  test('names no opening before a closure of over a week', () => {
    const closures = [{ from: '2027-01-09', to: '2027-03-01' }];
    expect(getCentreStatus('2027-01-08T19:00+01:00', { closures })).toBe('Closed');
  });

  test('is closed to the end of consecutive closures', () => {
    const closures = [
      { from: '2027-01-21', to: '2027-02-02' },
      { from: '2027-01-08', to: '2027-01-20' },
    ];
    expect(getCentreStatus('2027-01-08T09:00Z', { closures })).toBe(
      'Closed up to and including 2 February 2027',
    );
  });

  test('is not open while it is unconfirmed', () => {
    expect(getCentreStatus('2027-01-08T09:00Z', { status: 'unconfirmed' })).toBe(
      'Unconfirmed: may be closed',
    );
  });
});

describe('a pharmacy', () => {
  test.each([
    ['24/7', '2027-01-08T03:00+01:00', 'Open 24 hours'],
    ['24/7', '2027-12-25T10:00+01:00', 'Open 24 hours'],
    ['Mo-Fr 08:30-13:00,16:00-19:30', '2027-01-08T14:00+01:00', 'Closed, opens 16:00'],
    ['Mo-Fr 8:30-12:30, 16:00-19:30', '2027-01-08T10:00+01:00', 'Open until 12:30'],
    ['Mo-Su 08:00-24:00', '2027-01-08T23:00+01:00', 'Open until 24:00'],
    ['Mo-Su 08:00-02:00', '2027-01-08T23:00+01:00', 'Open until 02:00'],
    ['Mo-Su 20:00-08:00', '2027-01-08T23:00+01:00', 'Open until Sat 08:00'],
    ['Mo-Sa 08:00-20:00', '2027-01-06T10:00+01:00', 'Holiday: probably closed, opens Thu 08:00'],
    ['Mo-Sa 08:00-20:00; PH off', '2027-01-06T10:00+01:00', 'Closed, opens Thu 08:00'],
    ['Mo-Sa 08:00-20:00; PH off', '2027-06-29T10:00+02:00', 'Closed, opens Wed 08:00'],
    ['Mo-Sa 08:00-20:00; PH off', '2027-07-06T10:00+02:00', 'Open until 20:00'],
    ['Mo-Sa 08:00-20:00; Su,PH 09:00-13:00', '2027-06-29T10:00+02:00', 'Open until 13:00'],
  ])('with hours "%s" at %s is "%s"', (openingHours, time, expected) => {
    expect(getPharmacyStatus(openingHours, time)).toBe(expected);
  });

  test.each([
    null,
    '',
    'chiedere al banco',
    '"su appuntamento"',
    'Mo-Fr 08:00-20:00 open "solo di turno"',
    'Mo-Fr 08:00+',
    'Mo-Fr 9-5',
    'Mo-Fr',
    'sunrise-sunset',
  ])('with hours %p has unknown hours', (openingHours) => {
    expect(getPharmacyStatus(openingHours, '2027-01-08T10:00+01:00')).toBe('Hours unknown');
  });

  test('has each day written without OSM syntax', () => {
    const openingHours = 'Fr 08:30-13:00,16:00-19:30; Sa 00:00-24:00';
    const { schedule } = getHours(createPharmacy(100, { openingHours }), '2027-01-08T09:00Z');
    expect(schedule.slice(0, 3).map((day) => formatDayHours(day, hoursMessages.it))).toEqual([
      '08:30–13:00, 16:00–19:30',
      '24 ore',
      'Chiuso',
    ]);
  });
});

describe('isClosedOnArrival', () => {
  test.each([
    [599, false],
    [600, true],
  ])('10 minutes before closing, a trip of %i s gives %p', (durationS, expected) => {
    const closesAt = { date: '2027-01-08', dayOffset: 0, minute: 18 * 60 + 30 };
    expect(isClosedOnArrival(closesAt, new Date('2027-01-08T18:20+01:00'), durationS)).toBe(
      expected,
    );
  });

  test('leaves out the hour that the spring clock change skips', () => {
    const closesAt = { date: '2028-03-26', dayOffset: 0, minute: 4 * 60 };
    expect(isClosedOnArrival(closesAt, new Date('2028-03-26T01:30+01:00'), 90 * 60)).toBe(true);
  });
});
