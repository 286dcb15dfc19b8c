import { toCollectionPoint } from '@dove-va/content/src/centres/centre-point';
import type { Centre } from '@dove-va/content/src/centres/centre-schema';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import type { CollectionPoint } from '@dove-va/contract/src/points';
import type { OsmPoint } from '../map-data/map-data';

/** The largest distance between two records of one centre, such as its gate and its yard. */
export const SAME_CENTRE_RADIUS_M = 150;
/** A container this close to a centre stands inside its fence and shares its hours. */
const CENTRE_YARD_RADIUS_M = 40;

function isPartOfCentre(point: OsmPoint, centre: Centre): boolean {
  const distanceM = computeDistanceM(point, centre);
  switch (point.kind) {
    case 'centre':
      return distanceM <= SAME_CENTRE_RADIUS_M + (centre.approximateWithinM ?? 0);
    case 'container':
      return !centre.approximateWithinM && distanceM <= CENTRE_YARD_RADIUS_M;
    case 'pharmacy':
      return false;
  }
}

/**
 * Returns AMA's `centres` and the `osmPoints` that lie elsewhere. At a shared site AMA's record
 * replaces OSM's, so that stale tags never add a stream or hours that AMA does not state.
 */
export function mergeCentres(centres: Centre[], osmPoints: OsmPoint[]): CollectionPoint[] {
  const otherPoints = osmPoints
    .filter((point) => !centres.some((centre) => isPartOfCentre(point, centre)))
    .map((point): CollectionPoint =>
      point.kind === 'centre' ? { ...point, status: 'unconfirmed' } : point,
    );
  return [...centres.map(toCollectionPoint), ...otherPoints];
}
