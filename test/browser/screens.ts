import storedState from '../fixtures/stored-state/version-1.json';
import { expect, searchFor } from './fixtures';

/** Every screen, and the main states of those that have several. */
export const SCREENS = [
  { path: '/' },
  { path: '/', query: 'bottiglia' },
  { path: '/', query: 'zzqx' },
  { path: '/item/aerosol-can' },
  { path: '/item/spectacles' },
  { path: '/item/sofa' },
  { path: '/item/no-such-item' },
  { path: '/stream/plastic-metal' },
  { path: '/questions' },
  { path: '/centres?stream=medicines' },
  { path: '/centres/ama/villa-gordiani' },
  { path: '/calendar' },
  { path: '/calendar?district=7' },
  { path: '/calendar/edit' },
  { path: '/districts' },
  { path: '/info' },
  { path: '/info/home-pickup' },
  { path: '/settings' },
  { path: '/sources' },
];

export async function openScreen(page, { path, query }) {
  await page.goto(path);
  await expect(page.getByRole('main')).toBeVisible();
  if (query) {
    await searchFor(page, query);
    await expect(page.getByRole('status')).toContainText(/\d/);
  }
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Starts the browser with the data that the first release stored. */
export function seedStoredState(context) {
  return context.addInitScript((entries) => {
    if (location.protocol !== 'http:' || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries))
      localStorage.setItem(key, JSON.stringify(value));
  }, storedState);
}
