import type { Coordinates } from '@dove-va/contract/src/coordinates';

/** A closed line: the last position equals the first. */
export type Ring = Coordinates[];

const BANDS_PER_DEGREE = 1000;

function getBandIndex(latitude: number): number {
  return Math.floor(latitude * BANDS_PER_DEGREE);
}

/**
 * Returns a point-in-polygon test for the outer and inner `rings` of one area, by the even-odd
 * rule. Edges are indexed by latitude band, so a test reads a few edges, not thousands.
 */
export function createContainsPredicate(rings: Ring[]): (position: Coordinates) => boolean {
  const edgesByBand = new Map<number, [Coordinates, Coordinates][]>();
  for (const ring of rings) {
    for (const [index, start] of ring.entries()) {
      const end = ring[index + 1];
      if (!end) continue;
      const lastBand = getBandIndex(Math.max(start.lat, end.lat));
      for (let band = getBandIndex(Math.min(start.lat, end.lat)); band <= lastBand; band++) {
        const edges = edgesByBand.get(band) ?? [];
        edges.push([start, end]);
        edgesByBand.set(band, edges);
      }
    }
  }

  return ({ lat, lon }) => {
    let isInside = false;
    for (const [start, end] of edgesByBand.get(getBandIndex(lat)) ?? []) {
      if (start.lat > lat === end.lat > lat) continue;
      const fraction = (lat - start.lat) / (end.lat - start.lat);
      if (lon < start.lon + fraction * (end.lon - start.lon)) isInside = !isInside;
    }
    return isInside;
  };
}
