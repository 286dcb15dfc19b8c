import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { TileSource } from './tile-source';

const UPSTREAM_TIMEOUT_MS = 8000;
/** Providers put the data's version in the URL template, and delete old versions. */
const TEMPLATE_TTL_MS = 3_600_000;

const tileJsonSchema = z.object({ tiles: z.tuple([z.string()], z.string()) });

/** Sends nothing of the resident's request, so the provider sees only this server. */
function fetchUpstream(url: string | URL): Promise<Response> {
  return fetch(url, {
    headers: { 'user-agent': 'dove-va' },
    signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
  });
}

async function fetchUrlTemplate(tileJsonUrl: string): Promise<string> {
  const response = await fetchUpstream(tileJsonUrl);
  return tileJsonSchema.parse(await response.json()).tiles[0];
}

/** Relays the tiles that `tileJsonUrl` describes. It sends no request before the first read. */
export function createTileJsonSource(tileJsonUrl: string): TileSource {
  const templateCache = new LRUCache<string, string>({
    max: 1,
    ttl: TEMPLATE_TTL_MS,
    fetchMethod: fetchUrlTemplate,
  });
  return {
    async readTile(address) {
      const template = await templateCache.forceFetch(tileJsonUrl);
      const tileUrl = template
        .replace('{z}', String(address.z))
        .replace('{x}', String(address.x))
        .replace('{y}', String(address.y));
      const response = await fetchUpstream(new URL(tileUrl, tileJsonUrl));
      const body = Buffer.from(await response.arrayBuffer());
      if (response.status === 404) return Buffer.alloc(0);
      if (!response.ok || response.headers.get('content-type')?.includes('text/html')) {
        throw new Error(`The tile provider sent no tile (HTTP ${response.status})`);
      }
      return body;
    },
  };
}
