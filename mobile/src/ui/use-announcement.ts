import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` with VoiceOver when it changes. Android and the web use `aria-live` instead. */
export function useAnnouncement(message: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'ios' && isFocused && message)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
