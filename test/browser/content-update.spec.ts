import { expect, GRANTED_LOCATION, test } from './fixtures';

test.use(GRANTED_LOCATION);

test('an app that has the current content downloads nothing', async ({ page }) => {
  const responseEvent = page.waitForResponse('**/content');
  await page.goto('/settings');
  expect((await responseEvent).status()).toBe(304);
});

test.describe('with newer content on the server', () => {
  test.beforeEach(async ({ page, request }) => {
    const bundle = await (await request.get('/content')).json();
    Object.assign(bundle.catalogue.meta, { version: '9999', publishedAt: '2027-03-01' });
    const centre = bundle.guide.centres.find(({ id }) => id === 'villa-gordiani');
    centre.closures = [{ from: '2027-03-01', to: '2027-03-03' }];
    await page.clock.setFixedTime('2027-03-02T10:00+01:00');
    await page.route('**/content', (route) => route.fulfill({ json: bundle }));
    await page.goto('/settings');
    await expect(page.getByText('9999 · 1 March 2027')).toBeVisible();
    await page.unrouteAll();
  });

  test("a centre's dated closure shows after a relaunch", async ({ page }) => {
    await page.goto('/centres');
    await expect(page.getByRole('link', { name: /Villa Gordiani/ })).toContainText(
      /Closed.*3 March 2027/,
    );
  });
});
