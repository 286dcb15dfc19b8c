import type { Coordinates } from './coordinates';

/** A cell is 0.01° square: about 1.1 km north to south and 0.8 km east to west in Rome. */
const CELLS_PER_DEGREE = 100;

/** Exceeds half a cell's diagonal at every latitude (787 m at the equator). */
export const CELL_PADDING_M = 800;

function snapToCellCentre(degrees: number, maxDegrees: number): number {
  const maxCellIndex = maxDegrees * CELLS_PER_DEGREE - 1;
  const cellIndex = Math.min(Math.floor(degrees * CELLS_PER_DEGREE), maxCellIndex);
  return Number(((cellIndex + 0.5) / CELLS_PER_DEGREE).toFixed(3));
}

/**
 * Returns the area to send to `GET /points` in place of `origin`: the centre of its grid cell and
 * a padded radius. The area contains every point within `radiusM` of `origin`.
 */
export function getQueryArea(origin: Coordinates, radiusM: number) {
  return {
    lat: snapToCellCentre(origin.lat, 90),
    lon: snapToCellCentre(origin.lon, 180),
    radius: radiusM + CELL_PADDING_M,
  };
}
