import {
  expect,
  GRANTED_LOCATION,
  openFirstResult,
  searchFor,
  test,
  waitForInstallation,
} from './fixtures';
import { openScreen, SCREENS } from './screens';

const POSITION = { latitude: 41.901234, longitude: 12.501876 };
const SEARCH_TEXT = 'pannolini';
const ADDRESS_TEXT = 'nazionale';

/** Headers that a browser sets by itself, and those that the app sets. */
const EXPECTED_HEADER_PATTERN =
  /^(accept(-encoding|-language)?|cache-control|connection|content-(length|type)|host|if-(none-match|modified-since)|origin|pragma|referer|sec-.+|service-worker|upgrade-insecure-requests|user-agent)$/;

test.describe.configure({ mode: 'default' });

const requests = [];
let cookies;

function listRequests(pathname) {
  return requests.filter(({ url }) => url.pathname === pathname);
}

function listPathsThatCarry(text) {
  return [
    ...new Set(
      requests
        .filter((request) => JSON.stringify(request).includes(text))
        .map(({ url }) => url.pathname),
    ),
  ];
}

test.beforeAll('record a journey through every screen', async ({ browser, server }) => {
  test.setTimeout(600_000);
  const context = await browser.newContext({
    ...GRANTED_LOCATION,
    geolocation: POSITION,
    baseURL: server.url,
    serviceWorkers: 'allow',
  });
  context.on('request', async (request) => {
    const record = {
      url: new URL(request.url()),
      body: request.postData(),
      headers: request.headers(),
    };
    if (record.url.protocol !== 'blob:') requests.push(record);
    // Only this call reports cookies. It fails for a request that a navigation cancelled.
    record.headers = await request.allHeaders().catch(() => record.headers);
    record.isServedLocally = (await request.response().catch(() => null))?.fromServiceWorker();
  });
  const page = await context.newPage();
  await page.goto('/');
  await waitForInstallation(page);
  await openFirstResult(page, SEARCH_TEXT);
  await page.getByRole('button', { name: 'Add bookmark' }).click();
  for (const screen of SCREENS) await openScreen(page, screen);
  await page.goto('/districts');
  await searchFor(page, `via ${ADDRESS_TEXT}`);
  await page.getByRole('button', { name: 'Via Nazionale' }).first().click();
  await page.getByRole('button', { name: 'Set as favourite' }).click();
  cookies = await context.cookies();
  await context.close();
});

test('every request goes to one host', ({ server }) => {
  expect([...new Set(requests.map(({ url }) => url.origin))]).toEqual([server.url]);
});

test('no cookie is set', () => {
  expect(cookies).toEqual([]);
});

test('no request has a cookie or a custom header', () => {
  const headers = requests.flatMap((request) => Object.entries(request.headers));
  expect(
    headers.filter(([name, value]) => value !== '' && !EXPECTED_HEADER_PATTERN.test(name)),
  ).toEqual([]);
});

test('no referrer tells the server which screen is open', ({ server }) => {
  const referrers = requests
    .filter(({ isServedLocally }) => !isServedLocally)
    .map(({ headers }) => headers.referer);
  expect(referrers.filter((referrer) => referrer && referrer !== `${server.url}/`)).toEqual([]);
});

test('API requests have only their documented parameters', () => {
  const listParameters = (pathname) =>
    new Set(listRequests(pathname).flatMap(({ url }) => [...url.searchParams.keys()]));
  expect(listParameters('/points')).toEqual(new Set(['lat', 'lon', 'radius', 'stream']));
  expect(listParameters('/geocode')).toEqual(new Set(['q', 'limit']));
  expect(listParameters('/content')).toEqual(new Set());
  expect(Object.keys(JSON.parse(listRequests('/route')[0].body)).sort()).toEqual([
    'destination',
    'language',
    'mode',
    'origin',
  ]);
});

test('search text never leaves the device', () => {
  expect(listPathsThatCarry(SEARCH_TEXT)).toEqual([]);
});

test('the exact position is only in route requests', () => {
  expect(listPathsThatCarry('41.901')).toEqual(['/route']);
});

test('address text is only in geocoder requests', () => {
  expect(listPathsThatCarry(ADDRESS_TEXT)).toEqual(['/geocode']);
});

test('content is checked once, with a tag that names only its format and version', () => {
  expect(listRequests('/content').map(({ headers }) => headers['if-none-match'])).toEqual([
    expect.stringMatching(/^W\/"\d+-\d+"$/),
  ]);
});

test("the server's log holds no position, address text or IP address", ({ server }) => {
  const log = server.instance.getOutput();
  expect(log).toContain('/geocode');
  expect(log).not.toMatch(/41\.9012|12\.5018|nazionale|127\.0\.0\.1/i);
});
