export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Vector tiles in the OpenMapTiles schema. */
export interface TileSource {
  /** Returns the uncompressed tile, which is empty where the source has none. */
  readTile(address: TileAddress): Promise<Buffer>;
  close?(): Promise<void>;
}
