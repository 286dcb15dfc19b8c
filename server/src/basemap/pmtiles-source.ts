import { open } from 'node:fs/promises';
import { PMTiles } from 'pmtiles';
import type { TileSource } from './tile-source';

export async function openPmtilesSource(file: string): Promise<TileSource> {
  const handle = await open(file);
  const archive = new PMTiles({
    getKey: () => file,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await handle.read(bytes, 0, length, offset);
      return { data: bytes.buffer.slice(0, bytesRead) };
    },
  });
  await archive.getHeader();
  return {
    async readTile({ z, x, y }) {
      const tile = await archive.getZxy(z, x, y);
      return tile ? Buffer.from(tile.data) : Buffer.alloc(0);
    },
    close: () => handle.close(),
  };
}
