import { boundariesResponseSchema } from '@dove-va/contract/src/boundaries';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { routeResponseSchema } from '@dove-va/contract/src/route';
import polyline from '@mapbox/polyline';
import { TERMINI, VILLA_GORDIANI } from '../support/test-city';
import { BATTERY_CONTAINER_COUNT, HOUSE_NUMBERS } from '../support/test-extract';
import { getGeocode, getPoints, postRoute, readJson } from '../support/test-requests';
import { startTestServer } from '../support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server?.stop());

describe('imported data', () => {
  it('serves every battery container in the radius, not only 20', async () => {
    const points = await readJson(getPoints(server.url, { stream: 'batteries' }));
    expect(points.filter(({ kind }) => kind === 'container')).toHaveLength(BATTERY_CONTAINER_COUNT);
  });

  it('serves a pharmacy with its OSM id, address and hours', async () => {
    expect((await readJson(getPoints(server.url)))[0]).toEqual({
      id: expect.stringMatching(/^node\/\d+$/),
      kind: 'pharmacy',
      name: 'Farmacia Diurna',
      address: 'Via Nazionale 2',
      lat: 41.9011,
      lon: 12.5,
      streams: ['medicines'],
      openingHours: 'Mo-Sa 08:30-19:30',
    });
  });

  it.each(['medicines', 'bulky'])('serves no excluded site for %s', async (stream) => {
    const points = await readJson(getPoints(server.url, { stream, radius: 25_000 }));
    expect(points).not.toHaveLength(0);
    expect(points.filter(({ name }) => name?.includes('Esclus'))).toEqual([]);
  });

  it('geocodes a house number', async () => {
    const [result] = await readJson(getGeocode(server.url, 'Via Nazionale, 100'));
    expect(result).toMatchObject(HOUSE_NUMBERS['100']);
  });

  it('serves the boundaries of the municipi for shared caches', async () => {
    const response = await fetch(`${server.url}/boundaries`);
    const { features } = boundariesResponseSchema.parse(await response.json());
    expect(features.map(({ properties }) => properties.districtId)).toEqual([1, 2, 4, 5, 7]);
    expect(response.headers.get('cache-control')).toBe('public, max-age=3600');
  });
});

describe('POST /route', () => {
  it('follows the street grid, in metres', async () => {
    const route = routeResponseSchema.parse(await readJson(postRoute(server.url)));
    expect(route.distanceM).toBeCloseTo(5127, -2);
    const stepsM = route.steps.reduce((sum, { distanceM }) => sum + distanceM, 0);
    expect(stepsM).toBeCloseTo(route.distanceM, -1);
  });

  it('draws a precision-5 polyline from the origin to the destination', async () => {
    const route = await readJson(postRoute(server.url));
    const positions = polyline.decode(route.polyline, 5).map(([lat, lon]) => ({ lat, lon }));
    expect(computeDistanceM(positions[0], TERMINI)).toBeLessThan(5);
    expect(computeDistanceM(positions.at(-1), VILLA_GORDIANI)).toBeLessThan(50);
  });

  it('times a walk at about 5 km/h', async () => {
    const { distanceM, durationS } = await readJson(postRoute(server.url, { mode: 'walk' }));
    expect((distanceM / durationS) * 3.6).toBeCloseTo(5, 0);
  });

  it.each([
    [undefined, /^Guida verso/],
    ['en', /^Drive /],
  ])('gives steps for language %s', async (language, expectedText) => {
    const { steps } = await readJson(postRoute(server.url, { language }));
    expect(steps[0].text).toMatch(expectedText);
  });

  it('gives length 0 when the origin is the destination', async () => {
    expect((await readJson(postRoute(server.url, { destination: TERMINI }))).distanceM).toBe(0);
  });

  it.each([
    ['1 km from the nearest road', { lat: 41.901, lon: 12.4695 }],
    ['on another continent', { lat: -33.9, lon: 151.2 }],
  ])('refuses an origin %s', async (_description, origin) => {
    const response = await postRoute(server.url, { origin });
    expect([response.status, (await response.json()).code]).toEqual([422, 'no_road_nearby']);
  });

  it.each([
    ['origin.lat', { origin: { lat: '41.9', lon: 12.5 } }],
    ['destination', { destination: null }],
    ['mode', { mode: 'fly' }],
    ['language', { language: 'de' }],
  ])('answers 400 naming %s', async (field, fields) => {
    const response = await postRoute(server.url, fields);
    expect([response.status, (await response.json()).field]).toEqual([400, field]);
  });

  it('forbids caching', async () => {
    expect((await postRoute(server.url)).headers.get('cache-control')).toBe('no-store');
  });
});

describe('GET /openapi.json', () => {
  it('lists every endpoint', async () => {
    const { paths } = await readJson(fetch(`${server.url}/openapi.json`));
    expect(Object.keys(paths).sort()).toEqual([
      '/basemap/glyphs/{fontstack}/{range}.pbf',
      '/basemap/style/{theme}.json',
      '/basemap/tiles/{z}/{x}/{y}.pbf',
      '/boundaries',
      '/content',
      '/geocode',
      '/health',
      '/points',
      '/route',
    ]);
  });

  it('gives the limits and required parameters of the schemas', async () => {
    const { paths } = await readJson(fetch(`${server.url}/openapi.json`));
    expect(paths['/points'].get.parameters).toMatchObject([
      { name: 'lat', required: true, schema: { type: 'number', maximum: 90 } },
      { name: 'lon', required: true },
      { name: 'radius', required: false, schema: { maximum: 30_000 } },
      { name: 'stream', required: true },
    ]);
  });
});
