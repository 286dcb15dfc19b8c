import type { Catalogue, Guide } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `guide` is null until the deferred features load. Both fields always belong to one version. */
export type ContentStore = StoreApi<{ catalogue: Catalogue; guide: Guide | null }>;

export function createContentStore(): ContentStore {
  return createStore(() => ({ catalogue: bundledCatalogue, guide: null as Guide | null }));
}
