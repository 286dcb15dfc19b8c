import { gzipSync } from 'node:zlib';
import createTileIndex from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import { listTestStreets } from './test-city';
import { startLoopbackServer } from './test-http-server';

const TILE_PATH_PATTERN = /^\/tiles\/(\d+)\/(\d+)\/(\d+)\.pbf$/;

function createStreetTileIndex() {
  const features = listTestStreets().map(({ name, highway, positions }) => ({
    type: 'Feature' as const,
    properties: { 'name:latin': name, class: highway === 'residential' ? 'minor' : highway },
    geometry: {
      type: 'LineString' as const,
      coordinates: positions.map(({ lat, lon }) => [lon, lat]),
    },
  }));
  return createTileIndex({ type: 'FeatureCollection', features }, { maxZoom: 14 });
}

/** Starts a stand-in tile provider that serves the test city's streets in the OpenMapTiles schema. */
export async function startTestBasemap() {
  const tileIndex = createStreetTileIndex();
  const requestedPaths: string[] = [];
  const server = await startLoopbackServer(({ url = '', headers }, response) => {
    requestedPaths.push(url);
    if (url === '/tiles.json') {
      const tiles = [`http://${headers.host}/tiles/{z}/{x}/{y}.pbf`];
      response.writeHead(200, { 'content-type': 'application/json' });
      return response.end(JSON.stringify({ tilejson: '3.0.0', tiles, minzoom: 0, maxzoom: 14 }));
    }
    const [, z, x, y] = TILE_PATH_PATTERN.exec(url) ?? [];
    const tile = z && tileIndex.getTile(Number(z), Number(x), Number(y));
    if (!tile || tile.features.length === 0) return response.writeHead(404).end();
    const layers = { transportation: tile, transportation_name: tile };
    response.writeHead(200, {
      'content-type': 'application/x-protobuf',
      'content-encoding': 'gzip',
    });
    // @ts-expect-error @types/vt-pbf declares a layer as a tile index, but the library takes a tile.
    return response.end(gzipSync(fromGeojsonVt(layers, { version: 2 })));
  });
  return { tileJsonUrl: `${server.url}/tiles.json`, requestedPaths, stop: server.stop };
}
