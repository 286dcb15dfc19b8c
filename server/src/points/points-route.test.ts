import { gunzipSync } from 'node:zlib';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { pointsResponseSchema } from '@dove-va/contract/src/points';
import fc from 'fast-check';
import { createOsmPoint, createTestApp, createTestSnapshot } from '../../../test/support/test-app';
import { registerPointsRoute } from './points-route';

const CELL_QUERY = { lat: 41.905, lon: 12.505, stream: 'medicines' };

async function createPointsClient(mapData?) {
  const { app } = await createTestApp();
  const snapshot = await createTestSnapshot(mapData);
  registerPointsRoute(app, () => snapshot);
  return (query = {}, headers = {}) =>
    app.inject({ url: '/points', query: { ...CELL_QUERY, ...query }, headers });
}

describe('GET /points', () => {
  it("lists AMA's centres before any import", async () => {
    const getPoints = await createPointsClient();
    const response = await getPoints({ lat: 41.889, lon: 12.547, stream: 'batteries' });
    const [nearestPoint] = pointsResponseSchema.parse(response.json());
    expect(nearestPoint).toMatchObject({ id: 'ama/villa-gordiani', address: 'Via Teano 38' });
  });

  it('returns exactly the points in the radius, nearest first', async () => {
    const position = fc.record({
      lat: fc.noBias(fc.integer({ min: 41_700_000, max: 42_100_000 })).map((value) => value / 1e6),
      lon: fc.noBias(fc.integer({ min: 12_300_000, max: 12_700_000 })).map((value) => value / 1e6),
    });
    const points = fc
      .sample(position, { seed: 1, numRuns: 200 })
      .map((fields, index) => createOsmPoint({ id: `node/${index}`, ...fields }));
    const getPoints = await createPointsClient({ points });
    const radii = fc.integer({ min: 1, max: 30_000 });
    const property = fc.asyncProperty(position, radii, async (origin, radius) => {
      const expectedPoints = points
        .filter((point) => computeDistanceM(origin, point) <= radius)
        .sort((a, b) => computeDistanceM(origin, a) - computeDistanceM(origin, b));
      expect((await getPoints({ ...origin, radius })).json()).toEqual(expectedPoints);
    });
    await fc.assert(property, { seed: 2, numRuns: 40 });
  });

  it.each([{ radius: 100 }, { stream: 'garden' }, { lat: 41.705 }, { lon: 12.805 }])(
    'does not answer %j from the cached reply to another query',
    async (query) => {
      const getPoints = await createPointsClient({ points: [createOsmPoint()] });
      expect((await getPoints()).json()).toHaveLength(1);
      expect((await getPoints(query)).json()).toEqual([]);
    },
  );

  it('sends the same list gzipped to a client that accepts it', async () => {
    const getPoints = await createPointsClient({ points: [createOsmPoint()] });
    const plainResponse = await getPoints({}, { 'accept-encoding': 'gzip;q=0' });
    const gzippedResponse = await getPoints({}, { 'accept-encoding': 'br, gzip' });
    expect(gzippedResponse.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(gzippedResponse.rawPayload).toString()).toBe(plainResponse.body);
  });

  it('lets shared caches keep a reply for an hour', async () => {
    const getPoints = await createPointsClient({ points: [] });
    expect((await getPoints()).headers).toMatchObject({
      'cache-control': 'public, max-age=3600',
      vary: 'accept-encoding',
    });
  });

  it('does not let caches keep a reply from before the first import', async () => {
    const getPoints = await createPointsClient();
    expect((await getPoints()).headers['cache-control']).toBe('public, max-age=0');
  });

  it.each([
    ['lat', ''],
    ['lat', '91'],
    ['lat', '41,9'],
    ['lat', ['41.9', '42']],
    ['lon', 'NaN'],
    ['lon', 'Infinity'],
    ['lon', '0x10'],
    ['radius', '0'],
    ['radius', '30001'],
    ['stream', 'paper'],
  ])('answers 400 naming %s when it is %j', async (field, value) => {
    const getPoints = await createPointsClient();
    const response = await getPoints({ [field]: value });
    expect(response.statusCode).toBe(400);
    expect(response.json()).toMatchObject({ code: 'invalid_request', field });
  });
});
