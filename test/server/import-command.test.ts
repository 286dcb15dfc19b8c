import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { createTestElements, writeTestExtract } from '../support/test-extract';
import { startLoopbackServer } from '../support/test-http-server';
import { postRoute, readStatus } from '../support/test-requests';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

let server;
let deployment;
let mirror;
let extractBytes;

beforeAll(async () => {
  server = await startTestServer();
  deployment = server.deployment;
  extractBytes = await readFile(deployment.extractFile);
  mirror = await startLoopbackServer(({ url }, response) => {
    if (url === '/missing') return response.writeHead(404).end();
    response.writeHead(200, { 'content-length': extractBytes.length });
    if (url === '/complete') return response.end(extractBytes);
    response.write(extractBytes.subarray(0, 500), () => response.destroy());
  });
});

afterAll(() => Promise.all([server?.stop(), mirror?.stop()]));

describe('a failed import', () => {
  async function expectUnchangedData(runFailingImport) {
    const rowsBefore = await deployment.database.dumpRows();
    await runFailingImport();
    expect(await deployment.database.dumpRows()).toEqual(rowsBefore);
    expect(await readStatus(postRoute(server.url))).toBe(200);
  }

  function expectRejection(source, expectedMessage) {
    return expectUnchangedData(() =>
      expect(deployment.runImport(source)).rejects.toThrow(expectedMessage),
    );
  }

  it.each([
    ['a truncated file', (bytes) => bytes.subarray(0, -20), 'truncated'],
    ['a file with corrupt bytes', (bytes) => Buffer.from(bytes).fill(0, 300, 400), 'damaged'],
    ['an empty file', () => '', 'empty'],
    ['an HTML page', () => '<!doctype html><title>Sign in</title>', 'not in .osm.pbf format'],
  ])('keeps the old data after %s', async (_description, damageBytes, expectedMessage) => {
    const file = path.join(deployment.directory, 'damaged.osm.pbf');
    await writeFile(file, damageBytes(extractBytes));
    await expectRejection(file, expectedMessage);
  });

  it('keeps the old data after an extract of another region', async () => {
    const file = path.join(deployment.directory, 'milan.osm.pbf');
    const elements = createTestElements();
    for (const element of elements) {
      if (element.type === 'node') element.lat += 3.5;
      if (element.tags?.name === 'Roma') element.tags.name = 'Milano';
    }
    await writeTestExtract(file, elements);
    await expectRejection(file, 'another region');
  });

  it('keeps the old data after a missing file', async () => {
    await expectRejection(path.join(deployment.directory, 'missing.osm.pbf'), 'no such file');
  });

  it.each(['/missing', '/interrupted'])('keeps the old data after the download %s', async (url) => {
    await expectRejection(mirror.url + url, 'Cannot download');
  });

  it('keeps the old data after a kill halfway through saving', async () => {
    // The import writes this table last, so it blocks with every other table already replaced.
    const lockHolder = new Client(deployment.database.url);
    await lockHolder.connect();
    await lockHolder.query('begin; lock table road_graph_tiles in exclusive mode');
    const blockedLocksQuery = `select from pg_locks where not granted and relation = 'road_graph_tiles'::regclass`;
    await expectUnchangedData(async () => {
      const importProcess = deployment.startImport();
      await waitUntil(async () => (await deployment.database.query(blockedLocksQuery)).length > 0);
      await importProcess.stop('SIGKILL');
      await lockHolder.end();
    });
  });
});

describe('a successful import', () => {
  it('downloads a URL and reports what it kept and left out', async () => {
    const output = await deployment.runImport(`${mirror.url}/complete`);
    expect(output).toContain('Imported 34 points, 50 street segments, 5 house numbers');
    expect(output).toContain('Left out 2: outside Rome');
    expect(output).toContain('Left out Municipio XV: no complete boundary');
  });

  it('resolves a relative path against the directory where npm was invoked', async () => {
    const relativePath = path.basename(deployment.extractFile);
    const importProcess = deployment.startImport(relativePath, { INIT_CWD: deployment.directory });
    expect((await importProcess.waitForExit()).exitCode).toBe(0);
  });
});
