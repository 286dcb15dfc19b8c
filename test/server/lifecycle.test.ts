import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { TERMINI, VILLA_GORDIANI } from '../support/test-city';
import { SERVER_ENTRY_FILE, startNodeProcess } from '../support/test-process';
import { getImportId, postRoute, readStatus } from '../support/test-requests';
import { startTestServer } from '../support/test-server';
import { createTestDatabase } from '../support/test-database';
import { waitUntil } from '../support/wait-until';

let server;

beforeAll(async () => {
  server = await startTestServer({ skipImport: true });
});

afterAll(() => server?.stop());

describe('startup', () => {
  async function expectOneLineFailure(overrides, expectedText) {
    const environment = {
      ...server.deployment.settings,
      HOST: '127.0.0.1',
      PORT: '0',
      ...overrides,
    };
    const { exitCode, output } = await startNodeProcess(
      SERVER_ENTRY_FILE,
      environment,
    ).waitForExit();
    expect(exitCode).toBe(1);
    expect(output.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  }

  it('says to set DATABASE_URL when it is missing', async () => {
    await expectOneLineFailure({ DATABASE_URL: undefined }, 'DATABASE_URL: set it');
  });

  it('says to start PostgreSQL when it does not answer', async () => {
    const DATABASE_URL = `postgresql:///dove_va?host=${server.deployment.directory}`;
    await expectOneLineFailure({ DATABASE_URL }, 'Cannot connect to PostgreSQL; start it');
  });

  it('says to create the database when it does not exist', async () => {
    const { url, name } = server.deployment.database;
    await expectOneLineFailure({ DATABASE_URL: url.replace(name, `${name}_missing`) }, 'createdb');
  });

  it('names PORT when the port is in use', async () => {
    await expectOneLineFailure({ PORT: new URL(server.url).port }, 'check PORT');
  });

  it('names BASEMAP when its file is missing', async () => {
    await expectOneLineFailure({ BASEMAP: 'missing.pmtiles' }, 'BASEMAP: cannot read');
  });

  it('lets two instances start at once on an empty database', async () => {
    const database = await createTestDatabase();
    const startInstance = () => server.deployment.startInstance({ DATABASE_URL: database.url });
    try {
      const instances = await Promise.all([startInstance(), startInstance()]);
      const statuses = instances.map(({ url }) => readStatus(fetch(`${url}/health`)));
      expect(await Promise.all(statuses)).toEqual([200, 200]);
    } finally {
      await database.drop();
    }
  });
});

describe('before the first import', () => {
  it('answers /route with 503 and the reason', async () => {
    const response = await postRoute(server.url);
    expect([response.status, (await response.json()).code]).toEqual([503, 'no_road_graph']);
  });
});

describe('after the first import', () => {
  beforeAll(() => server.deployment.runImport());

  async function listGraphFiles(dataDirectory) {
    const files = await readdir(dataDirectory, { recursive: true });
    return files.filter((file) => file.endsWith('.gph'));
  }

  it('routes without a restart', async () => {
    await waitUntil(async () => (await getImportId(server.url)) !== undefined);
    expect(await readStatus(postRoute(server.url))).toBe(200);
  });

  it('exits with status 0 on SIGTERM and removes its copy of the road graph', async () => {
    const DATA_DIR = `${server.deployment.directory}/stopped`;
    const instance = await server.deployment.startInstance({ DATA_DIR });
    expect(await listGraphFiles(DATA_DIR)).not.toHaveLength(0);
    expect(await instance.stop()).toBe(0);
    expect(await listGraphFiles(DATA_DIR)).toEqual([]);
  });

  it('completes a route request that is in flight at SIGTERM', async () => {
    const instance = await server.deployment.startInstance();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const routeRequest = request(`${instance.url}/route`, { method: 'POST', headers });
    await once(routeRequest, 'continue');
    const exitCode = instance.stop();
    await waitUntil(() =>
      fetch(`${instance.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    routeRequest.end(
      JSON.stringify({ origin: TERMINI, destination: VILLA_GORDIANI, mode: 'walk' }),
    );
    const [response] = await once(routeRequest, 'response');
    response.resume();
    expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  });

  it('removes the road graph of a killed instance at the next start', async () => {
    const DATA_DIR = `${server.deployment.directory}/killed`;
    await (await server.deployment.startInstance({ DATA_DIR })).stop('SIGKILL');
    const [staleFile] = await listGraphFiles(DATA_DIR);
    await server.deployment.startInstance({ DATA_DIR });
    expect(staleFile).toBeDefined();
    expect(await listGraphFiles(DATA_DIR)).not.toContain(staleFile);
  });
});
