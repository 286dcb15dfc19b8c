import { contentBundleSchema, type ContentBundle } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import * as z from 'zod';
import { bookmarksStore } from '../features/bookmarks/bookmarks-store';
import type { ContentService } from '../services/content-service';
import type { StoreDefinition, StoreRegistry } from '../storage/store-registry';
import type { ContentStore } from './content-store';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Holds a downloaded bundle as served. The bundle carries its own format version. */
const DOWNLOADED_CONTENT_KEY = 'dove-va/content';

export const contentCheckStore: StoreDefinition<{ checkedAt: string | null }> = {
  key: 'dove-va/content-check',
  version: 1,
  schema: z.object({ checkedAt: z.iso.datetime().nullable().catch(null) }),
};

function isNewer(bundle: ContentBundle, content: ContentStore): boolean {
  return Number(bundle.catalogue.meta.version) > Number(content.getState().catalogue.meta.version);
}

/** Swaps in `catalogue` and `guide`, and drops the bookmarks of items that they lack. */
function activateContent(
  stores: StoreRegistry,
  content: ContentStore,
  { catalogue, guide }: Pick<ContentBundle, 'catalogue' | 'guide'>,
): void {
  content.setState({ catalogue, guide });
  const store = stores.get(bookmarksStore);
  const { bookmarks } = store.getState();
  const validBookmarks = bookmarks.filter(({ itemId }) => Object.hasOwn(guide.items, itemId));
  if (validBookmarks.length < bookmarks.length) store.setState({ bookmarks: validBookmarks });
}

/** Resolves to null if nothing was downloaded. Rejects if the download is unreadable or invalid. */
async function readDownloadedBundle(stores: StoreRegistry): Promise<ContentBundle | null> {
  const json = await stores.storage.getItem(DOWNLOADED_CONTENT_KEY);
  return json === null ? null : contentBundleSchema.parse(JSON.parse(json));
}

/** Activates the downloaded content if it is valid and newer than the bundled content. */
export async function restoreContent(stores: StoreRegistry, content: ContentStore): Promise<void> {
  const bundledContent = { catalogue: bundledCatalogue, guide: bundledGuide };
  try {
    const bundle = await readDownloadedBundle(stores);
    activateContent(stores, content, bundle && isNewer(bundle, content) ? bundle : bundledContent);
  } catch {
    // Every bookmark is kept, because the next download may restore its item.
    content.setState(bundledContent);
  }
}

/** Asks the server for newer content, at most once a day, and swaps it in whole. */
export async function updateContent(
  stores: StoreRegistry,
  content: ContentStore,
  service: ContentService,
  now: Date,
): Promise<void> {
  const checkStore = stores.get(contentCheckStore);
  const { checkedAt } = checkStore.getState();
  // The absolute value keeps checks running after the device's clock is set back.
  if (checkedAt && Math.abs(now.getTime() - Date.parse(checkedAt)) < CHECK_INTERVAL_MS) return;
  checkStore.setState({ checkedAt: now.toISOString() });

  // A failed request or an invalid reply leaves the current content in use.
  const bundle = await service
    .fetchContent(content.getState().catalogue.meta.version)
    .catch(() => null);
  if (!bundle || !isNewer(bundle, content)) return;
  activateContent(stores, content, bundle);
  // If storage is full the update lasts until the app closes, and a later check downloads it again.
  await stores.storage.setItem(DOWNLOADED_CONTENT_KEY, JSON.stringify(bundle)).catch(() => null);
}
