import type { HttpClient } from '../../services/http-client';
import { createBoundariesService, type BoundariesService } from '../districts/boundaries-service';
import { calendarFileService } from './export/calendar-file-service';
import type { CalendarFileService } from './export/calendar-file-service-type';
import { createReminderService } from './reminders/reminder-service';
import type { ReminderService } from './reminders/reminder-service-type';

export interface CalendarServices {
  boundaries: BoundariesService;
  calendarFile: CalendarFileService;
  /** Null on a platform without local notifications. */
  reminders: ReminderService | null;
}

export function createCalendarServices(http: HttpClient): CalendarServices {
  return {
    boundaries: createBoundariesService(http),
    calendarFile: calendarFileService,
    reminders: createReminderService(),
  };
}
