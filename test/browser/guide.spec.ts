import { expect, getFirstResult, openFirstResult, openTab, searchFor, test } from './fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 2: Accent-insensitive search', async ({ page }) => {
  await searchFor(page, 'occhiali');
  await expect(getFirstResult(page)).toContainText('Glasses');
  const plainResult = await getFirstResult(page).textContent();
  await searchFor(page, '');
  await searchFor(page, 'OCCHIÁLI');
  await expect(getFirstResult(page)).toHaveText(plainResult);
});

test('Acceptance check 3: No match', async ({ page }) => {
  await searchFor(page, 'zzqx');
  await expect(page.getByText('No item found')).toBeVisible();
  await page.getByRole('link', { name: 'General rules' }).click();
  await expect(page.getByRole('heading', { name: 'General rules' })).toBeVisible();
});

test('Acceptance check 4: Bookmarks', async ({ page }) => {
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Add bookmark' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear text' }).click();
  const bookmarks = page.getByRole('region', { name: 'Bookmarks' });
  await expect(bookmarks).toContainText('Battery');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Clear bookmarks' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('region', { name: 'Recent searches' })).toBeVisible();
  await expect(bookmarks).toHaveCount(0);
});

test('Acceptance check 11: Home pickup link', async ({ page }) => {
  await openFirstResult(page, 'divano');
  await page.getByRole('link', { name: 'Home pickup' }).click();
  await expect(page).toHaveURL(/\/info\/home-pickup/);
  await expect(page.getByRole('link', { name: '060606' })).toHaveAttribute('href', 'tel:060606');
});

test('the Info tab still reaches its list after an article was opened from another tab', async ({
  page,
}) => {
  await openFirstResult(page, 'divano');
  await page.getByRole('link', { name: 'Home pickup' }).click();
  await openTab(page, 'Info');
  await expect(page.getByRole('link', { name: 'Colour codes' })).toBeVisible();
});

test('Back from a shared item link goes to Search', async ({ page }) => {
  await page.goto('/item/pizza-box');
  await expect(page.getByRole('heading', { name: 'Pizza box' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a page that does not exist leads to Search', async ({ page }) => {
  await page.goto('/no/such/page');
  await page.getByRole('link', { name: 'Go to Search' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test("sharing copies the item's link where the browser has no share sheet", async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Share link' }).click();
  await expect(page.getByRole('alert')).toHaveText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/item/battery`,
  );
});

test('a 100 kB paste is cut to the query limit', async ({ page }) => {
  await page.getByRole('searchbox').focus();
  await page.keyboard.insertText('pila '.repeat(20_000));
  await expect(page.getByRole('searchbox')).toHaveValue('pila '.repeat(40));
});

test('two tabs keep each other’s bookmarks', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/item/sofa');
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Add bookmark' }).click();
  await otherPage.getByRole('button', { name: 'Add bookmark' }).click();
  await page.goto('/');
  await expect(page.getByRole('region', { name: 'Bookmarks' }).getByRole('link')).toHaveCount(2);
});

test('with storage full, a bookmark works and the app says that it was not saved', async ({
  page,
}) => {
  await page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1; index++) {
      try {
        localStorage.setItem(String(index), 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await openFirstResult(page, 'pila');
  await page.getByRole('button', { name: 'Add bookmark' }).click();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('not saved');
});

test('the first search needs only the entry script', async ({ page }) => {
  await searchFor(page, 'pila');
  await expect(getFirstResult(page)).toContainText('Batteries');
  const resourceUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(resourceUrls.filter((url) => /\.(js|css)$/.test(url))).toEqual([
    expect.stringContaining('/index-'),
  ]);
});

test('a screen whose script fails to download loads on retry', async ({ page }) => {
  await page.route('**/deferred-features-*.js', (route) => route.abort());
  await openTab(page, 'Info');
  await expect(page.getByText('This screen did not load')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('link', { name: 'Colour codes' })).toBeVisible();
});

test('scrolling the results reveals all 50', async ({ page }) => {
  await searchFor(page, 'c');
  await getFirstResult(page).hover();
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('main').getByRole('link')).toHaveCount(50);
});
