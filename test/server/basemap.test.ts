import { readJson, readStatus } from '../support/test-requests';
import { startTestServer } from '../support/test-server';

const TERMINI_TILE = 'tiles/14/8760/6088.pbf';
const FORWARDED_HEADERS = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'dove-va.example' };

let server;
let pathsRequestedAtStartup;

const getBasemap = (resource, headers = {}, serverUrl = server.url) =>
  fetch(`${serverUrl}/basemap/${resource}`, { headers });

beforeAll(async () => {
  server = await startTestServer({ skipImport: true });
  await readStatus(getBasemap('style/light.json'));
  pathsRequestedAtStartup = [...server.basemap.requestedPaths];
});

afterAll(() => server?.stop());

describe('style', () => {
  it('points at this server, whatever an untrusted peer forwards', async () => {
    const style = await readJson(getBasemap('style/dark.json', FORWARDED_HEADERS));
    expect(style.glyphs).toBe(`${server.url}/basemap/glyphs/{fontstack}/{range}.pbf`);
    expect(style.sources.openmaptiles.tiles).toEqual([
      `${server.url}/basemap/tiles/{z}/{x}/{y}.pbf`,
    ]);
  });

  it('points at the public address behind a trusted proxy', async () => {
    const { url } = await server.deployment.startInstance({ TRUST_PROXY: '127.0.0.1' });
    const style = await readJson(getBasemap('style/light.json', FORWARDED_HEADERS, url));
    expect(style.glyphs).toMatch(/^https:\/\/dove-va\.example\/basemap\//);
  });

  it('is not stored by shared caches', async () => {
    const { headers } = await getBasemap('style/light.json');
    expect(headers.get('cache-control')).toMatch(/^private/);
  });
});

describe('tiles', () => {
  it('does not contact the provider before a tile is requested', () => {
    expect(pathsRequestedAtStartup).toEqual([]);
  });

  it("relays the provider's tile", async () => {
    const response = await getBasemap(TERMINI_TILE);
    expect(response.headers.get('content-type')).toBe('application/x-protobuf');
    expect(await response.text()).toContain('Via Nazionale');
  });

  it('asks the provider once for a tile that many clients request', async () => {
    const tile = 'tiles/13/4380/3043.pbf';
    await Promise.all(Array.from({ length: 10 }, () => readStatus(getBasemap(tile))));
    expect(server.basemap.requestedPaths.filter((path) => path === `/${tile}`)).toHaveLength(1);
  });

  it('answers 204 where the provider has no tile', async () => {
    expect(await readStatus(getBasemap('tiles/14/8745/6087.pbf'))).toBe(204);
  });

  it('answers 204 far from Rome without asking the provider', async () => {
    expect(await readStatus(getBasemap('tiles/14/100/100.pbf'))).toBe(204);
    expect(server.basemap.requestedPaths).not.toContain('/tiles/14/100/100.pbf');
  });

  it('answers an uncacheable 503 when the provider fails', async () => {
    const BASEMAP = server.basemap.tileJsonUrl.replace('tiles.json', 'missing.json');
    const { url } = await server.deployment.startInstance({ BASEMAP });
    const { status, headers } = await getBasemap(TERMINI_TILE, {}, url);
    expect([status, headers.get('cache-control')]).toEqual([503, 'no-store']);
  });
});

describe('glyphs', () => {
  it('serves the Latin range', async () => {
    const response = await getBasemap('glyphs/Noto%20Sans%20Regular/0-255.pbf');
    expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(50_000);
  });

  it('serves an empty range where the font has no glyphs', async () => {
    const response = await getBasemap('glyphs/Noto%20Sans%20Regular/19968-20223.pbf');
    expect([response.status, await response.text()]).toEqual([200, '']);
  });
});

it.each([
  ['z', 'tiles/15/0/0.pbf'],
  ['x', 'tiles/2/4/0.pbf'],
  ['y', 'tiles/2/0/-1.pbf'],
  ['range', 'glyphs/Noto/1-256.pbf'],
  ['range', 'glyphs/Noto/..%2F0-255.pbf'],
  ['theme', 'style/sepia.json'],
])('answers 400 naming %s for %s', async (field, resource) => {
  const response = await getBasemap(resource);
  expect([response.status, (await response.json()).field]).toEqual([400, field]);
});
