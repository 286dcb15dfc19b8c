import type { CollectionPoint } from '@dove-va/contract/src/points';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';

const APP_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd' };
const WEB_MODES: Record<TravelMode, string> = { walk: 'walking', drive: 'driving' };

function formatDestination({ lat, lon, address, approximateWithinM }: CollectionPoint): string {
  return approximateWithinM && address ? encodeURIComponent(`${address}, Roma`) : `${lat},${lon}`;
}

/**
 * Returns the link that starts guidance in Apple Maps on iOS and in Google Maps elsewhere. It holds
 * no origin. A point whose gate is not located is passed by its address. Phones get the app's own
 * scheme, which fails when the app is missing, whereas an HTTPS link would open the browser.
 */
export function getDirectionsUrl(
  point: CollectionPoint,
  mode: TravelMode,
  platform: string,
): string {
  const destination = formatDestination(point);
  if (platform === 'ios') return `maps://?daddr=${destination}&dirflg=${APP_MODES[mode]}`;
  if (platform === 'android') return `google.navigation:q=${destination}&mode=${APP_MODES[mode]}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${WEB_MODES[mode]}&dir_action=navigate`;
}
