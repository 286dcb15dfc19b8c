import type { Reminder } from './plan-reminders';

export interface ReminderService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can. `title` names Android's notification channel. */
  requestPermission(title: string): Promise<boolean>;
  /** Makes `reminders` the only scheduled notifications. Each has `title`. */
  replaceReminders(title: string, reminders: Reminder[], now: Date): Promise<void>;
  openSettings(): Promise<void>;
}
