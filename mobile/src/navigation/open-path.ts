import { router } from 'expo-router';

/** Opens `path` in the tab that owns it, above that tab's first screen. */
export function openPath(path: string): void {
  router.navigate(path, { withAnchor: true });
}
