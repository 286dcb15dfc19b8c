import { contentBundleSchema, type ContentBundle } from '@dove-va/content/src/bundle-schema';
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

function dropBookmarksOfRemovedItems(stores: StoreRegistry, { guide }: ContentBundle): void {
  stores.get(bookmarksStore).setState(({ bookmarks }) => ({
    bookmarks: bookmarks.filter(({ itemId }) => Object.hasOwn(guide.items, itemId)),
  }));
}

async function readDownloadedBundle(stores: StoreRegistry): Promise<ContentBundle | undefined> {
  try {
    const json = await stores.storage.getItem(DOWNLOADED_CONTENT_KEY);
    return json === null ? undefined : contentBundleSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Activates the downloaded content if it is valid and newer than the bundled content. */
export async function restoreContent(stores: StoreRegistry, content: ContentStore): Promise<void> {
  const bundle = await readDownloadedBundle(stores);
  if (bundle && isNewer(bundle, content)) {
    content.setState({ catalogue: bundle.catalogue, guide: bundle.guide });
  } else {
    content.setState(({ guide }) => ({ guide: guide ?? bundledGuide }));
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
  content.setState({ catalogue: bundle.catalogue, guide: bundle.guide });
  dropBookmarksOfRemovedItems(stores, bundle);
  // If storage is full the update lasts until the app closes, and a later check downloads it again.
  await stores.storage.setItem(DOWNLOADED_CONTENT_KEY, JSON.stringify(bundle)).catch(() => null);
}
