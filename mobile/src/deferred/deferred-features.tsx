// The split point of the web bundle: everything that the first search does not need is reached
// from this module. There is only one, because Metro moves code shared by two lazy chunks
// (zod, Luxon) into a chunk that loads at start.
import './configure-zod';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ContentStore } from '../content/content-store';
import { ContentUpdater } from '../content/content-updater';
import { contentCheckStore, restoreContent } from '../content/content-updates';
import { calendarComponents, calendarStores } from '../features/calendar/calendar-feature';
import { finderComponents, finderStores } from '../features/centres/finder-feature';
import { ArticleScreen } from '../features/info/article-screen';
import { InfoScreen } from '../features/info/info-screen';
import { ItemScreen } from '../features/item/item-screen';
import { QuestionsScreen } from '../features/questions/questions-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { SourcesScreen } from '../features/sources/sources-screen';
import { StreamScreen } from '../features/streams/stream-screen';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import type { StoreRegistry } from '../storage/store-registry';

export { createServices } from '../services/services';

const components = {
  ArticleScreen,
  ContentUpdater,
  InfoScreen,
  ItemScreen,
  QuestionsScreen,
  SettingsScreen,
  SourcesScreen,
  StreamScreen,
  ...finderComponents,
  ...calendarComponents,
};

export type DeferredComponentName = keyof typeof components;

export interface DeferredFeatures {
  renderComponent(name: DeferredComponentName): ReactNode;
}

export async function startDeferredFeatures(
  stores: StoreRegistry,
  content: ContentStore,
  services: Services,
): Promise<DeferredFeatures> {
  const definitions = [contentCheckStore, ...finderStores, ...calendarStores];
  await Promise.all([
    restoreContent(stores, content),
    ...definitions.map((definition) => stores.open<object>(definition)),
  ]);

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
      },
    },
  });
  const syncOnlineState = () => onlineManager.setOnline(services.network.isOnline());
  syncOnlineState();
  services.network.subscribe(syncOnlineState);

  return {
    renderComponent(name) {
      const Component = components[name];
      return (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <Component />
          </QueryClientProvider>
        </ServicesContext>
      );
    },
  };
}
