import AxeBuilder from '@axe-core/playwright';
import { expect, GRANTED_LOCATION, test } from './fixtures';
import { openScreen, SCREENS, seedStoredState } from './screens';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

const CONFIGURATIONS = [
  { colorScheme: 'light', locale: 'it-IT', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', locale: 'en-GB', viewport: { width: 1280, height: 800 } },
];

test.use(GRANTED_LOCATION);
test.beforeEach(({ context }) => seedStoredState(context));

async function listAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(AXE_TAGS).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page. Links inside a sentence are exempt, as in WCAG 2.5.8. */
function listSmallTargets() {
  const selector =
    'button, input, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(selector)]
    .filter(
      (element) => element.checkVisibility() && getComputedStyle(element).display !== 'inline',
    )
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. Returns text that overflows its element, or the window outside a sideways list. */
function listCutOffTexts() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input)')]
    .filter((element) => element.checkVisibility() && element.textContent !== '')
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight * 1.2 ||
        (element.getBoundingClientRect().right > innerWidth && !scrollsSideways(element)),
    )
    .map((element) => element.textContent);
}

/** Runs in the page. Doubles the text of the screen as a phone does, which leaves the tab bar alone. */
function doubleTextSize() {
  const elements = [...document.querySelectorAll('main [dir=auto]')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` };
  });
  elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

for (const configuration of CONFIGURATIONS) {
  const { colorScheme, locale, viewport } = configuration;
  test.describe(`${colorScheme}, ${locale}, ${viewport.width} px`, () => {
    test.use(configuration);

    for (const screen of SCREENS) {
      test(`${screen.path} ${screen.query ?? ''} is accessible`, async ({ page }) => {
        await openScreen(page, screen);
        expect.soft(await listAxeFindings(page), 'axe findings').toEqual([]);
        expect.soft(await page.evaluate(listSmallTargets), 'targets under 44 points').toEqual([]);
        expect.soft(await page.evaluate(listCutOffTexts), 'cut-off text').toEqual([]);
        await page.evaluate(doubleTextSize);
        expect.soft(await page.evaluate(listCutOffTexts), 'cut-off text at 200%').toEqual([]);
      });
    }
  });
}
