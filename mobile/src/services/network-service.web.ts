import type { NetworkService } from './network-service-type';

/** In Chromium, NetInfo listens only to `navigator.connection` and misses these two events. */
export async function createNetworkService(): Promise<NetworkService> {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      window.addEventListener('online', listener);
      window.addEventListener('offline', listener);
      return () => {
        window.removeEventListener('online', listener);
        window.removeEventListener('offline', listener);
      };
    },
  };
}
