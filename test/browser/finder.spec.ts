import { VILLA_GORDIANI } from '../support/test-city';
import {
  captureNavigationUrl,
  CENTRE_PATH,
  countMapPixels,
  getRows,
  MAX_PIN_PIXEL_COUNT,
  readDistancesKm,
  selectAddress,
} from './finder-helpers';
import { expect, GRANTED_LOCATION, openFirstResult, openTab, test } from './fixtures';

test.use(GRANTED_LOCATION);

function expectAscending(values) {
  expect(values).toEqual(values.toSorted((first, second) => first - second));
}

test('Acceptance check 5: Nearest point with location', async ({ page }) => {
  await page.goto('/');
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Find nearest point' }).click();

  await expect(page.getByRole('radio', { name: 'Batteries' })).toBeChecked();
  await expect.poll(() => readDistancesKm(page)).toHaveLength(20);
  expectAscending(await readDistancesKm(page));
});

test.describe('without the location permission', () => {
  test.use({ permissions: [] });

  test('Acceptance check 6: Location denied', async ({ page }) => {
    await page.goto('/centres');
    await expect(page.getByText('Enter an address to sort by distance')).toBeVisible();
    await selectAddress(page, 'Via Teano');

    await expect(getRows(page).first()).toContainText(/Villa Gordiani\d\.\d km/);
    expectAscending(await readDistancesKm(page));
    const preferences = await page.evaluate(() => localStorage.getItem('dove-va/preferences'));
    expect(JSON.parse(preferences).state.manualOrigin).toEqual({
      label: expect.stringContaining('Via Teano'),
      lat: expect.closeTo(41.889, 2),
      lon: expect.any(Number),
    });
  });
});

test('Acceptance check 7: Offline with cache', async ({ page, context }) => {
  await page.goto('/centres?stream=medicines');
  await expect(getRows(page).first()).toContainText('Farmacia Diurna');
  await page.goto('/info');
  await expect(page.getByText('General rules')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Centres');
  await page.getByRole('radio', { name: 'Medicines' }).click();

  await expect(page.getByText('Offline – showing saved points')).toBeVisible();
  await expect(getRows(page).first()).toContainText('Farmacia Diurna');
});

test('Acceptance check 8: Navigation handoff', async ({ page }) => {
  await page.goto('/centres');
  await getRows(page).filter({ hasText: 'Villa Gordiani' }).click();
  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect(page.getByText(/km on foot/)).toBeVisible();

  const url = await captureNavigationUrl(page);
  expect(url.origin + url.pathname).toBe('https://www.google.com/maps/dir/');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    api: '1',
    destination: `${VILLA_GORDIANI.lat},${VILLA_GORDIANI.lon}`,
    travelmode: 'walking',
    dir_action: 'navigate',
  });
});

test('Acceptance check 9: Route service fails', async ({ page }) => {
  await page.route('**/route', (route) => route.fulfill({ status: 503 }));
  await page.goto(CENTRE_PATH);

  await expect(page.getByText('Route unavailable')).toBeVisible();
  await expect(page.getByText('4.0 km in a straight line')).toBeVisible();
  await expect.poll(() => countMapPixels(page)).toBeGreaterThan(200);
  expect(await countMapPixels(page)).toBeLessThan(MAX_PIN_PIXEL_COUNT);
  expect((await captureNavigationUrl(page)).searchParams.get('travelmode')).toBe('driving');
});

test('an item sets the filter when the Centres tab is already on a detail page', async ({
  page,
}) => {
  await page.goto('/centres?stream=medicines');
  await getRows(page).first().click();
  await openTab(page, 'Search');
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Find nearest point' }).click();
  await expect(page.getByRole('radio', { name: 'Batteries' })).toBeChecked();
});

test('an item sets its filter again after the resident changed it', async ({ page }) => {
  await page.goto('/');
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Find nearest point' }).click();
  await page.getByRole('radio', { name: 'Medicines' }).click();
  await openTab(page, 'Search');
  await page.getByRole('button', { name: 'Find nearest point' }).click();
  await expect(page.getByRole('radio', { name: 'Batteries' })).toBeChecked();
});

test('the filter is kept across a visit to another tab', async ({ page }) => {
  await page.goto('/centres?stream=batteries');
  await page.getByRole('radio', { name: 'Medicines' }).click();
  await openTab(page, 'Info');
  await openTab(page, 'Centres');
  await expect(page.getByRole('radio', { name: 'Medicines' })).toBeChecked();
});

test("a pharmacy's page survives a reload", async ({ page }) => {
  await page.goto('/centres?stream=medicines');
  await getRows(page).first().click();
  await expect(page).toHaveURL(/\/centres\/node\/\d+/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Farmacia Diurna' })).toBeVisible();
});

test('rows stay in reading order after the filter changes', async ({ page }) => {
  await page.goto('/centres?stream=batteries');
  await expect(getRows(page)).toHaveCount(20);
  await page.getByRole('radio', { name: 'Medicines' }).click();
  await expect(getRows(page).first()).toContainText('Farmacia Diurna');
  await page.getByRole('radio', { name: 'Batteries' }).click();
  await expect(getRows(page)).toHaveCount(20);
  expectAscending(await readDistancesKm(page));
});

test('the Enter key opens a row', async ({ page }) => {
  await page.goto('/centres?stream=medicines');
  await getRows(page).first().press('Enter');
  await expect(page.getByRole('heading', { name: 'Farmacia Diurna' })).toBeVisible();
});

test('far from Rome the search widens once and finds nothing', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 45.46, longitude: 9.19 });
  const radii = [];
  await page.route('**/points?*', (route) => {
    radii.push(new URL(route.request().url()).searchParams.get('radius'));
    return route.continue();
  });
  await page.goto('/centres');
  await expect(page.getByText('No points nearby for this waste type')).toBeVisible();
  expect(radii).toEqual(['10800', '25800']);
});

test('a blocked pop-up shows the steps in the app', async ({ page }) => {
  await page.addInitScript(() => (window.open = () => null));
  await page.goto(CENTRE_PATH);
  await page.getByRole('button', { name: 'Navigate' }).click();
  await expect(page.getByRole('list', { name: 'Directions' })).toContainText(/Via/);
});

test('the device stores the cell, not the position', async ({ page }) => {
  await page.goto('/centres');
  await expect(getRows(page).first()).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).toContain('12.505');
  expect(storedText).not.toContain(String(GRANTED_LOCATION.geolocation.longitude));
});

test('a stale position is refreshed when the app returns to the foreground', async ({
  page,
  context,
}) => {
  await page.clock.install();
  await page.goto('/centres');
  await expect(getRows(page).first()).toContainText('4.0 km');
  await context.setGeolocation({ latitude: VILLA_GORDIANI.lat, longitude: VILLA_GORDIANI.lon });
  await page.clock.fastForward('10:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getRows(page).first()).toContainText('Villa Gordiani0.0 km');
});

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("the opening status follows Rome's clocks", async ({ page }) => {
    await page.clock.install({ time: '2027-01-10T08:00:00+01:00' });
    await page.goto('/centres');
    await expect(getRows(page).filter({ hasText: 'Villa Gordiani' })).toContainText(
      'Open until 13:00',
    );
  });
});
