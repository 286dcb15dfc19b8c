import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';
import { createMemoryStorage, serializeStore } from '../../../../test/support/memory-storage';
import { renderApp } from '../../../../test/support/render-app';
import { bookmarksStore } from '../bookmarks/bookmarks-store';
import { recentsStore } from '../search/recents-store';

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

async function renderSettingsWithSavedData() {
  const storage = createMemoryStorage({
    ...serializeStore(bookmarksStore, { bookmarks: [{ itemId: 'sofa', createdAt: TIMESTAMP }] }),
    ...serializeStore(recentsStore, {
      recents: [{ query: 'pila', itemId: 'battery', at: TIMESTAMP }],
    }),
  });
  const { runtime } = await renderApp({ url: '/settings', storage });
  return {
    countRecords: () => ({
      recents: runtime.stores.get(recentsStore).getState().recents.length,
      bookmarks: runtime.stores.get(bookmarksStore).getState().bookmarks.length,
    }),
  };
}

async function pressAndAnswerAlert(label, buttonText) {
  const alertSpy = jest.spyOn(Alert, 'alert');
  fireEvent.press(screen.getByText(label));
  const buttons = alertSpy.mock.lastCall[2];
  await act(async () => buttons.find(({ text }) => text === buttonText).onPress());
}

test('confirming "Clear bookmarks" clears only the bookmarks', async () => {
  const { countRecords } = await renderSettingsWithSavedData();
  await pressAndAnswerAlert('Clear bookmarks', 'Clear');
  expect(countRecords()).toEqual({ recents: 1, bookmarks: 0 });
});

test('confirming "Clear recents" clears only the recents', async () => {
  const { countRecords } = await renderSettingsWithSavedData();
  await pressAndAnswerAlert('Clear recents', 'Clear');
  expect(countRecords()).toEqual({ recents: 0, bookmarks: 1 });
});

test('cancelling the confirmation clears nothing', async () => {
  const { countRecords } = await renderSettingsWithSavedData();
  await pressAndAnswerAlert('Clear bookmarks', 'Cancel');
  expect(countRecords()).toEqual({ recents: 1, bookmarks: 1 });
});

test('the language switch applies without a restart', async () => {
  await renderApp({ url: '/settings' });
  fireEvent.press(screen.getByText('Italiano'));
  expect(await screen.findByText('Nessun dato raccolto')).toBeOnTheScreen();
});

test('the travel mode survives a relaunch', async () => {
  const { storage, unmount } = await renderApp({ url: '/settings' });
  await act(async () => fireEvent.press(screen.getByText('Walk')));
  unmount();
  await renderApp({ url: '/settings', storage });
  expect(screen.getByRole('radio', { name: 'Walk' })).toBeChecked();
});

test('shows the content version and its date', async () => {
  await renderApp({ url: '/settings' });
  const { version, publishedAt } = bundledCatalogue.meta;
  expect(
    screen.getByText(new RegExp(`^${version} · .*${publishedAt.slice(0, 4)}$`)),
  ).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  await renderApp({ url: '/settings', storage, isOnline: false });
  fireEvent.press(screen.getByText('Walk'));
  expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();
});

test('credits OpenStreetMap under Sources and licences', async () => {
  await renderApp({ url: '/settings' });
  fireEvent.press(screen.getByText('Sources and licences'));
  expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});
