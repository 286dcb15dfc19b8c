import type { ReminderService } from './reminder-service-type';

/** A browser cannot schedule a notification without a push service. */
export function createReminderService(): ReminderService | null {
  return null;
}
