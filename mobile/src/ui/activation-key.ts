import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** The activation keys that ARIA requires and react-native-web's Pressable does not handle. */
const UNHANDLED_KEY_BY_ROLE: Record<string, string> = {
  link: 'Enter',
  radio: ' ',
  checkbox: ' ',
  switch: ' ',
};

export function getActivationKeyProps({ role, onPress }: { role: string; onPress: () => void }) {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== UNHANDLED_KEY_BY_ROLE[role]) return;
      event.preventDefault();
      onPress();
    },
  };
}
