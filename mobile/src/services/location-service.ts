import * as Location from 'expo-location';
import type { LocationService, PositionResult } from './location-service-type';

const POSITION_TIMEOUT_MS = 10_000;

/** After a grant of approximate location, each further request makes Android ask for precise. */
async function ensurePermission(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted || (await Location.requestForegroundPermissionsAsync()).granted;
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
      if (!(await ensurePermission())) return { status: 'denied' };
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
