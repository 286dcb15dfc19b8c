import { VILLA_GORDIANI } from '../support/test-city';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

let server;
beforeEach(async () => (server = await startTestServer({ skipImport: true })));
afterEach(() => server.stop());

async function fetchCentreAddress(url) {
  const { lat, lon } = VILLA_GORDIANI;
  const response = await fetch(`${url}/points?lat=${lat}&lon=${lon}&stream=bulky`);
  return (await response.json())[0].address;
}

function storeChangedAddress(versionOffset) {
  return server.deployment.database.query(
    `update ama_centres set content_version = content_version + $1,
       centres = replace(centres::text, 'Via Teano 38', 'Via di Prova 1')::json`,
    [versionOffset],
  );
}

test('a running instance serves the centres that a newer build stored', async () => {
  expect(await fetchCentreAddress(server.url)).toBe('Via Teano 38');
  await storeChangedAddress(1);
  await waitUntil(async () => (await fetchCentreAddress(server.url)) === 'Via di Prova 1');
});

test('an older build does not replace the stored centres', async () => {
  await storeChangedAddress(1);
  const instance = await server.deployment.startInstance();
  expect(await fetchCentreAddress(instance.url)).toBe('Via di Prova 1');
});

test('a newer build replaces the stored centres', async () => {
  await storeChangedAddress(-1);
  const instance = await server.deployment.startInstance();
  expect(await fetchCentreAddress(instance.url)).toBe('Via Teano 38');
});
