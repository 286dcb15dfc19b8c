import type { Snapshot } from './snapshot';

/**
 * Returns the Cache-Control value of a reply that changes only on import. Before the first import
 * the reply is incomplete and about to change, so caches must revalidate it.
 */
export function getMapDataCacheControl({ mapImport }: Snapshot): string {
  return mapImport ? 'public, max-age=3600' : 'public, max-age=0';
}
