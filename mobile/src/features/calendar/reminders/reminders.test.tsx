import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { createEntry } from '../../../../../test/support/ama-calendar-samples';
import { createMemoryStorage, serializeStore } from '../../../../../test/support/memory-storage';
import { renderApp } from '../../../../../test/support/render-app';
import { preferencesStore } from '../../preferences/preferences-store';
import { calendarStore } from '../calendar-store';
import { createReminderService } from './reminder-service';

const scheduledRequests = new Map();
const appStateListeners = new Set();

function setPermission(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

function listScheduledBodies() {
  return [...scheduledRequests.values()].map(({ content }) => content.body);
}

/** Runs `action`, then the synchronisation that it starts. */
async function runAction(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

function setReminders(isEnabled) {
  return runAction(() => fireEvent(screen.getByLabelText('Notify me'), 'valueChange', isEnabled));
}

async function renderCalendar() {
  const ownEntries = [createEntry('organic', [5], '21:00')];
  const { runtime } = await renderApp({
    url: '/calendar',
    storage: createMemoryStorage(serializeStore(calendarStore, { ownEntries })),
    services: { reminders: createReminderService() },
  });
  return runtime.stores;
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  setPermission(true);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    scheduledRequests.delete(identifier),
  );
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('reminders', () => {
  it('are off, and ask for no permission, until requested', async () => {
    await renderCalendar();
    expect(listScheduledBodies()).toEqual([]);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('repeat weekly at the chosen time in Rome', async () => {
    await renderCalendar();
    await setReminders(true);
    const deviceTime = new Date('2027-01-08T19:00+01:00');
    const expectedTrigger = Platform.select({
      ios: { type: 'calendar', repeats: true, timezone: 'Europe/Rome', weekday: 6, hour: 19 },
      android: { type: 'weekly', weekday: deviceTime.getDay() + 1, hour: deviceTime.getHours() },
    });
    expect([...scheduledRequests.values()]).toMatchObject([{ trigger: expectedTrigger }]);
  });

  it('follow a change of calendar', async () => {
    const stores = await renderCalendar();
    await setReminders(true);
    const ownEntries = [createEntry('glass', [2], '06:30')];
    await runAction(() => stores.get(calendarStore).setState({ ownEntries }));
    expect(listScheduledBodies()).toEqual(['Tomorrow morning: glass, out by 06:30']);
  });

  it('follow a change of language', async () => {
    const stores = await renderCalendar();
    await setReminders(true);
    await runAction(() => stores.get(preferencesStore).setState({ language: 'it' }));
    expect([...scheduledRequests.values()]).toMatchObject([
      { content: { title: 'Da mettere fuori', body: 'Stasera: organico, fuori entro le 21:00' } },
    ]);
  });

  it('are cancelled when turned off', async () => {
    await renderCalendar();
    await setReminders(true);
    await setReminders(false);
    expect(listScheduledBodies()).toEqual([]);
  });

  it('say how to allow a refused permission', async () => {
    setPermission(false);
    await renderCalendar();
    await setReminders(true);
    expect(screen.getByText(/Allow them in your phone’s settings/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  it('start once the permission is granted in the phone’s settings', async () => {
    setPermission(false);
    await renderCalendar();
    await setReminders(true);
    setPermission(true);
    await runAction(() => [...appStateListeners].forEach((listener) => listener('active')));
    expect(listScheduledBodies()).toEqual(['Tonight: organic, out by 21:00']);
  });

  it('report a scheduling failure', async () => {
    await renderCalendar();
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Scheduler unavailable'));
    await setReminders(true);
    expect(screen.getByText(/The reminders were not set/)).toBeOnTheScreen();
  });
});
