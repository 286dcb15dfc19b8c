import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import { registerBasemapRoutes } from './basemap/basemap-routes';
import type { TileSource } from './basemap/tile-source';
import { registerBoundariesRoute } from './boundaries/boundaries-route';
import { registerContentRoute } from './content/content-route';
import { registerGeocodeRoute } from './geocode/geocode-route';
import { registerHealthRoute } from './health/health-route';
import { createHttpServer, type HttpServer } from './http/http-server';
import type { Snapshot } from './map-data/snapshot';
import { registerOpenApiRoute } from './openapi/openapi-route';
import { registerPointsRoute } from './points/points-route';
import { registerRoutingRoute } from './routing/routing-route';
import type { Settings } from './settings';
import { registerWebRoutes } from './web-app/web-routes';

interface AppOptions {
  settings: Settings;
  logger: Logger;
  tileSource: TileSource;
  getSnapshot: () => Snapshot;
  /** The Expo web export. It is served if the directory exists. */
  webDirectory: string;
}

export async function createApp(options: AppOptions): Promise<HttpServer> {
  const { settings, logger, tileSource, getSnapshot, webDirectory } = options;
  const app = await createHttpServer(settings, logger);
  // The OpenAPI document describes only the routes that are registered after it.
  await registerOpenApiRoute(app);
  registerHealthRoute(app, getSnapshot);
  registerPointsRoute(app, getSnapshot);
  registerGeocodeRoute(app, getSnapshot);
  registerRoutingRoute(app, getSnapshot);
  registerBoundariesRoute(app, getSnapshot);
  registerBasemapRoutes(app, tileSource);
  await registerContentRoute(app);
  if (existsSync(webDirectory)) await registerWebRoutes(app, webDirectory);
  return app;
}
