import { formatStatus, formatWeekdayAndDay } from './format-hours';
import { hoursMessages } from './hours-messages';

describe('when Intl types a standalone weekday as a literal, as Hermes does on iOS', () => {
  beforeEach(() => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
      return [{ type: 'literal', value: this.format(date) }];
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test('a status names the weekday', () => {
    const status = { type: 'closed', opensAt: { date: '2027-01-11', dayOffset: 1, minute: 450 } };
    expect(formatStatus(status, hoursMessages.it, 'it-IT')).toBe('Chiuso, apre lun alle 07:30');
  });

  test('a row of the weekly hours names the weekday', () => {
    expect(formatWeekdayAndDay('2027-01-09', 'it-IT')).toBe('sabato 9');
  });
});
