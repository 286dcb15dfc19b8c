import { createMemoryStorage, serializeStore } from '../../../test/support/memory-storage';
import { preferencesStore } from '../features/preferences/preferences-store';
import { StoreRegistry } from './store-registry';

const flushPromises = () => new Promise(setImmediate);

async function openStore(storage, definition = preferencesStore) {
  const registry = new StoreRegistry(storage);
  await registry.open(definition);
  return { registry, store: registry.get(definition) };
}

test('a saved state is restored by the next registry', async () => {
  const storage = createMemoryStorage();
  (await openStore(storage)).store.setState({ favouriteDistrictId: 5 });
  expect((await openStore(storage)).store.getState().favouriteDistrictId).toBe(5);
});

test('opening a store writes nothing', async () => {
  const storage = createMemoryStorage();
  await openStore(storage);
  expect(storage.entries.size).toBe(0);
});

test.each(['{"state":', 'null', '[]', '{"version":1,"state":7}'])(
  'the damaged value %s gives the initial state',
  async (value) => {
    const { store } = await openStore(createMemoryStorage({ [preferencesStore.key]: value }));
    expect(store.getState()).toEqual(preferencesStore.schema.parse({}));
  },
);

test('an invalid field does not reset the other fields', async () => {
  const entries = serializeStore(preferencesStore, { favouriteDistrictId: 99, travelMode: 'walk' });
  const { store } = await openStore(createMemoryStorage(entries));
  expect(store.getState()).toMatchObject({ favouriteDistrictId: null, travelMode: 'walk' });
});

test('a state of an older version is migrated', async () => {
  const storage = createMemoryStorage(serializeStore(preferencesStore, { district: 9 }));
  const migrate = ({ district }) => ({ favouriteDistrictId: district });
  const { store } = await openStore(storage, { ...preferencesStore, version: 2, migrate });
  expect(store.getState().favouriteDistrictId).toBe(9);
});

test('stored data is not overwritten after a failed read', async () => {
  const entries = serializeStore(preferencesStore, { favouriteDistrictId: 5 });
  const storage = {
    ...createMemoryStorage(entries),
    getItem: () => Promise.reject(new Error('I/O error')),
  };
  (await openStore(storage)).store.setState({ travelMode: 'walk' });
  await flushPromises();
  expect(Object.fromEntries(storage.entries)).toEqual(entries);
});

test('a failed save is reported until a later save succeeds', async () => {
  const setItem = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
  const { registry, store } = await openStore({ ...createMemoryStorage(), setItem });
  store.setState({ travelMode: 'walk' });
  await flushPromises();
  expect(registry.saveStatus.getState().unsavedKeys).toEqual([preferencesStore.key]);
  store.setState({ travelMode: 'drive' });
  await flushPromises();
  expect(registry.saveStatus.getState().unsavedKeys).toEqual([]);
});
