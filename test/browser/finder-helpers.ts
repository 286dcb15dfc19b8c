export const CENTRE_PATH = '/centres/ama/villa-gordiani';

const ACCENT_COLOUR = '#8E1B2C';
/** The destination's pin has the route's colour and covers fewer pixels than this. */
export const MAX_PIN_PIXEL_COUNT = 500;

export function getRows(page) {
  return page.getByTestId('point-row').filter({ visible: true });
}

export function getMap(page) {
  return page.getByRole('region', { name: 'Street map' });
}

export async function readDistancesKm(page) {
  const labels = await getRows(page)
    .getByText(/^\d+\.\d km$/)
    .allTextContents();
  return labels.map(parseFloat);
}

export async function selectAddress(page, text) {
  await page.getByRole('searchbox', { name: 'Address' }).fill(text);
  await page.getByRole('button', { name: text }).first().click();
}

/** Presses Navigate and returns the URL that it opens. The request never leaves the browser. */
export async function captureNavigationUrl(page) {
  await page
    .context()
    .route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Navigate' }).click();
  const popup = await popupPromise;
  await popup.waitForURL(/^https:/);
  return new URL(popup.url());
}

/** Returns the positions of the map's pixels that have exactly the colour `colourHex`. */
export async function findMapPixels(page, colourHex) {
  const screenshot = await getMap(page).screenshot();
  return page.evaluate(
    async ([base64, colour]) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      const positions = [];
      for (let index = 0; index < image.width * image.height; index++) {
        if (pixels.getUint32(index * 4) >>> 8 !== colour) continue;
        positions.push({ x: index % image.width, y: Math.floor(index / image.width) });
      }
      return positions;
    },
    [screenshot.toString('base64'), parseInt(colourHex.slice(1), 16)],
  );
}

export async function countMapPixels(page, colourHex = ACCENT_COLOUR) {
  return (await findMapPixels(page, colourHex)).length;
}
