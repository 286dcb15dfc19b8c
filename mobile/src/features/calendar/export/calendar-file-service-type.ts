export const ICS_FILE_NAME = 'dove-va.ics';
export const ICS_MIME_TYPE = 'text/calendar';

export interface CalendarFileService {
  /** Hands the iCalendar `text` to the resident as a file. */
  exportFile(text: string): Promise<void>;
}
