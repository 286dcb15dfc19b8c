import { MAX_PENDING_ROUTES } from '@dove-va/server/src/routing/router';
import { execFileSync } from 'node:child_process';
import { createTestElements, writeTestExtract } from '../support/test-extract';
import {
  getGeocode,
  getImportId,
  getPoints,
  postRoute,
  readJson,
  readStatus,
} from '../support/test-requests';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

/** Over 1 km from any road of the test city. */
const NEW_ROAD_END = { lat: 41.835, lon: 12.4818 };

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server?.stop());

/** Requests each data endpoint of `serverUrls` in a loop during `action`; returns the statuses. */
async function collectStatusesDuring(serverUrls, action) {
  const statuses = new Set();
  let isRunning = true;
  const senders = [getPoints, postRoute, (url) => getGeocode(url, 'via nazionale 10')];
  const loops = serverUrls.flatMap((url) =>
    senders.map(async (sendRequest) => {
      while (isRunning) statuses.add(await readStatus(sendRequest(url)).catch(String));
    }),
  );
  await action().finally(() => (isRunning = false));
  await Promise.all(loops);
  return [...statuses];
}

/** Imports the test city plus a road and a pharmacy, and waits until `serverUrls` serve it. */
async function importExtendedCity(serverUrls) {
  const elements = createTestElements(({ addNode, addWay }) => {
    const southWestJunctionId = 1;
    addWay([southWestJunctionId, addNode(NEW_ROAD_END)], {
      highway: 'primary',
      name: 'Via Aggiunta',
    });
    addNode(NEW_ROAD_END, { amenity: 'pharmacy', name: 'Farmacia Aggiunta' });
  });
  const oldImportId = await getImportId(server.url);
  await writeTestExtract(server.deployment.extractFile, elements);
  await server.deployment.runImport();
  for (const url of serverUrls)
    await waitUntil(async () => (await getImportId(url)) !== oldImportId);
}

async function expectExtendedCity(url) {
  expect((await readJson(getPoints(url))).map(({ name }) => name)).toContain('Farmacia Aggiunta');
  expect((await readJson(getGeocode(url, 'via aggiunta')))[0].label).toContain('Via Aggiunta');
  expect(await readStatus(postRoute(url, { destination: NEW_ROAD_END }))).toBe(200);
}

describe('an import during load', () => {
  it('fails no request, and reaches instances with separate disks', async () => {
    const DATA_DIR = `${server.deployment.directory}/other-disk`;
    const urls = [server.url, (await server.deployment.startInstance({ DATA_DIR })).url];
    expect(await readStatus(postRoute(server.url, { destination: NEW_ROAD_END }))).toBe(422);
    expect(await collectStatusesDuring(urls, () => importExtendedCity(urls))).toEqual([200]);
    for (const url of urls) await expectExtendedCity(url);
  });
});

describe('a PostgreSQL outage', () => {
  async function causeOutage() {
    const { name, queryMaintenanceDatabase } = server.deployment.database;
    await queryMaintenanceDatabase(`alter database ${name} allow_connections false`);
    await queryMaintenanceDatabase(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await waitUntil(() => server.instance.getOutput().includes('Map data refresh failed'));
    await queryMaintenanceDatabase(`alter database ${name} allow_connections true`);
  }

  it('fails no request', async () => {
    expect(await collectStatusesDuring([server.url], causeOutage)).toEqual([200]);
  });

  it('does not stop the server from following later imports', async () => {
    await causeOutage();
    await importExtendedCity([server.url]);
    await expectExtendedCity(server.url);
  });
});

describe('a stalled routing worker', () => {
  let workerPid;
  let routeResponses;
  let shedResponse;

  beforeEach(async () => {
    const pgrepArguments = ['-P', String(server.instance.pid), '-f', 'routing-worker'];
    workerPid = Number(execFileSync('pgrep', pgrepArguments));
    process.kill(workerPid, 'SIGSTOP');
    routeResponses = Array.from({ length: MAX_PENDING_ROUTES + 1 }, () => postRoute(server.url));
    shedResponse = await Promise.race(routeResponses);
  });

  async function signalWorker(signal) {
    process.kill(workerPid, signal);
    return (await Promise.all(routeResponses.map(readStatus))).sort();
  }

  it('sheds routes past the queue limit with 503 and Retry-After, and completes the others', async () => {
    expect(await signalWorker('SIGCONT')).toEqual([...Array(MAX_PENDING_ROUTES).fill(200), 503]);
    expect(shedResponse.headers.get('retry-after')).toBe('1');
  });

  it('answers /points while the route queue is full', async () => {
    const status = await readStatus(getPoints(server.url));
    await signalWorker('SIGCONT');
    expect(status).toBe(200);
  });

  it('fails the pending routes with 503 if the worker dies, then starts another', async () => {
    expect(new Set(await signalWorker('SIGKILL'))).toEqual(new Set([503]));
    expect(await readStatus(postRoute(server.url))).toBe(200);
  });
});

describe("a platform that cannot load Valhalla's binary", () => {
  const WITHOUT_ADDONS = { NODE_OPTIONS: '--no-addons' };

  it('refuses only routes', async () => {
    const { url } = await server.deployment.startInstance(WITHOUT_ADDONS);
    expect((await readJson(postRoute(url))).code).toBe('routing_unsupported');
    expect(await readStatus(getPoints(url))).toBe(200);
  });

  it('imports everything but the road graph', async () => {
    const { output } = await server.deployment.startImport(undefined, WITHOUT_ADDONS).waitForExit();
    expect(output).toMatch(/Skipping the road graph.*Imported 34 points/s);
  });
});
