import { toCollectionPoint } from '@dove-va/content/src/centres/centre-point';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  createCentre,
  createPharmacy,
  createPointArea,
  getPositionAt,
} from '../../../../../test/support/finder-fixtures';
import { renderApp } from '../../../../../test/support/render-app';
import {
  advanceTime,
  createCacheStorage,
  pressText,
  renderCentre,
} from '../../../../../test/support/render-finder';
import { openPath } from '../../../navigation/open-path';
import { HttpError } from '../../../services/http-client';

const url = '/centres?stream=medicines';
const EXPIRED_AREA = createPointArea({ fetchedAt: '2026-12-20T09:00:00.000Z' });

function renderPoints(fetchPoints, options = {}) {
  return renderApp({ url, services: { points: { fetchPoints } }, ...options });
}

function createPositionResult(distanceM, accuracyM = 20) {
  return { status: 'found', position: getPositionAt(distanceM), accuracyM };
}

async function selectAddress() {
  fireEvent.changeText(await screen.findByLabelText('Address'), 'castani');
  await pressText('Via dei Castani, Municipio V');
}

describe('points', () => {
  test('a row shows the name, distance, type and hours', async () => {
    await renderPoints(async () => [createPharmacy(1_260, { openingHours: 'Mo-Fr 08:00-20:00' })]);
    await screen.findByText('Open until 20:00');
    expect(screen.getByTestId('point-row')).toHaveTextContent(
      /Farmacia 1260.*1\.3 km.*Pharmacy.*Today 08:00–20:00/,
    );
  });

  test('"Open now" leaves out closed points and those with unknown hours', async () => {
    await renderApp({ url, now: '2027-01-10T10:00:00+01:00' });
    await screen.findByText('Closed, opens Mon 08:30');
    await pressText('Open now');
    expect(screen.getByTestId('point-row')).toHaveTextContent(/Farmacia Notturna/);
  });

  test('"Open now" gives the distance of the nearest point that it hides for unknown hours', async () => {
    await renderPoints(async () => [
      createPharmacy(100, { openingHours: 'Su 08:00-13:00' }),
      createPharmacy(300),
      createPharmacy(4_000, { openingHours: '24/7' }),
    ]);
    await pressText('Open now');
    expect(await screen.findByText(/unknown hours are hidden.*0\.3 km away/)).toBeVisible();
  });

  test('"Open now" has no caveat when all hours are known', async () => {
    await renderPoints(async () => [createPharmacy(100, { openingHours: '24/7' })]);
    await pressText('Open now');
    await screen.findByText('Open 24 hours');
    expect(screen.queryByText(/unknown hours/)).toBeNull();
  });

  test('the caveat on pharmacies precedes the rows', async () => {
    await renderPoints(async () => [createPharmacy(100)]);
    await screen.findByText('Farmacia 100');
    expect(screen.root).toHaveTextContent(/Most pharmacies take medicines.*Farmacia 100/);
  });

  test.each([
    ['garden', 'La Storta', /What else works.*La Storta(?!.*What else works)/],
    ['bulky', 'Villa Gordiani', /(?<!What else works.*)Villa Gordiani.*What else works/],
  ])(
    'alternatives precede the rows only if no point is confirmed: %s',
    async (stream, name, expected) => {
      await renderApp({ url: `/centres?stream=${stream}` });
      await screen.findByText(name);
      expect(screen.root).toHaveTextContent(expected);
    },
  );

  test('with no point within 25 km it says what else works', async () => {
    await renderPoints(async () => []);
    await screen.findByText('No points nearby for this waste type');
    expect(screen.getByText(/Ask at the nearest pharmacy/)).toBeVisible();
  });

  test.each([429, 504])('status %i is retried once, after 5 s', async (status) => {
    const requestTimes = [];
    await renderPoints(async () => {
      requestTimes.push(Date.now());
      throw new HttpError(status);
    });
    await screen.findByText(
      'Connect to load collection points',
      {},
      { timeout: 20_000, interval: 1_000 },
    );
    expect(requestTimes).toEqual([requestTimes[0], requestTimes[0] + 5_000]);
  });

  test('a late reply for another stream does not replace the list', async () => {
    let resolveMedicines;
    await renderPoints(async ({ stream }) =>
      stream === 'medicines'
        ? new Promise((resolve) => (resolveMedicines = resolve))
        : [createPharmacy(200, { name: 'Contenitore pile', streams: [stream] })],
    );
    await screen.findByText('Loading collection points');
    await pressText('Batteries');
    await screen.findByText('Contenitore pile');
    resolveMedicines([createPharmacy(100)]);
    await advanceTime(100);
    expect(screen.getByTestId('point-row')).toHaveTextContent(/Contenitore pile/);
  });
});

test('a link to the list closes the pages that were open in the tab', async () => {
  await renderApp({ url });
  await pressText('Farmacia Diurna');
  fireEvent.press(screen.getByLabelText('Info'));
  await act(async () => openPath('/centres?stream=batteries'));
  await screen.findByText('Container');
  expect(screen.queryAllByText('Farmacia Diurna', { includeHiddenElements: true })).toHaveLength(0);
});

