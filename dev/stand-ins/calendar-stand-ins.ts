export const calendarStandIns = {};
