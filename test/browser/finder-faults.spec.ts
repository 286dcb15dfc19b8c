import { CENTRE_PATH, getRows, selectAddress } from './finder-helpers';
import { expect, GRANTED_LOCATION, test } from './fixtures';

const API_URL_PATTERN = /\/(points|route|geocode)(\?|$)/;

const NETWORK_FAULTS = {
  'a captive portal': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  'a hanging server': () => {},
};

test.use(GRANTED_LOCATION);

for (const [faultName, handleRequest] of Object.entries(NETWORK_FAULTS)) {
  test.describe(`with ${faultName}`, () => {
    test.beforeEach(({ page }) => page.route(API_URL_PATTERN, handleRequest));

    test("the list has AMA's centres until a retry succeeds", async ({ page }) => {
      await page.goto('/centres?stream=batteries');
      await expect(page.getByText('Connect to load collection points')).toBeVisible();
      await expect(getRows(page).first()).toContainText('AMA centre');

      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.getByRole('button', { name: 'Try again' }).click();
      await expect(getRows(page).first()).toContainText('Container');
    });

    test('the detail keeps the straight-line distance and Navigate', async ({ page }) => {
      await page.goto(CENTRE_PATH);
      await expect(page.getByText('Route unavailable')).toBeVisible();
      await expect(page.getByText('4.0 km in a straight line')).toBeVisible();
      await expect(page.getByRole('button', { name: 'Navigate' })).toBeEnabled();
    });
  });
}

test('when a position never arrives, an address sorts the list', async ({ page }) => {
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.clock.install();
  await page.goto('/centres');
  await expect(page.getByText('Finding your location')).toBeVisible();
  await page.clock.fastForward(15_000);

  await expect(page.getByText('Your location could not be found')).toBeVisible();
  await selectAddress(page, 'Via Teano');
  await expect(getRows(page).first()).toContainText('Villa Gordiani');
});

test('the position is found without the Permissions API', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.permissions);
  await page.goto('/centres');
  await expect(page.getByText('Near you')).toBeVisible();
});

test('with full storage a listed point still opens', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await page.goto('/centres?stream=medicines');
  await getRows(page).first().click();
  await expect(page.getByRole('heading', { name: 'Farmacia Diurna' })).toBeVisible();
});

test('a damaged cache is replaced', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dove-va/points', '{"state":{"areas":[{'));
  await page.goto('/centres?stream=medicines');
  await expect(getRows(page).first()).toContainText('Farmacia Diurna');
});
