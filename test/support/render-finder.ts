import { toCollectionPoint } from '@dove-va/content/src/centres/centre-point';
import { pointCacheStore } from '@dove-va/mobile/src/features/centres/points/point-cache';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createCentre } from './finder-fixtures';
import { createMemoryStorage, serializeStore } from './memory-storage';
import { renderApp } from './render-app';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

export function createCacheStorage(...areas) {
  return createMemoryStorage(serializeStore(pointCacheStore, { areas }));
}

/** Renders the app with content whose only centre is `createCentre(fields)`, on its detail page. */
export async function renderCentre(fields = {}, options = {}) {
  const centre = createCentre(fields);
  const app = await renderApp({ url: `/centres/${toCollectionPoint(centre).id}`, ...options });
  await act(async () =>
    app.runtime.content.setState(({ guide }) => ({ guide: { ...guide, centres: [centre] } })),
  );
  return app;
}
