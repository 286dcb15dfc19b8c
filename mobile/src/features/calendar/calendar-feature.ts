export const calendarComponents = {
  CalendarScreen: () => null,
  DistrictPickerScreen: () => null,
  NextOutCard: () => null,
  ReminderSync: () => null,
};
export const calendarStores = [];
