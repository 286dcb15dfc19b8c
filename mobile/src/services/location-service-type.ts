import type { Coordinates } from '@dove-va/contract/src/coordinates';

const MAX_PRECISE_ACCURACY_M = 500;

interface FoundPosition {
  status: 'found';
  position: Coordinates;
  accuracyM: number | null;
}

export type PositionResult = FoundPosition | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission if needed, then for one position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

export function isApproximatePosition({ accuracyM }: FoundPosition): boolean {
  return (accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;
}
