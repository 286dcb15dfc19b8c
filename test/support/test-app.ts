import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { createHttpServer } from '@dove-va/server/src/http/http-server';
import { createLogger } from '@dove-va/server/src/logger';
import type { MapData, OsmPoint } from '@dove-va/server/src/map-data/map-data';
import { createSnapshot } from '@dove-va/server/src/map-data/snapshot';
import { openRouter } from '@dove-va/server/src/routing/router';
import { TERMINI } from './test-city';
import { SERVER_ENTRY_FILE } from './test-process';

export const EMPTY_MAP_DATA: MapData = {
  points: [],
  streetSegments: [],
  houseNumbers: [],
  places: [],
  districtBoundaries: [],
  roadGraphTiles: [],
};

/** Creates the real HTTP server without routes, for `inject`. Its log lines are recorded. */
export async function createTestApp(settings = {}) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const defaults = { rateLimitPerMinute: 100_000, trustedProxies: [] };
  return { app: await createHttpServer({ ...defaults, ...settings }, logger), logLines };
}

/** Creates a snapshot of `mapData`; without it, the snapshot from before the first import. */
export function createTestSnapshot(mapData?: Partial<Omit<MapData, 'roadGraphTiles'>>) {
  const mapImport = mapData ? { id: 'test', importedAt: new Date(0) } : null;
  const amaCentres = { contentVersion: 1, centres: bundledGuide.centres };
  return createSnapshot(mapImport, { ...EMPTY_MAP_DATA, ...mapData }, amaCentres, (roadGraph) =>
    openRouter(roadGraph, { workDirectory: '', entryFile: SERVER_ENTRY_FILE }),
  );
}

/** Returns an unnamed pharmacy at Termini, with `fields` replaced. */
export function createOsmPoint(fields: Partial<OsmPoint> = {}): OsmPoint {
  return {
    id: 'node/1',
    kind: 'pharmacy',
    name: null,
    address: null,
    ...TERMINI,
    streams: ['medicines'],
    openingHours: null,
    ...fields,
  };
}
