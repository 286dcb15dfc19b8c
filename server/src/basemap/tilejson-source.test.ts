import { startLoopbackServer } from '../../../test/support/test-http-server';
import { createTileJsonSource } from './tilejson-source';

const ADDRESS = { z: 14, x: 8760, y: 6087 };
const TILE_PATH = '/v1/14/8760/6087.pbf';
const TILE_JSON = { body: '{"tiles":["/v1/{z}/{x}/{y}.pbf"]}' };

let provider;
let repliesByPath;
let tileSource;

beforeEach(async () => {
  repliesByPath = { '/tiles.json': TILE_JSON, [TILE_PATH]: { body: 'tile' } };
  provider = await startLoopbackServer((request, response) => {
    const { status = 200, headers, body } = repliesByPath[request.url];
    response.writeHead(status, headers).end(body);
  });
  tileSource = createTileJsonSource(`${provider.url}/tiles.json`);
});

afterEach(() => provider.stop());

describe('createTileJsonSource', () => {
  it("fetches a tile through the TileJSON's URL template", async () => {
    expect(String(await tileSource.readTile(ADDRESS))).toBe('tile');
  });

  it('reads a 404 as an empty tile', async () => {
    repliesByPath[TILE_PATH] = { status: 404, body: 'Not found' };
    expect(await tileSource.readTile(ADDRESS)).toHaveLength(0);
  });

  it.each([{ status: 500 }, { headers: { 'content-type': 'text/html' }, body: '<html>' }])(
    'rejects the reply %j',
    async (reply) => {
      repliesByPath[TILE_PATH] = reply;
      await expect(tileSource.readTile(ADDRESS)).rejects.toThrow('sent no tile');
    },
  );

  it('fetches the TileJSON again after a failure', async () => {
    repliesByPath['/tiles.json'] = { status: 503 };
    await expect(tileSource.readTile(ADDRESS)).rejects.toThrow();
    repliesByPath['/tiles.json'] = TILE_JSON;
    expect(String(await tileSource.readTile(ADDRESS))).toBe('tile');
  });
});
