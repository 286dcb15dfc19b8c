import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { useIsFocused } from 'expo-router';
import { isApproximatePosition } from '../../../services/location-service-type';
import { useStoredState } from '../../../storage/use-stored-state';
import { preferencesStore } from '../../preferences/preferences-store';
import { originChoiceStore } from './origin-store';
import { usePosition } from './use-position';

export type Origin =
  | { source: 'device'; position: Coordinates; isApproximate: boolean }
  | { source: 'address'; position: Coordinates; label: string };

export interface OriginControl {
  /** Where distances and routes start. */
  origin: Origin | null;
  isLocating: boolean;
  /** Why the last request gave no position. */
  positionFailure: 'denied' | 'unavailable' | null;
  selectAddress: (address: GeocodeResult) => void;
  selectDevicePosition: () => void;
}

/** Uses the device's position, or `manualOrigin` if there is none or the resident prefers it. */
export function useOrigin(): OriginControl {
  const [{ manualOrigin }, setPreferences] = useStoredState(preferencesStore);
  const [{ prefersAddress }, setChoice] = useStoredState(originChoiceStore);
  const usesDevice = !prefersAddress || !manualOrigin;
  const { result, isLocating, refresh } = usePosition(useIsFocused() && usesDevice);
  const positionFailure = usesDevice && result && result.status !== 'found' ? result.status : null;

  function getOrigin(): Origin | null {
    if (usesDevice && result?.status === 'found') {
      const isApproximate = isApproximatePosition(result);
      return { source: 'device', position: result.position, isApproximate };
    }
    if (!manualOrigin || (usesDevice && !result)) return null;
    const { label, lat, lon } = manualOrigin;
    return { source: 'address', position: { lat, lon }, label };
  }

  return {
    origin: getOrigin(),
    isLocating: usesDevice && isLocating,
    positionFailure,
    selectAddress(address) {
      setPreferences({ manualOrigin: address });
      // An address typed for lack of a position gives way when a position becomes available.
      setChoice({ prefersAddress: isLocating || !positionFailure });
    },
    selectDevicePosition() {
      setChoice({ prefersAddress: false });
      refresh();
    },
  };
}
