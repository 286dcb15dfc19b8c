import { createEntry } from '../../../../test/support/ama-calendar-samples';
import { calendarStore } from './calendar-store';

describe('calendarStore', () => {
  it('starts with no calendar and no reminders', () => {
    expect(calendarStore.schema.parse({})).toMatchObject({ ownEntries: [], hasReminders: false });
  });

  it('drops only the damaged entry and the damaged field', () => {
    const entry = createEntry('paper', [2], '21:00');
    const state = {
      ownEntries: [entry, { ...entry, weekdays: [9] }],
      hasReminders: true,
      reminderTime: '25:00',
    };
    expect(calendarStore.schema.parse(state)).toMatchObject({
      ownEntries: [entry],
      hasReminders: true,
      reminderTime: '19:00',
    });
  });
});
