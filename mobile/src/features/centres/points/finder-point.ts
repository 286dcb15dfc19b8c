import { toCollectionPoint } from '@dove-va/content/src/centres/centre-point';
import type { Centre } from '@dove-va/content/src/centres/centre-schema';
import type { CollectionPoint } from '@dove-va/contract/src/points';

export interface FinderPoint extends CollectionPoint {
  /** The content's record of an AMA centre, with its closures, note and sources. */
  centre?: Centre;
}

export function listCentrePoints(centres: Centre[]): FinderPoint[] {
  return centres.map((centre) => ({ ...toCollectionPoint(centre), centre }));
}

/**
 * Replaces each point by the content's centre of the same id. Any other centre is unconfirmed,
 * because the device does not know its closures.
 */
export function applyContentCentres(points: CollectionPoint[], centres: Centre[]): FinderPoint[] {
  const centrePointsById = new Map(listCentrePoints(centres).map((point) => [point.id, point]));
  return points.map((point) => {
    const centrePoint = centrePointsById.get(point.id);
    if (centrePoint) return centrePoint;
    return point.kind === 'centre' ? { ...point, status: 'unconfirmed' } : point;
  });
}
