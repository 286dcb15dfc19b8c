import { appendFile, cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/build/write-service-worker';
import { DIST_DIRECTORY } from '../support/test-process';
import { expect, getFirstResult, searchFor, test, waitForInstallation } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test.describe('after one visit, with the server stopped and no network', () => {
  let appUrl;

  test.beforeEach(async ({ page, context, server }) => {
    const instance = await server.deployment.startInstance();
    appUrl = instance.url;
    await page.goto(appUrl);
    await waitForInstallation(page);
    await instance.stop();
    await context.setOffline(true);
  });

  // The 300 ms limit of this check is measured by `npm run bench`.
  test('Acceptance check 1: Fresh install, offline', async ({ page }) => {
    await page.reload();
    await searchFor(page, 'pila');
    await expect(getFirstResult(page).getByText('Battery', { exact: true })).toBeVisible();
    await expect(getFirstResult(page).getByText('Batteries', { exact: true })).toBeVisible();
  });

  test('a link to any screen opens', async ({ page }) => {
    const headingByPath = {
      '/item/pizza-box': 'Pizza box',
      '/stream/glass': 'What goes in',
      '/questions': 'A few questions',
      '/centres': 'Centres',
      '/centres/ama/cinecitta': 'Cinecittà',
      '/calendar': 'Calendar',
      '/info/home-pickup': 'How to book',
      '/settings': 'No data collected',
    };
    for (const [screenPath, name] of Object.entries(headingByPath)) {
      await page.goto(`${appUrl}${screenPath}`);
      await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    }
  });
});

test('Chromium finds no fault in the web app manifest', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Dove va', display: 'standalone' });
});

test('a new release replaces the installed one and keeps the bookmarks', async ({
  page,
  server,
}) => {
  const webDirectory = path.join(server.deployment.directory, 'next-release');
  await cp(path.join(DIST_DIRECTORY, 'web'), webDirectory, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  await appendFile(path.join(webDirectory, 'index.html'), '<meta name="release" content="next">');
  await rm(path.join(webDirectory, 'sw.js'));
  await writeServiceWorker(webDirectory);

  const oldInstance = await server.deployment.startInstance();
  await page.goto(`${oldInstance.url}/item/battery`);
  await page.getByRole('button', { name: 'Add bookmark' }).click();
  await waitForInstallation(page);
  await oldInstance.stop();
  await server.deployment.startInstance({
    PORT: new URL(oldInstance.url).port,
    WEB_DIR: webDirectory,
  });

  await expect(async () => {
    await page.reload();
    await expect(page.locator('meta[name=release]')).toHaveCount(1, { timeout: 3_000 });
  }).toPass();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
});
