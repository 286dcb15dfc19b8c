import type { LocationService } from './location-service-type';

/** Includes the permission prompt, which a browser leaves open for as long as it is ignored. */
const REQUEST_TIMEOUT_MS = 15_000;
const POSITION_TIMEOUT_MS = 10_000;

/**
 * Uses the Geolocation API directly. On the web, expo-location throws without the Permissions API,
 * reports a failed first fix as a refusal, and accepts a cached position of any age.
 */
export const deviceLocationService: LocationService = {
  requestPosition: () =>
    new Promise((resolve) => {
      if (!navigator.geolocation) return resolve({ status: 'unavailable' });
      setTimeout(() => resolve({ status: 'unavailable' }), REQUEST_TIMEOUT_MS);
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => {
          const position = { lat: coords.latitude, lon: coords.longitude };
          resolve({ status: 'found', position, accuracyM: coords.accuracy });
        },
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: 0 },
      );
    }),
};
