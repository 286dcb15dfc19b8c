import fc from 'fast-check';
import {
  clockTimeArbitrary,
  createEntry,
  ENGLISH_CONTEXT,
  entriesArbitrary,
  listExpectedPutOuts,
  PROPERTY_OPTIONS,
} from '../../../../../test/support/ama-calendar-samples';
import { planReminders } from './plan-reminders';
import { convertReminderToZone, toTriggerTime } from './trigger-time';

describe('planReminders', () => {
  it('plans one reminder for all the streams of a day', () => {
    const entries = [createEntry('organic', [2], '22:00'), createEntry('glass', [2], '21:00')];
    expect(planReminders(entries, '19:00', ENGLISH_CONTEXT)).toEqual([
      {
        weekday: 2,
        minuteOfDay: 19 * 60,
        body: 'Tonight: glass, out by 21:00\nTonight: organic, out by 22:00',
      },
    ]);
  });

  it('reminds of a morning deadline the evening before', () => {
    expect(planReminders([createEntry('organic', [1], '06:30')], '19:00', ENGLISH_CONTEXT)).toEqual(
      [{ weekday: 7, minuteOfDay: 19 * 60, body: 'Tomorrow morning: organic, out by 06:30' }],
    );
  });

  it('moves a time after an evening deadline to an hour before it', () => {
    expect(
      planReminders([createEntry('organic', [3], '21:00')], '22:00', ENGLISH_CONTEXT),
    ).toMatchObject([{ weekday: 3, minuteOfDay: 20 * 60 }]);
  });

  it('merges tonight’s reminder with that of tomorrow morning', () => {
    const entries = [createEntry('organic', [1], '06:30'), createEntry('glass', [7], '21:00')];
    expect(planReminders(entries, '19:00', ENGLISH_CONTEXT)).toMatchObject([
      { weekday: 7, body: 'Tonight: glass, out by 21:00\nTomorrow morning: organic, out by 06:30' },
    ]);
  });

  it('announces every put-out on the right day, at least an hour before its deadline', () => {
    const property = fc.property(entriesArbitrary, clockTimeArbitrary, (entries, reminderTime) => {
      const lines = planReminders(entries, reminderTime, ENGLISH_CONTEXT).flatMap((reminder) =>
        reminder.body
          .split('\n')
          .map((text) => ({ ...reminder, text, leadDays: text.startsWith('Tomorrow') ? 1 : 0 })),
      );
      for (const { streamId, date, end } of listExpectedPutOuts(entries, new Date('2027-01-08'))) {
        const name = ENGLISH_CONTEXT.streams[streamId].name.en.toLowerCase();
        const matches = lines.filter(
          ({ text, weekday, leadDays }) =>
            text.includes(name) && (weekday + leadDays) % 7 === new Date(date).getUTCDay(),
        );
        expect(matches).toHaveLength(1);
        const endMinute = (Date.parse(`${end}Z`) - Date.parse(date)) / 60_000;
        const reminderMinute = matches[0].minuteOfDay - matches[0].leadDays * 1440;
        expect(endMinute - reminderMinute).toBeGreaterThanOrEqual(60);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('trigger times', () => {
  const sundayEvening = { weekday: 7, minuteOfDay: 19 * 60 + 30, body: '' };

  it.each([
    ['Europe/Rome', '2027-03-26T12:00Z', { weekday: 1, hour: 19, minute: 30 }],
    ['Asia/Tokyo', '2027-01-08T12:00Z', { weekday: 2, hour: 3, minute: 30 }],
    ['Asia/Tokyo', '2027-03-21T20:00Z', { weekday: 2, hour: 2, minute: 30 }],
    ['America/New_York', '2027-01-08T12:00Z', { weekday: 1, hour: 13, minute: 30 }],
  ])('converts the next Sunday 19:30 in Rome to %s at %s', (zone, isoInstant, expected) => {
    expect(toTriggerTime(convertReminderToZone(sundayEvening, zone, new Date(isoInstant)))).toEqual(
      expected,
    );
  });
});
