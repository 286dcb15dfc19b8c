import type { DistrictBoundaries } from '@dove-va/contract/src/boundaries';
import type { CollectionPoint } from '@dove-va/contract/src/points';
import type { Gazetteer } from '../geocode/gazetteer';

export type MultiPolygon = DistrictBoundaries['features'][number]['geometry'];

/** A drop-off point as OSM describes it, before the merge with AMA's centres. */
export type OsmPoint = Omit<CollectionPoint, 'status' | 'approximateWithinM'>;

export interface DistrictBoundary {
  districtId: number;
  geometry: MultiPolygon;
}

/** One file of Valhalla's graph. `path` is relative to the tile directory. */
export interface RoadGraphTile {
  path: string;
  data: Buffer;
}

/** Everything that one import produces. */
export interface MapData extends Gazetteer {
  points: OsmPoint[];
  districtBoundaries: DistrictBoundary[];
  /** Empty if the import ran on a platform for which Valhalla has no binary. */
  roadGraphTiles: RoadGraphTile[];
}

export interface MapImport {
  id: string;
  importedAt: Date;
}
