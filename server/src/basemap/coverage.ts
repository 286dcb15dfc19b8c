import { RADIANS_PER_DEGREE } from '@dove-va/contract/src/haversine';
import type { TileAddress } from './tile-source';

/** The highest zoom of the OpenMapTiles schema. MapLibre scales these tiles beyond it. */
export const MAX_TILE_ZOOM = 14;

/** Rome and over 30 km around it. The limit keeps the server from relaying the whole planet. */
export const BASEMAP_BOUNDS = { west: 11.7, south: 41.3, east: 13.4, north: 42.5 };

function getWestLongitude(x: number, zoom: number): number {
  return (x / 2 ** zoom) * 360 - 180;
}

function getNorthLatitude(y: number, zoom: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) / RADIANS_PER_DEGREE;
}

export function isTileCovered({ z, x, y }: TileAddress): boolean {
  return (
    getWestLongitude(x, z) <= BASEMAP_BOUNDS.east &&
    getWestLongitude(x + 1, z) >= BASEMAP_BOUNDS.west &&
    getNorthLatitude(y, z) >= BASEMAP_BOUNDS.south &&
    getNorthLatitude(y + 1, z) <= BASEMAP_BOUNDS.north
  );
}
