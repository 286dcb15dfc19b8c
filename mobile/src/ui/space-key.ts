import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const TOGGLE_ROLES = ['radio', 'checkbox', 'switch'];

/** react-native-web activates only the button role on Space; ARIA requires it of toggles too. */
export function getSpaceKeyProps({ role, onPress }: { role: string; onPress: () => void }) {
  if (Platform.OS !== 'web' || !TOGGLE_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
