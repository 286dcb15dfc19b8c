import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import type { PointHours } from '../hours/opening-status';
import type { FinderPoint } from './finder-point';

export const SEARCH_RADIUS_M = 10_000;
export const WIDE_SEARCH_RADIUS_M = 25_000;
const MAX_LISTED_POINTS = 20;

export interface ListedPoint {
  point: FinderPoint;
  /** Null without an origin. */
  distanceM: number | null;
  /** Null while the hours parser loads. */
  hours: PointHours | null;
}

/** Returns 10 km if any of `points` is that near to `origin`, and otherwise 25 km. */
export function chooseSearchRadiusM(points: Coordinates[], origin: Coordinates): number {
  const hasNearPoint = points.some((point) => computeDistanceM(origin, point) <= SEARCH_RADIUS_M);
  return hasNearPoint ? SEARCH_RADIUS_M : WIDE_SEARCH_RADIUS_M;
}

export function filterBySearchRadius(points: FinderPoint[], origin: Coordinates): FinderPoint[] {
  const radiusM = chooseSearchRadiusM(points, origin);
  return points.filter((point) => computeDistanceM(origin, point) <= radiusM);
}

interface ListOptions {
  origin: Coordinates | null;
  isOpenOnly: boolean;
  getHours: ((point: FinderPoint) => PointHours) | null;
}

function sortByDistance(points: FinderPoint[], origin: Coordinates | null) {
  return points
    .map((point) => ({ point, distanceM: origin && computeDistanceM(origin, point) }))
    .sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
}

/** Returns the 20 nearest of `points` that pass the filter. Hours are read only as far as needed. */
export function listNearestPoints(
  points: FinderPoint[],
  { origin, isOpenOnly, getHours }: ListOptions,
): ListedPoint[] {
  const listedPoints: ListedPoint[] = [];
  for (const candidate of sortByDistance(points, origin)) {
    const hours = getHours?.(candidate.point) ?? null;
    if (!isOpenOnly || hours?.status.type === 'open') listedPoints.push({ ...candidate, hours });
    if (listedPoints.length === MAX_LISTED_POINTS) break;
  }
  return listedPoints;
}

/** Returns the nearest of `points` that "Open now" hides although it may be open. */
export function findNearestHiddenPoint(
  points: FinderPoint[],
  { origin, isOpenOnly, getHours }: ListOptions,
) {
  if (!isOpenOnly || !getHours) return undefined;
  return sortByDistance(points, origin).find(
    ({ point }) => getHours(point).status.type === 'unknown',
  );
}
