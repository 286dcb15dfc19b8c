import { WEEKDAYS } from '@dove-va/content/src/calendar/schedule-time';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { ROME_ZONE } from '../../../time/rome-time';
import type { Reminder } from './plan-reminders';
import type { ReminderService } from './reminder-service-type';
import { convertReminderToZone, toTriggerTime } from './trigger-time';

const CHANNEL_ID = 'put-out-reminders';

/** iOS repeats a trigger in a named time zone. Android repeats only in the device's zone. */
function createTrigger(reminder: Reminder, now: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'ios') {
    return { type: CALENDAR, repeats: true, timezone: ROME_ZONE, ...toTriggerTime(reminder) };
  }
  const deviceReminder = convertReminderToZone(reminder, 'system', now);
  return { type: WEEKLY, channelId: CHANNEL_ID, ...toTriggerTime(deviceReminder) };
}

async function configurePresentation(channelName: string): Promise<void> {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
}

/** Uses local notifications only, which Expo Go supports too. It never requests a push token. */
export function createReminderService(): ReminderService | null {
  return {
    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },
    async requestPermission(title) {
      // Android 13 and later show the prompt only once a channel exists.
      await configurePresentation(title);
      const ios = { allowAlert: true, allowSound: true };
      return (await Notifications.requestPermissionsAsync({ ios })).granted;
    },
    async replaceReminders(title, reminders, now) {
      if (reminders.length > 0) await configurePresentation(title);
      for (const weekday of WEEKDAYS) {
        // Scheduling under an existing identifier replaces that notification.
        const identifier = `put-out-${weekday}`;
        const reminder = reminders.find((candidate) => candidate.weekday === weekday);
        if (reminder) {
          await Notifications.scheduleNotificationAsync({
            identifier,
            content: { title, body: reminder.body, sound: true },
            trigger: createTrigger(reminder, now),
          });
        } else {
          await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }
    },
    openSettings: () => Linking.openSettings(),
  };
}
