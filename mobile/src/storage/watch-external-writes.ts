import { Platform } from 'react-native';

/** Calls `listener` when another browser tab writes `key`. On a phone the app is the only writer. */
export function watchExternalWrites(key: string, listener: () => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
