import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { computeDistanceM } from '@dove-va/contract/src/haversine';

const CAMPIDOGLIO = { lat: 41.893, lon: 12.483 };

export function computeCentreDistanceM(position: Coordinates): number {
  return computeDistanceM(CAMPIDOGLIO, position);
}
