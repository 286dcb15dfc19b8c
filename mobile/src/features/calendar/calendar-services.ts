import type { HttpClient } from '../../services/http-client';

export interface CalendarServices {}

export function createCalendarServices(http: HttpClient): CalendarServices {
  return {};
}
