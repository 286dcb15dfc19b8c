import { readFile } from 'node:fs/promises';
import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import { expandIcs } from '../support/ama-calendar-ics';
import { expect, GRANTED_LOCATION, openTab, test } from './fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('Acceptance check 10: Favourite district', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Calendar');
  await clickButton(page, 'Choose your district');
  await clickButton(page, /^Municipio V\b/);
  await clickButton(page, 'Set as favourite');

  await page.goto('/');
  await openTab(page, 'Calendar');
  await expect(getHeading(page, 'Municipio V')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Street bins' }).getByRole('listitem')).toHaveCount(
    6,
  );
  await expect(page.getByRole('button', { name: 'Set as favourite' })).toHaveCount(0);
});

test('Every district has a page with street bins, glass and bulky waste', async ({ page }) => {
  await page.goto('/calendar?district=15');
  for (const numeral of DISTRICT_NUMERALS) {
    await clickButton(page, 'Change district');
    await clickButton(page, new RegExp(`^Municipio ${numeral}\\b`));
    await expect(getHeading(page, `Municipio ${numeral}`)).toBeVisible();
    await expect(page.getByRole('list', { name: 'Street bins' })).toContainText(
      /Street bin.*Street bell.*On request – see Home pickup/,
    );
  }
});

test('A district’s centre opens its detail', async ({ page }) => {
  await page.goto('/calendar?district=5');
  await page.getByRole('link', { name: /Villa Gordiani/ }).click();
  await expect(page.getByRole('button', { name: 'Navigate' })).toBeVisible();
});

test('The chosen service survives a relaunch', async ({ page }) => {
  await page.goto('/calendar?district=9');
  await page.getByRole('radio', { name: 'Door to door' }).click();
  await clickButton(page, 'Set as favourite');
  await page.goto('/calendar');
  await expect(page.getByRole('radio', { name: 'Door to door' })).toBeChecked();
});

test('Settings sets and removes the favourite', async ({ page }) => {
  const favouriteRow = page.getByRole('link', { name: /Favourite district/ });
  await page.goto('/settings');
  await favouriteRow.click();
  await page.getByRole('searchbox').fill('garbatella');
  await clickButton(page, /^Municipio VIII/);
  await expect(favouriteRow).toContainText('Municipio VIII');
  await favouriteRow.click();
  await clickButton(page, 'Remove favourite');
  await expect(favouriteRow).not.toContainText('Municipio');
});

test('The picker finds the district of an address', async ({ page }) => {
  await page.goto('/districts');
  await page.getByRole('searchbox').fill('via anagnina');
  await page
    .getByRole('button', { name: /Via Anagnina/ })
    .first()
    .click();
  await expect(getHeading(page, 'Municipio VII')).toBeVisible();
});

test('The browser’s Back button loses no edit', async ({ page }) => {
  const mondayToggle = page.getByRole('checkbox', { name: 'Organic, Monday' });
  await page.goto('/calendar');
  await clickButton(page, 'Create my calendar');
  await mondayToggle.press('Space');
  await page.goBack();
  await clickButton(page, 'Create my calendar');
  await expect(mondayToggle).toBeChecked();
});

test('Discarding an edit takes a confirmation', async ({ page }) => {
  const mondayToggle = page.getByRole('checkbox', { name: 'Organic, Monday' });
  await page.goto('/calendar/edit');
  await mondayToggle.click();
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await clickButton(page, 'Create my calendar');
  await expect(mondayToggle).not.toBeChecked();
});

test.describe('with location', () => {
  test.use(GRANTED_LOCATION);

  test('The picker matches the position on the device', async ({ page }) => {
    const queries = [];
    page.on('request', (request) =>
      queries.push(new URL(request.url()).search, request.postData()),
    );
    await page.goto('/districts');
    await clickButton(page, 'Use my position');
    await clickButton(page, /Your position/);
    await expect(getHeading(page, 'Municipio I')).toBeVisible();
    expect(queries.filter(Boolean)).toEqual([]);
  });
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('From no favourite to an own calendar and its export', async ({ page }) => {
    // Friday afternoon in Rome is Saturday in Auckland.
    await page.clock.setFixedTime('2027-01-08T16:00+01:00');
    const nextOut = page.getByRole('main').getByText('Tonight: organic, out 20:00–06:00');
    await page.goto('/calendar');
    await clickButton(page, 'Choose your district');
    await page.getByRole('searchbox').fill('pigneto');
    await clickButton(page, /^Municipio V\b/);
    await clickButton(page, 'Set as favourite');
    await page.getByRole('radio', { name: 'Door to door' }).click();
    await clickButton(page, 'Create my calendar');
    await page.getByRole('checkbox', { name: 'Organic, Saturday' }).click();
    await page.getByRole('checkbox', { name: 'Paper and card, Monday' }).click();
    await page.getByRole('radio', { name: 'Between two times' }).click();
    await page.getByLabel('From', { exact: true }).fill('20:00');
    await page.getByLabel('Until').fill('06:00');
    await page.getByRole('checkbox', { name: /The evening before/ }).click();
    await clickButton(page, 'Save');
    await expect(nextOut).toBeInViewport();

    await page.goto('/');
    await nextOut.click();
    const downloadEvent = page.waitForEvent('download');
    await clickButton(page, 'Add to my calendar');
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('dove-va.ics');
    const [organic, paper] = expandIcs(await readFile(await download.path(), 'utf8'), 2);
    expect(organic.occurrences[0]).toEqual({
      alarm: new Date('2027-01-08T19:00+01:00'),
      start: new Date('2027-01-08T20:00+01:00'),
      end: new Date('2027-01-09T06:00+01:00'),
    });
    expect(paper.occurrences[1].start).toEqual(new Date('2027-01-17T20:00+01:00'));
  });
});
