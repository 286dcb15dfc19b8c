import path from 'node:path';
import { selectStandIns } from '@dove-va/dev/stand-ins/select-stand-ins';
import { AppProviders } from '@dove-va/mobile/src/app-providers';
import { startRuntime } from '@dove-va/mobile/src/runtime';
import { act, renderRouter } from 'expo-router/testing-library';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from './memory-storage';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

/** Friday 10:00 in Rome. */
const DEFAULT_NOW = '2027-01-08T10:00:00+01:00';

/**
 * Renders the real routes at `url`, with the dev entry's stand-ins overridden by `services`.
 * `renderRouter` turns on Jest's fake timers.
 */
export async function renderApp({
  url = '/',
  storage = createMemoryStorage(),
  services = {},
  standIns = '',
  now = DEFAULT_NOW,
  isOnline = true,
} = {}) {
  const onlineStore = createStore(() => isOnline);
  const allServices = {
    ...selectStandIns(standIns),
    getNow: () => new Date(now),
    network: { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe },
    links: { openUrl: jest.fn(async () => true), sharePath: jest.fn(async () => 'shared') },
    ...services,
  };
  const runtime = await startRuntime({ storage, loadServices: async () => allServices });
  await runtime.loadDeferredFeatures();

  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    runtime,
    storage,
    services: allServices,
    unmount: view.unmount,
    setOnline: (value) => act(async () => onlineStore.setState(value)),
  };
}
