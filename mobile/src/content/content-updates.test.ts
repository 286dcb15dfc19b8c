import { CONTENT_FORMAT } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { createMemoryStorage, serializeStore } from '../../../test/support/memory-storage';
import { startLoopbackServer } from '../../../test/support/test-http-server';
import { bookmarksStore } from '../features/bookmarks/bookmarks-store';
import { createContentService } from '../services/content-service';
import { createHttpClient } from '../services/http-client';
import { StoreRegistry } from '../storage/store-registry';
import { createContentStore } from './content-store';
import { contentCheckStore, restoreContent, updateContent } from './content-updates';

const BUNDLED_VERSION = bundledCatalogue.meta.version;
const NEXT_VERSION = String(Number(BUNDLED_VERSION) + 1);
const NOW = new Date('2027-03-01T10:00:00Z');

let server;
let replyBody;
let requestCount;

beforeEach(async () => {
  requestCount = 0;
  server = await startLoopbackServer((_request, response) => {
    requestCount += 1;
    response.end(replyBody);
  });
});
afterEach(() => server.stop());

function serializeBundle(version, changeBundle = () => {}) {
  const bundle = structuredClone({
    format: CONTENT_FORMAT,
    catalogue: bundledCatalogue,
    guide: bundledGuide,
  });
  bundle.catalogue.meta.version = version;
  changeBundle(bundle);
  return JSON.stringify(bundle);
}

async function launchApp(storage = createMemoryStorage()) {
  const stores = new StoreRegistry(storage);
  const content = createContentStore();
  await Promise.all([stores.open(bookmarksStore), stores.open(contentCheckStore)]);
  await restoreContent(stores, content);
  const service = createContentService(createHttpClient(server.url));
  return {
    listBookmarkedIds: () =>
      stores
        .get(bookmarksStore)
        .getState()
        .bookmarks.map(({ itemId }) => itemId),
    content,
    checkForUpdate: (now = NOW) => updateContent(stores, content, service, now),
    getVersion: () => content.getState().catalogue.meta.version,
  };
}

test("newer content brings a centre's dated closure", async () => {
  const closures = [{ from: '2027-03-01', to: '2027-03-15' }];
  replyBody = serializeBundle(NEXT_VERSION, ({ guide }) => (guide.centres[0].closures = closures));
  const app = await launchApp();
  await app.checkForUpdate();
  expect(app.content.getState().guide.centres[0].closures).toEqual(closures);
});

test('downloaded content survives a relaunch', async () => {
  replyBody = serializeBundle(NEXT_VERSION);
  const storage = createMemoryStorage();
  await (await launchApp(storage)).checkForUpdate();
  expect((await launchApp(storage)).getVersion()).toBe(NEXT_VERSION);
});

test.each([
  ['an HTML page', () => '<html>Sign in to the Wi-Fi</html>'],
  ['a truncated body', () => serializeBundle(NEXT_VERSION).slice(0, -100)],
  ['content that is not newer', () => serializeBundle('1')],
  ['an unknown format', () => serializeBundle(NEXT_VERSION, (bundle) => (bundle.format += 1))],
  [
    'too few items',
    () => serializeBundle(NEXT_VERSION, ({ catalogue }) => (catalogue.items.length = 10)),
  ],
  [
    'an item without details',
    () => serializeBundle(NEXT_VERSION, ({ guide }) => delete guide.items.sofa),
  ],
  [
    'missing phrases',
    () => serializeBundle(NEXT_VERSION, ({ catalogue }) => (catalogue.phrases = {})),
  ],
])('ignores %s', async (_description, createBody) => {
  replyBody = createBody();
  const app = await launchApp();
  await app.checkForUpdate();
  expect(requestCount).toBe(1);
  expect(app.content.getState().catalogue).toBe(bundledCatalogue);
});

test('bundled content wins over downloaded content that is not newer', async () => {
  const app = await launchApp(createMemoryStorage({ 'dove-va/content': serializeBundle('1') }));
  expect(app.content.getState().guide).toBe(bundledGuide);
});

test('checks again only after 24 hours, across relaunches', async () => {
  replyBody = serializeBundle(BUNDLED_VERSION);
  const storage = createMemoryStorage();
  for (const time of ['2027-03-01T10:00Z', '2027-03-02T09:59Z', '2027-03-02T10:00Z']) {
    await (await launchApp(storage)).checkForUpdate(new Date(time));
  }
  expect(requestCount).toBe(2);
});

function serializeBookmarks(...itemIds) {
  return serializeStore(bookmarksStore, {
    bookmarks: itemIds.map((itemId) => ({ itemId, createdAt: NOW.toISOString() })),
  });
}

test('a download drops the bookmarks of the items that it removes', async () => {
  replyBody = serializeBundle(NEXT_VERSION, ({ catalogue, guide }) => {
    catalogue.items = catalogue.items.filter(({ id }) => id !== 'battery');
    delete guide.items.battery;
  });
  const app = await launchApp(createMemoryStorage(serializeBookmarks('battery', 'sofa')));
  await app.checkForUpdate();
  expect(app.listBookmarkedIds()).toEqual(['sofa']);
});

test('an app release drops the bookmarks of the items that it removes', async () => {
  const app = await launchApp(createMemoryStorage(serializeBookmarks('removed-item', 'sofa')));
  expect(app.listBookmarkedIds()).toEqual(['sofa']);
});

test('a damaged download costs no bookmark', async () => {
  const app = await launchApp(
    createMemoryStorage({ ...serializeBookmarks('newer-item'), 'dove-va/content': '{' }),
  );
  expect(app.listBookmarkedIds()).toEqual(['newer-item']);
});
