import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import {
  ICS_FILE_NAME,
  ICS_MIME_TYPE,
  type CalendarFileService,
} from './calendar-file-service-type';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const calendarFileService: CalendarFileService = {
  async exportFile(text) {
    const file = new File(Paths.cache, ICS_FILE_NAME);
    file.create({ overwrite: true });
    file.write(text);
    if (Platform.OS === 'android') {
      // Calendar apps import from a VIEW intent, and so are missing from the share sheet.
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: ICS_MIME_TYPE,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } else {
      await shareAsync(file.uri, { UTI: 'com.apple.ical.ics' });
    }
  },
};
