import { expect, test } from './fixtures';
import { seedStoredState } from './screens';

// The fixture is what version 1 of each store wrote. It must never be edited.
test.beforeEach(async ({ context, page }) => {
  await seedStoredState(context);
  await page.clock.setFixedTime('2027-01-08T17:00+01:00');
});

test('version 1 recents and bookmarks open', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('region', { name: 'Recent searches' })).toContainText(
    /Pizza box.*Organic/,
  );
  await expect(page.getByRole('region', { name: 'Bookmarks' })).toContainText('Battery');
});

test('version 1 preferences open', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('link', { name: 'Favourite district' })).toContainText('Municipio V');
  await expect(page.getByRole('radio', { name: 'Walk' })).toBeChecked();
});

test('a version 1 calendar opens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Tonight: organic, out by 21:00')).toBeVisible();
});

test('a version 1 origin and point cache open', async ({ page }) => {
  await page.route('**/points?*', (route) => route.abort());
  await page.goto('/centres?stream=medicines');
  await expect(page.getByRole('searchbox')).toHaveValue('Via Nazionale, Municipio V');
  await expect(page.getByText('Farmacia Notturna')).toBeVisible();
});
