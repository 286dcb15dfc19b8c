interface ApiUrlSettings {
  /** The `API_URL` setting of a phone build. */
  configuredUrl?: string;
  /** The page's address, on the web. */
  pageUrl?: string;
  isDevelopment: boolean;
  /** `host:port` of the bundler that served the app, in development on a phone. */
  bundlerHost?: string;
  developmentPort: string;
}

/** Returns the server's origin. In development the server runs on the bundler's machine. */
export function resolveApiUrl(settings: ApiUrlSettings): string {
  const { configuredUrl, pageUrl, isDevelopment, bundlerHost, developmentPort } = settings;
  if (pageUrl && !isDevelopment) return new URL(pageUrl).origin;
  if (configuredUrl) return configuredUrl;
  const bundlerUrl = pageUrl ?? (bundlerHost && `http://${bundlerHost}`);
  if (isDevelopment && bundlerUrl)
    return `http://${new URL(bundlerUrl).hostname}:${developmentPort}`;
  throw new Error('API_URL was not set when this app was built');
}
