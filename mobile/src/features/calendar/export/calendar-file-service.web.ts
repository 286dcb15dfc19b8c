import {
  ICS_FILE_NAME,
  ICS_MIME_TYPE,
  type CalendarFileService,
} from './calendar-file-service-type';

/** Safari reads the object URL after the click has returned. */
const REVOKE_DELAY_MS = 60_000;

export const calendarFileService: CalendarFileService = {
  async exportFile(text) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: ICS_MIME_TYPE }));
    anchor.download = ICS_FILE_NAME;
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), REVOKE_DELAY_MS);
  },
};
