import { PALETTES, THEMES } from '@dove-va/server/src/basemap/style/palette';
import {
  CENTRE_PATH,
  countMapPixels,
  findMapPixels,
  getMap,
  getRows,
  MAX_PIN_PIXEL_COUNT,
} from './finder-helpers';
import { expect, GRANTED_LOCATION, test } from './fixtures';

const ORIGIN_COLOUR = '#1A73E8';
const PIN_COLOUR = '#211C19';

test.use(GRANTED_LOCATION);

async function openMap(page) {
  await page.goto('/centres?stream=medicines');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
}

for (const theme of THEMES) {
  test(`the ${theme} map draws roads and the resident's position`, async ({ page }) => {
    await page.emulateMedia({ colorScheme: theme });
    await openMap(page);
    await expect.poll(() => countMapPixels(page, PALETTES[theme].majorRoad)).toBeGreaterThan(500);
    await expect.poll(() => countMapPixels(page, ORIGIN_COLOUR)).toBeGreaterThan(50);
  });
}

test("the detail's map draws the router's route", async ({ page }) => {
  await page.goto(CENTRE_PATH);
  await expect.poll(() => countMapPixels(page)).toBeGreaterThan(2 * MAX_PIN_PIXEL_COUNT);
});

test('a tapped pin leads to its detail', async ({ page }) => {
  await openMap(page);
  await expect.poll(() => countMapPixels(page, PIN_COLOUR)).toBeGreaterThan(1_000);
  await getMap(page).click({ position: (await findMapPixels(page, PIN_COLOUR)).at(-1) });
  await getRows(page).click();
  await expect(page.getByRole('heading', { name: 'Container' })).toBeVisible();
});

test('the list loads neither the map library nor a stylesheet', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/centres');
  await expect(getRows(page).first()).toBeVisible();
  expect(urls.filter((url) => /map-view|maplibre|basemap|\.css/.test(url))).toEqual([]);
});

test('a wide screen has the map beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/centres');
  const row = await getRows(page).first().boundingBox();
  expect((await getMap(page).boundingBox()).x).toBeGreaterThanOrEqual(row.x + row.width);
});

test('failing tiles are reported, and the map recovers on request', async ({ page, context }) => {
  await context.route('**/basemap/tiles/**', (route) => route.fulfill({ status: 503 }));
  await openMap(page);
  await expect(page.getByText('The map did not load')).toBeVisible();
  expect(await countMapPixels(page, PALETTES.light.majorRoad)).toBe(0);

  await context.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => countMapPixels(page, PALETTES.light.majorRoad)).toBeGreaterThan(500);
});

for (const urlPattern of ['**/map-view-*.js', '**/maplibre-gl-worker.mjs', '**/basemap/style/*']) {
  test(`the detail works when ${urlPattern} fails to load`, async ({ page, context }) => {
    await context.route(urlPattern, (route) => route.abort());
    await page.goto(CENTRE_PATH);
    await expect(page.getByText(/km by car/)).toBeVisible();
    await expect(page.getByText('The map did not load')).toBeVisible({ timeout: 40_000 });
  });
}

test('the detail works without WebGL', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    };
  });
  await page.goto(CENTRE_PATH);
  await expect(page.getByText('This browser cannot draw the map')).toBeVisible();
  await expect(page.getByText(/km by car/)).toBeVisible();
});
