import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Database } from '../database/database';
import { loadCentres, loadCentresVersion } from '../points/centres-repository';
import { findCurrentImport, loadMapData } from './map-data-repository';
import { createSnapshot, type OpenRouter, type Snapshot } from './snapshot';

/** Polling needs no session state, unlike LISTEN, so it survives poolers and reconnections. */
const POLL_INTERVAL_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface SnapshotStoreOptions {
  database: Database;
  logger: Logger;
  openRouter: OpenRouter;
}

/**
 * Loads the current import and AMA's centres, and then follows new ones. While PostgreSQL is
 * unreachable, the last snapshot keeps serving.
 */
export async function openSnapshotStore({ database, logger, openRouter }: SnapshotStoreOptions) {
  const abortController = new AbortController();
  let snapshot = await loadSnapshot();

  async function loadSnapshot(): Promise<Snapshot> {
    const { mapImport, mapData } = await loadMapData(database);
    return createSnapshot(mapImport, mapData, await loadCentres(database), openRouter);
  }

  async function refreshSnapshot(): Promise<void> {
    const currentImport = await findCurrentImport(database);
    const contentVersion = await loadCentresVersion(database);
    const hasSameImport = currentImport?.id === snapshot.mapImport?.id;
    if (hasSameImport && contentVersion === snapshot.contentVersion) return;
    const previousSnapshot = snapshot;
    snapshot = await loadSnapshot();
    logger.info({ importId: snapshot.mapImport?.id }, 'Serving new map data');
    await previousSnapshot.router.close();
  }

  async function pollImports(signal: AbortSignal): Promise<void> {
    let intervalMs = POLL_INTERVAL_MS;
    while (await sleep(intervalMs, true, { signal }).catch(() => false)) {
      const wasFailing = intervalMs > POLL_INTERVAL_MS;
      try {
        await refreshSnapshot();
        if (wasFailing) logger.warn('Map data refresh recovered');
        intervalMs = POLL_INTERVAL_MS;
      } catch (err) {
        if (!wasFailing) logger.warn({ err }, 'Map data refresh failed; serving the loaded data');
        intervalMs = Math.min(intervalMs * 2, MAX_BACKOFF_MS);
      }
    }
  }

  const polling = pollImports(abortController.signal);
  return {
    getSnapshot: () => snapshot,
    async close(): Promise<void> {
      abortController.abort();
      await polling;
      await snapshot.router.close();
    },
  };
}
