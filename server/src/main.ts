import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createApp } from './app';
import { openTileSource } from './basemap/open-tile-source';
import { openDatabase } from './database/open-database';
import { exitWithError } from './error-message';
import { createLogger } from './logger';
import { openSnapshotStore } from './map-data/snapshot-store';
import { saveBundledCentres } from './points/centres-repository';
import { openRouter } from './routing/router';
import { ROUTING_WORKER_FLAG, runRoutingWorker } from './routing/routing-worker';
import { parseSettings } from './settings';
import { createWorkDirectory, removeDirectory } from './work-directory';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const database = await openDatabase(settings.databaseUrl);
  await saveBundledCentres(database);
  const tileSource = await openTileSource(settings.basemap);
  const workDirectory = await createWorkDirectory(settings.dataDirectory);
  const snapshotStore = await openSnapshotStore({
    database,
    logger,
    openRouter: (roadGraph) => openRouter(roadGraph, { workDirectory, entryFile: __filename }),
  });
  const app = await createApp({
    settings,
    logger,
    tileSource,
    getSnapshot: snapshotStore.getSnapshot,
    webDirectory: settings.webDirectory ?? path.join(__dirname, 'web'),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) logger.error({ err }, 'Stopping after an uncaught error');
    await app.close();
    await snapshotStore.close();
    await Promise.all([database.destroy(), tileSource.close?.(), removeDirectory(workDirectory)]);
  });

  const { host, port } = settings;
  const url = await app.listen({ host, port }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on port ${port}; check PORT and HOST`, { cause });
  });
  logger.info({ port: Number(new URL(url).port || 80) }, 'Server listening');
}

const [flag, tileDirectory] = process.argv.slice(2);
if (flag === ROUTING_WORKER_FLAG && tileDirectory) {
  runRoutingWorker(tileDirectory).catch(exitWithError);
} else {
  runServer().catch(exitWithError);
}
