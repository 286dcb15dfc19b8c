import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { useServices } from '../../../services/services-context';
import { useStoredState } from '../../../storage/use-stored-state';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { useTextContext } from '../use-text-context';
import { planReminders, type Reminder } from './plan-reminders';

const SYNC_KEY = 'reminder-sync';

type SyncOutcome = 'synced' | 'denied';

/** Returns why the latest synchronisation left the reminders inactive, or null. */
export function useReminderFault(): 'denied' | 'failed' | null {
  const state = useMutationState({ filters: { mutationKey: [SYNC_KEY] } }).at(-1);
  if (state?.status === 'error') return 'failed';
  return state?.data === 'denied' ? 'denied' : null;
}

/**
 * Keeps the scheduled notifications equal to the plan. It also runs on each return to the
 * foreground, since the permission or the device's time zone may have changed.
 */
export function ReminderSync() {
  const { reminders: service, getNow } = useServices();
  const [{ ownEntries, hasReminders, reminderTime }] = useStoredState(calendarStore);
  const title = useMessages(calendarMessages).nextOut;
  const context = useTextContext();

  const { mutate } = useMutation({
    mutationKey: [SYNC_KEY],
    // Mutations that share a scope run in order, so an older plan cannot overwrite a newer one.
    scope: { id: SYNC_KEY },
    networkMode: 'always',
    async mutationFn(reminders: Reminder[]): Promise<SyncOutcome> {
      if (!service) return 'synced';
      const isDenied = reminders.length > 0 && !(await service.hasPermission());
      await service.replaceReminders(title, isDenied ? [] : reminders, getNow());
      return isDenied ? 'denied' : 'synced';
    },
  });

  useEffect(() => {
    const reminders = hasReminders ? planReminders(ownEntries, reminderTime, context) : [];
    mutate(reminders);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') mutate(reminders);
    });
    return () => subscription.remove();
  }, [mutate, ownEntries, hasReminders, reminderTime, context]);

  return null;
}
