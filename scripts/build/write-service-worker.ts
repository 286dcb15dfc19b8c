import path from 'node:path';
import { generateSW } from 'workbox-build';

const API_PATH_PATTERN =
  /^\/(\.well-known|basemap|boundaries|content|geocode|health|openapi\.json|points|route)\b/;
const MAX_FILE_SIZE_BYTES = 8 * 1024 * 1024;

/** Writes `sw.js`, which precaches the app in `webDirectory` and caches no API reply. */
export async function writeServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*.{css,html,ico,js,mjs,png,ttf,webmanifest}'],
    // The default ignores node_modules, which is part of the path of Expo's exported assets.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    swDest: path.join(webDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH_PATTERN],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    mode: 'production',
  });
  if (warnings.length > 0)
    throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
