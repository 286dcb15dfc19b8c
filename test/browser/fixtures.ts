import { test as baseTest } from '@playwright/test';
import { TERMINI } from '../support/test-city';
import { DIST_DIRECTORY } from '../support/test-process';
import { startTestServer } from '../support/test-server';

export { expect } from '@playwright/test';

/** Options for `test.use`: a browser that grants its position, at Termini. */
export const GRANTED_LOCATION = {
  permissions: ['geolocation'],
  geolocation: { latitude: TERMINI.lat, longitude: TERMINI.lon },
};

/** Each worker runs the production build on a database of its own. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({ distDirectory: DIST_DIRECTORY });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
});

export function searchFor(page, query) {
  return page.getByRole('searchbox').fill(query);
}

export function getFirstResult(page) {
  return page.getByRole('main').getByRole('link').first();
}

export async function openFirstResult(page, query) {
  await searchFor(page, query);
  await getFirstResult(page).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Resolves once the service worker has cached the app and controls the page. */
export function waitForInstallation(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
