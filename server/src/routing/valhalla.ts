import baseConfig from './valhalla-config.json';

/** Loads Valhalla's binding. Returns null on a platform for which it has no working binary. */
export function loadValhalla() {
  return import('@valhallajs/valhallajs').catch(() => null);
}

/** Returns the configuration that both builds and reads the graph in `tileDirectory`. */
export function createValhallaConfig(tileDirectory: string) {
  const { mjolnir } = baseConfig;
  return {
    ...baseConfig,
    mjolnir: {
      ...mjolnir,
      tile_dir: tileDirectory,
      // With this option on and no admin database, Valhalla assumes left-hand traffic.
      data_processing: { ...mjolnir.data_processing, use_admin_db: false },
    },
  };
}
