import { expect, test } from './fixtures';

const MAX_TAB_PRESS_COUNT = 120;

async function focusByTabKey(page, locator) {
  await expect(locator).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} was not reached with the Tab key`);
}

async function activateByKeyboard(page, role, name) {
  await focusByTabKey(page, page.getByRole(role, { name }).first());
  await page.keyboard.press(['radio', 'checkbox'].includes(role) ? 'Space' : 'Enter');
}

async function typeByKeyboard(page, text, field = page.getByRole('searchbox')) {
  await focusByTabKey(page, field);
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => page.goto('/'));

test('from a search to a case of the item, by keyboard', async ({ page }) => {
  await typeByKeyboard(page, 'pizza box');
  await activateByKeyboard(page, 'link', /^Pizza box/);
  await activateByKeyboard(page, 'radio', 'Greasy');
  await expect(page.getByRole('heading', { name: 'Organic' })).toBeVisible();
});

test('from no result to a stream, by keyboard', async ({ page }) => {
  await typeByKeyboard(page, 'zzqx');
  await activateByKeyboard(page, 'button', 'Answer a few questions');
  await activateByKeyboard(page, 'link', 'Yes');
  await expect(page.getByRole('heading', { name: 'Electricals' })).toBeVisible();
});

test('from an address to a walking route, by keyboard', async ({ page }) => {
  await activateByKeyboard(page, 'tab', 'Centres');
  await typeByKeyboard(page, 'via nazionale');
  await activateByKeyboard(page, 'button', 'Via Nazionale');
  await activateByKeyboard(page, 'link', 'Villa Gordiani');
  await activateByKeyboard(page, 'radio', 'Walk');
  await expect(page.getByText(/km on foot/)).toBeVisible();
  await focusByTabKey(page, page.getByRole('button', { name: 'Navigate' }));
});

test('from no calendar to an exported one, by keyboard', async ({ page }) => {
  await activateByKeyboard(page, 'tab', 'Calendar');
  await activateByKeyboard(page, 'button', 'Create my calendar');
  await activateByKeyboard(page, 'checkbox', 'Organic, Monday');
  await typeByKeyboard(page, '0630A', page.locator('input[type=time]').first());
  await activateByKeyboard(page, 'button', 'Save');
  const downloadEvent = page.waitForEvent('download');
  await activateByKeyboard(page, 'button', 'Add to my calendar');
  expect((await downloadEvent).suggestedFilename()).toMatch(/\.ics$/);
});

test('from Settings to a favourite district, by keyboard', async ({ page }) => {
  await activateByKeyboard(page, 'button', 'Settings');
  await activateByKeyboard(page, 'link', 'Favourite district');
  await activateByKeyboard(page, 'button', /^Municipio V\b/);
  await expect(page.getByRole('link', { name: 'Favourite district' })).toContainText('Municipio V');
});

test('Escape closes a confirmation', async ({ page }) => {
  await activateByKeyboard(page, 'button', 'Settings');
  await activateByKeyboard(page, 'button', 'Clear bookmarks');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
