import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { computeCentreDistanceM } from './city-centre';
import { findMinimum } from './collections';
import type { StreetSegment } from './gazetteer';
import { sumLengthsM, type Street } from './street';

const MAX_START_DISTANCE_M = 6000;
const MIN_RADIAL_EXTENT_M = 3000;
/** The share of a radial road's end-to-end distance that leads away from the centre. */
const MIN_RADIAL_SHARE = 0.7;
const DEFAULT_METRES_PER_NUMBER = 8;

/**
 * Returns the segment of a long radial road where `houseNumber` roughly lies, on the assumption
 * that numbers rise evenly from the end nearest to the centre. Undefined for any other street.
 */
export function estimatePosition(street: Street, houseNumber: number): StreetSegment | undefined {
  if (sumLengthsM(street.segments) < MIN_RADIAL_EXTENT_M || street.hasNamesakes) return undefined;
  const points = street.segments.map((segment) => ({
    segment,
    radiusM: computeCentreDistanceM(segment),
  }));
  const start = findMinimum(points, ({ radiusM }) => radiusM);
  const end = findMinimum(points, ({ radiusM }) => -radiusM);
  if (!start || !end) return undefined;
  const extentM = end.radiusM - start.radiusM;
  const isRadialRoad =
    start.radiusM <= MAX_START_DISTANCE_M &&
    extentM >= MIN_RADIAL_EXTENT_M &&
    extentM >= computeDistanceM(start.segment, end.segment) * MIN_RADIAL_SHARE;
  if (!isRadialRoad) return undefined;

  const nearest = findMinimum(street.knownNumbers, ({ value }) => Math.abs(value - houseNumber));
  const metresPerNumber = nearest?.value
    ? (computeCentreDistanceM(nearest.address) - start.radiusM) / nearest.value
    : DEFAULT_METRES_PER_NUMBER;
  const targetRadiusM = start.radiusM + houseNumber * metresPerNumber;
  return findMinimum(points, ({ radiusM }) => Math.abs(radiusM - targetRadiusM))?.segment;
}
