import { LRUCache } from 'lru-cache';
import { prepareBody, PROTOBUF_TYPE, type PreparedBody } from '../http/prepared-body';
import type { TileAddress, TileSource } from './tile-source';

const MAX_CACHE_BYTES = 96 * 1024 * 1024;
export const TILE_TTL_S = 86_400;

/** Returns a reader that keeps recent tiles in memory and shares concurrent reads of one tile. */
export function createCachedTileReader(tileSource: TileSource) {
  const cache = new LRUCache<string, PreparedBody, TileAddress>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ identity, gzip }) => identity.length + gzip.buffer.byteLength,
    ttl: TILE_TTL_S * 1000,
    // An entry that is evicted while it loads must still answer its request.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: address }) =>
      prepareBody(PROTOBUF_TYPE, await tileSource.readTile(address)),
  });
  return (address: TileAddress): Promise<PreparedBody> =>
    cache.forceFetch(`${address.z}/${address.x}/${address.y}`, { context: address });
}
