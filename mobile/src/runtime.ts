import { createStore, type StoreApi } from 'zustand/vanilla';
import { createContentStore, type ContentStore } from './content/content-store';
import type { DeferredFeatures } from './deferred/deferred-features';
import { bookmarksStore } from './features/bookmarks/bookmarks-store';
import { preferencesStore } from './features/preferences/preferences-store';
import { recentsStore } from './features/search/recents-store';
import type { Services } from './services/services';
import type { KeyValueStorage } from './storage/key-value-storage';
import { StoreRegistry } from './storage/store-registry';

/** What an entry point hands to the app. */
export interface AppDependencies {
  storage: KeyValueStorage;
  /** Called when the first screen after Search is needed. Search itself uses no service. */
  loadServices: () => Promise<Services>;
}

export type DeferredState =
  { status: 'idle' | 'loading' | 'failed' } | { status: 'ready'; features: DeferredFeatures };

export interface Runtime {
  stores: StoreRegistry;
  content: ContentStore;
  deferred: StoreApi<DeferredState>;
  loadDeferredFeatures: () => Promise<void>;
  isFirstLaunch: boolean;
}

/** Loads the state that Search needs. */
export async function startRuntime({ storage, loadServices }: AppDependencies): Promise<Runtime> {
  const stores = new StoreRegistry(storage);
  const content = createContentStore();
  const deferred = createStore<DeferredState>(() => ({ status: 'idle' }));

  async function loadDeferredFeatures() {
    const { status } = deferred.getState();
    if (status === 'loading' || status === 'ready') return;
    deferred.setState({ status: 'loading' });
    try {
      const { startDeferredFeatures } = await import('./deferred/deferred-features');
      const features = await startDeferredFeatures(stores, content, await loadServices());
      deferred.setState({ status: 'ready', features });
    } catch (error) {
      console.error('Loading the deferred features failed', error);
      deferred.setState({ status: 'failed' });
    }
  }

  const [storedKeys] = await Promise.all([
    storage.getAllKeys().catch(() => []),
    stores.open(preferencesStore),
    stores.open(recentsStore),
    stores.open(bookmarksStore),
  ]);
  return {
    stores,
    content,
    deferred,
    loadDeferredFeatures,
    isFirstLaunch: storedKeys.length === 0,
  };
}
