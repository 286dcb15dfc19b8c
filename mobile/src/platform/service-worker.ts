import { Platform } from 'react-native';

/** Makes the production web app work offline. Browsers offer the API on HTTPS and localhost only. */
export function registerServiceWorker(): void {
  if (Platform.OS !== 'web' || __DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/sw.js').catch(console.error);
  });
}
