import type { Centre } from '@dove-va/content/src/centres/centre-schema';
import { toFeatureCollection } from '../boundaries/feature-collection';
import { createGeocoder } from '../geocode/geocoder';
import { prepareJsonBody, type PreparedBody } from '../http/prepared-body';
import { mergeCentres } from '../points/merge-centres';
import { createPointFinder, type PointFinder } from '../points/point-finder';
import type { Router } from '../routing/router';
import type { MapData, MapImport, RoadGraphTile } from './map-data';

/** Everything that requests read of one import. It is immutable and is replaced whole. */
export interface Snapshot {
  mapImport: MapImport | null;
  /** The content version of AMA's centres. */
  contentVersion: number;
  pointFinder: PointFinder;
  geocoder: ReturnType<typeof createGeocoder>;
  boundaries: PreparedBody;
  router: Router;
}

export type OpenRouter = (roadGraph: RoadGraphTile[]) => Promise<Router>;

export async function createSnapshot(
  mapImport: MapImport | null,
  mapData: MapData,
  { contentVersion, centres }: { contentVersion: number; centres: Centre[] },
  openRouter: OpenRouter,
): Promise<Snapshot> {
  const { points, districtBoundaries, roadGraphTiles, ...gazetteer } = mapData;
  return {
    mapImport,
    contentVersion,
    pointFinder: createPointFinder(mergeCentres(centres, points)),
    geocoder: createGeocoder(gazetteer),
    boundaries: await prepareJsonBody(toFeatureCollection(districtBoundaries)),
    router: await openRouter(roadGraphTiles),
  };
}