describe('cache', () => {
  test('a relaunch within 7 days makes no request', async () => {
    const fetchPoints = jest.fn(async () => [createPharmacy(500)]);
    const { storage, unmount } = await renderPoints(fetchPoints);
    await screen.findByText('Farmacia 500');
    unmount();
    await renderPoints(fetchPoints, { storage, now: '2027-01-14T10:00:00+01:00' });
    await screen.findByText('Farmacia 500');
    expect(fetchPoints).toHaveBeenCalledTimes(1);
  });

  test('expired points are shown with their date when the server fails', async () => {
    await renderApp({ url, standIns: 'points=failing', storage: createCacheStorage(EXPIRED_AREA) });
    await screen.findByText('No answer from the server – showing saved points');
    expect(screen.getByText(/^Saved on (20 December|December 20,) 2026$/)).toBeVisible();
    expect(screen.getByText('Farmacia 500')).toBeVisible();
  });

  test('expired points are replaced on reconnection', async () => {
    const storage = createCacheStorage(EXPIRED_AREA);
    const { setOnline } = await renderApp({ url, storage, isOnline: false });
    await screen.findByText('Offline – showing saved points');
    await setOnline(true);
    await screen.findByText('Farmacia Diurna');
    expect(screen.queryByText('Farmacia 500')).toBeNull();
  });

  test('points saved across town are not listed', async () => {
    const storage = createCacheStorage(createPointArea(getPositionAt(8_000)));
    await renderApp({ url, storage, isOnline: false });
    await screen.findByText('Connect to load collection points');
    expect(screen.queryByTestId('point-row')).toBeNull();
  });

  test('offline with no position, the last saved points are listed without a distance', async () => {
    const storage = createCacheStorage(createPointArea());
    await renderApp({ url, storage, isOnline: false, standIns: 'location=failing' });
    await screen.findByText('Offline – showing saved points');
    expect(screen.getByText(/They may not be near you now/)).toBeVisible();
    expect(screen.getByTestId('point-row')).toHaveTextContent(/Farmacia 500Pharmacy$/);
  });

  test('offline with no position and no cache, the banner asks to connect', async () => {
    await renderApp({ url, isOnline: false, standIns: 'location=failing' });
    expect(await screen.findByText('Connect to load collection points')).toBeVisible();
  });

  test("a first launch offline lists the content's centres", async () => {
    await renderCentre({}, { url: '/centres', isOnline: false });
    await screen.findByText('Connect to load collection points');
    expect(screen.getByTestId('point-row')).toHaveTextContent(/Centro di Prova3\.0 km/);
  });

  test("the content's closure wins over the cached centre", async () => {
    const area = createPointArea({ stream: 'bulky', points: [toCollectionPoint(createCentre())] });
    const closures = [{ from: '2027-01-01', to: '2027-01-31' }];
    await renderCentre(
      { closures },
      { url: '/centres', storage: createCacheStorage(area), isOnline: false },
    );
    expect(await screen.findByText(/^Closed up to and including/)).toBeVisible();
  });

  test('a cached centre that the content lacks is unconfirmed', async () => {
    const points = [toCollectionPoint(createCentre({ id: 'removed' }))];
    const storage = createCacheStorage(createPointArea({ stream: 'bulky', points }));
    await renderApp({ url: '/centres', storage, isOnline: false });
    expect(await screen.findByText('Unconfirmed: may be closed')).toBeVisible();
  });
});

describe('origin', () => {
  test.each([
    [500, 'Near you'],
    [501, 'Approximate location'],
  ])('an accuracy of %i m is labelled "%s"', async (accuracyM, expected) => {
    const requestPosition = async () => createPositionResult(0, accuracyM);
    await renderApp({ url, services: { location: { requestPosition } } });
    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('with location denied, a relaunch sorts from the saved address', async () => {
    const { storage, unmount } = await renderApp({ url, standIns: 'location=failing' });
    await selectAddress();
    await screen.findByText('4.8 km');
    unmount();
    await renderApp({ url, standIns: 'location=failing', storage });
    await screen.findByDisplayValue('Via dei Castani, Municipio V');
    expect(await screen.findByText('4.8 km')).toBeVisible();
  });

  test('a failing geocoder is reported', async () => {
    await renderApp({ url, standIns: 'location=failing,geocoder=failing' });
    fireEvent.changeText(await screen.findByLabelText('Address'), 'castani');
    expect(await screen.findByText('Address search unavailable')).toBeVisible();
  });

  test('a resident with a position can switch to an address and back', async () => {
    await renderApp({ url });
    await screen.findByText('0.1 km');
    await pressText('Use an address');
    await selectAddress();
    await screen.findByText('4.8 km');
    fireEvent.press(screen.getByLabelText('Use my location'));
    expect(await screen.findByText('0.1 km')).toBeVisible();
  });

  test('a late position does not replace a chosen address', async () => {
    let resolvePosition;
    const requestPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    await renderApp({ url, services: { location: { requestPosition } } });
    await pressText('Use an address');
    await selectAddress();
    await act(async () => resolvePosition(createPositionResult(0)));
    await advanceTime(100);
    expect(await screen.findByText('4.8 km')).toBeVisible();
  });

  test.each([
    [60_000, 1],
    [180_000, 2],
  ])(
    'after %i ms on another tab the position request count is %i',
    async (durationMs, expected) => {
      const requestPosition = jest.fn(async () => createPositionResult(0));
      await renderApp({ url, services: { location: { requestPosition } } });
      await screen.findByText('Near you');
      fireEvent.press(screen.getByLabelText('Info'));
      await advanceTime(durationMs);
      fireEvent.press(screen.getByLabelText('Centres'));
      await advanceTime(100);
      expect(requestPosition).toHaveBeenCalledTimes(expected);
    },
  );
});
