import { isHttpUrl } from '../settings';
import { openPmtilesSource } from './pmtiles-source';
import type { TileSource } from './tile-source';
import { createTileJsonSource } from './tilejson-source';

/** Opens `basemap`: the URL of a TileJSON document or the path of a `.pmtiles` file. */
export async function openTileSource(basemap: string): Promise<TileSource> {
  if (isHttpUrl(basemap)) return createTileJsonSource(basemap);
  return openPmtilesSource(basemap).catch((cause: unknown) => {
    throw new Error('BASEMAP: cannot read the .pmtiles file', { cause });
  });
}
