import { DistrictPickerScreen } from '../districts/district-picker-screen';
import { CalendarScreen } from './calendar-screen';
import { calendarStore } from './calendar-store';
import { CalendarEditorScreen } from './editor/calendar-editor-screen';
import { calendarDraftsStore } from './editor/use-draft';
import { NextOutCard } from './next-out/next-out-card';
import { ReminderSync } from './reminders/reminder-sync';

export const calendarComponents = {
  CalendarEditorScreen,
  CalendarScreen,
  DistrictPickerScreen,
  NextOutCard,
  ReminderSync,
};
export const calendarStores = [calendarStore, calendarDraftsStore];
