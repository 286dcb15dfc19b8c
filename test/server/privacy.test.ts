import { readStatus } from '../support/test-requests';
import { startTestServer } from '../support/test-server';

const HOME = { lat: 41.897531, lon: 12.508642 };
const CLIENT_ADDRESS = '203.0.113.77';
const ROUTE_BODY = JSON.stringify({
  origin: HOME,
  destination: { lat: 41.889, lon: 12.5478 },
  mode: 'walk',
});

/** Path, body and expected status of requests that each carry a position or an address. */
const REQUESTS = [
  [`/points?lat=${HOME.lat}&lon=${HOME.lon}&stream=batteries`, undefined, 200],
  [`/points?lat=${HOME.lat}&lon=${HOME.lon}&stream=Nazionale`, undefined, 400],
  ['/geocode?q=Via+Nazionale+100', undefined, 200],
  ['/geocode?q=Via+Nazionale+100&limit=0', undefined, 400],
  ['/geocode/Via%20Nazionale', undefined, 404],
  ['/geocode/Nazionale%zz', undefined, 400],
  [`/geocode?q=${'Nazionale'.repeat(2000)}`, undefined, 431],
  ['/route', ROUTE_BODY, 200],
  ['/route', ROUTE_BODY.slice(0, -1), 400],
  ['/route', ROUTE_BODY.replace('41.889', '41.7'), 422],
  ['/route', ROUTE_BODY.padEnd(3000), 413],
  ['/basemap/tiles/14/8761/6088.pbf', undefined, 503],
];

let server;
let rowsBefore;
let log;
const statuses = [];

beforeAll(async () => {
  server = await startTestServer();
  const instance = await server.deployment.startInstance({
    TRUST_PROXY: '127.0.0.1',
    BASEMAP: server.basemap.tileJsonUrl.replace('tiles.json', 'missing.json'),
  });
  rowsBefore = await server.deployment.database.dumpRows();
  const headers = { 'x-forwarded-for': CLIENT_ADDRESS, 'content-type': 'application/json' };
  for (const [path, body] of REQUESTS) {
    statuses.push(
      await readStatus(
        fetch(instance.url + path, { method: body ? 'POST' : 'GET', headers, body }),
      ),
    );
  }
  await instance.stop();
  log = instance.getOutput();
});

afterAll(() => server?.stop());

describe('after successful and failed requests', () => {
  it('has exercised each kind of reply', () => {
    expect(statuses).toEqual(REQUESTS.map(([, , status]) => status));
  });

  it('has logged route patterns', () => {
    expect(log).toContain('"route":"/basemap/tiles/:z/:x/:y.pbf","status":503');
  });

  it.each([
    ['position', /41\.[78]|12\.5/],
    ['address text', /nazionale/i],
    ['IP address', /\d+\.\d+\.\d+\.\d+/],
    ['tile address', /8761\D+6088/],
  ])('has logged no %s', (_description, pattern) => {
    expect(log).not.toMatch(pattern);
  });

  it('has written nothing to the database', async () => {
    expect(await server.deployment.database.dumpRows()).toEqual(rowsBefore);
  });
});
