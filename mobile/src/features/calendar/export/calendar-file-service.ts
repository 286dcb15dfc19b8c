import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  ICS_FILE_NAME,
  ICS_MIME_TYPE,
  type CalendarFileService,
} from './calendar-file-service-type';

export const calendarFileService: CalendarFileService = {
  async exportFile(text) {
    const file = new File(Paths.cache, ICS_FILE_NAME);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: ICS_MIME_TYPE, UTI: 'com.apple.ical.ics' });
  },
};
