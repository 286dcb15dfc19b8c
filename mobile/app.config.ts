import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Returns the `API_URL` setting. The web app uses its own origin, and development needs none. */
function readApiUrl(): URL | undefined {
  const { API_URL, NODE_ENV, EAS_BUILD_PROFILE, APP_PLATFORM } = process.env;
  const isRelease =
    NODE_ENV === 'production' || (EAS_BUILD_PROFILE ?? 'development') !== 'development';
  if (APP_PLATFORM === 'web' || (!isRelease && !API_URL)) return undefined;

  const url = URL.parse(API_URL ?? '');
  if (!url || url.pathname !== '/' || (isRelease && url.protocol !== 'https:')) {
    throw new Error(
      `A release build for phones needs the server's address. Set API_URL to its HTTPS origin, ` +
        `for example https://doveva.example (got "${API_URL ?? ''}"). For the web app run "npm run build".`,
    );
  }
  return url;
}

/** Adds the server's address to app.json, and claims the item links of that host. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = readApiUrl();
  if (!apiUrl) return config;
  const itemLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: '/item/' }],
  };
  return {
    ...config,
    extra: { ...config.extra, apiUrl: apiUrl.origin },
    ios: { ...config.ios, associatedDomains: [`applinks:${apiUrl.hostname}`] },
    android: { ...config.android, intentFilters: [itemLinkFilter] },
  };
}
