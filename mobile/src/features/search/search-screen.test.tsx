import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createMemoryStorage, serializeStore } from '../../../../test/support/memory-storage';
import { renderApp } from '../../../../test/support/render-app';
import { bookmarksStore } from '../bookmarks/bookmarks-store';
import { recentsStore } from './recents-store';

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search for an object'), query);
}

async function findFirstResult() {
  return within((await screen.findAllByRole('link'))[0]);
}

test('shows the hint when there are no recents and no bookmarks', async () => {
  await renderApp();
  expect(screen.getByText('Type an object, e.g. battery')).toBeOnTheScreen();
});

test('a result row shows the name, the stream and an instruction, offline', async () => {
  await renderApp({ isOnline: false });
  searchFor('pila');
  const row = await findFirstResult();
  expect(row.getByText('Battery')).toBeOnTheScreen();
  expect(row.getByText('Batteries')).toBeOnTheScreen();
  expect(row.getByText(/out of the device/)).toBeOnTheScreen();
});

test('a result row says when the answer depends', async () => {
  await renderApp();
  searchFor('pizza box');
  expect((await findFirstResult()).getByText(/^It depends/)).toBeOnTheScreen();
});

test('a query that names a case opens the item on that case', async () => {
  await renderApp();
  searchFor('cartone pizza unto');
  fireEvent.press((await findFirstResult()).getByText('Organic'));
  expect(await screen.findByRole('heading', { name: 'Organic' })).toBeOnTheScreen();
});

test('an approximate result appears under "Did you mean"', async () => {
  await renderApp();
  searchFor('zzqxw materasso');
  expect(await screen.findByText('Did you mean')).toBeOnTheScreen();
});

test('"No item found" links to General rules', async () => {
  await renderApp();
  searchFor('zzqx');
  expect(screen.getByText('No item found')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('General rules'));
  expect(screen).toHavePathname('/info/general-rules');
});

test('the questions lead from "No item found" to a stream', async () => {
  await renderApp();
  searchFor('zzqx');
  for (const label of ['Answer a few questions', 'No', 'No', 'Yes', 'Aluminium']) {
    fireEvent.press(await screen.findByText(label));
  }
  expect(screen.getByRole('heading', { name: 'Plastic and metal' })).toBeOnTheScreen();
});

test('typing alone records no recent search', async () => {
  const { runtime } = await renderApp();
  searchFor('pila');
  await findFirstResult();
  expect(runtime.stores.get(recentsStore).getState().recents).toEqual([]);
});

test('opening a result records a recent search', async () => {
  const { runtime } = await renderApp();
  searchFor(' pila ');
  fireEvent.press(await screen.findByText('Battery'));
  await screen.findByText('Find nearest point');
  expect(runtime.stores.get(recentsStore).getState().recents).toMatchObject([
    { query: 'pila', itemId: 'battery' },
  ]);
});

test('a bookmark of a removed item is not listed', async () => {
  const bookmarks = ['removed-item', 'sofa'].map((itemId) => ({ itemId, createdAt: TIMESTAMP }));
  await renderApp({ storage: createMemoryStorage(serializeStore(bookmarksStore, { bookmarks })) });
  expect(within(screen.getByLabelText('Bookmarks')).getAllByRole('link')).toHaveLength(1);
});

test('search works when every stored value is damaged', async () => {
  await renderApp({ storage: { ...createMemoryStorage(), getItem: async () => '{"state":' } });
  searchFor('pila');
  expect(await screen.findByText('Battery')).toBeOnTheScreen();
});
