import type { Coordinates } from '@dove-va/contract/src/coordinates';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;

export type PositionResult =
  | { status: 'found'; position: Coordinates; accuracyM: number | null }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission if needed, then for one position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

async function readPosition(): Promise<PositionResult> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  const position = { lat: coords.latitude, lon: coords.longitude };
  return { status: 'found', position, accuracyM: coords.accuracy };
}

export const deviceLocationService: LocationService = {
  async requestPosition() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const timeout = new Promise<PositionResult>((resolve) => {
        timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
      });
      return await Promise.race([readPosition(), timeout]);
    } catch {
      return { status: 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  },
};
