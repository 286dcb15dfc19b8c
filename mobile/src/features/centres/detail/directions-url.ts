import type { CollectionPoint } from '@dove-va/contract/src/points';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';

const APPLE_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd' };
const GOOGLE_MODES: Record<TravelMode, string> = { walk: 'walking', drive: 'driving' };

function formatDestination({ lat, lon, address, approximateWithinM }: CollectionPoint): string {
  return approximateWithinM && address ? encodeURIComponent(`${address}, Roma`) : `${lat},${lon}`;
}

/**
 * Returns the link that starts guidance in Apple Maps on iOS and in Google Maps elsewhere. It holds
 * no origin. A point whose gate is not located is passed by its address.
 */
export function getDirectionsUrl(
  point: CollectionPoint,
  mode: TravelMode,
  platform: string,
): string {
  const destination = formatDestination(point);
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=${APPLE_MODES[mode]}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${GOOGLE_MODES[mode]}&dir_action=navigate`;
}
