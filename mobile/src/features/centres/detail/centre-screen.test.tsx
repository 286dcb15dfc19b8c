import { LogManager } from '@maplibre/maplibre-react-native';
import { isRunningInExpoGo } from 'expo';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createPointArea } from '../../../../../test/support/finder-fixtures';
import { renderApp } from '../../../../../test/support/render-app';
import {
  createCacheStorage,
  pressText,
  renderCentre,
} from '../../../../../test/support/render-finder';
import { HttpError } from '../../../services/http-client';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  LogManager: { onLog: jest.fn() },
}));

beforeEach(() => isRunningInExpoGo.mockReturnValue(false));

function findMapSource() {
  return waitFor(() => screen.UNSAFE_getByType('GeoJSONSource'));
}

async function listDrawnRoles() {
  return (await findMapSource()).props.data.features.map(({ properties }) => properties.role);
}

describe('facts', () => {
  test('a centre shows its status, streams, what to bring and daily hours', async () => {
    await renderCentre();
    for (const text of ['Open until 18:30', 'Batteries', 'An identity document', '07:00–13:00']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  test('an unconfirmed centre shows its note and is not called open', async () => {
    await renderCentre({ status: 'unconfirmed', note: { en: 'Shut for works.', it: 'Lavori.' } });
    await screen.findByText('Unconfirmed: may be closed');
    expect(screen.getByText('Shut for works.')).toBeVisible();
    expect(screen.queryByText(/^Open until/)).toBeNull();
  });

  test('a centre whose gate is not located says so', async () => {
    await renderCentre({ approximateWithinM: 500 });
    expect(await screen.findByText(/The pin marks the street, not the gate/)).toBeVisible();
  });

  test('a link to a cached pharmacy opens it offline, with its caveat', async () => {
    const storage = createCacheStorage(createPointArea());
    await renderApp({ url: '/centres/node/500', storage, isOnline: false });
    expect(await screen.findByText(/Most pharmacies take expired medicines/)).toBeVisible();
  });

  test('a link to an unknown point leads to the list', async () => {
    await renderApp({ url: '/centres/node/404' });
    await pressText('Show collection points');
    await screen.findByText('Near you');
    expect(screen).toHavePathname('/centres');
  });
});

describe('route', () => {
  test('it is requested only when the detail opens', async () => {
    const fetchRoute = jest.fn(() => new Promise(() => {}));
    await renderApp({ url: '/centres?stream=medicines', services: { routing: { fetchRoute } } });
    await screen.findByText('Farmacia Diurna');
    expect(fetchRoute).not.toHaveBeenCalled();
    await pressText('Farmacia Diurna');
    await screen.findByText('Finding the route…');
    expect(fetchRoute).toHaveBeenCalledTimes(1);
  });

  test('it is drawn with the pin and the origin', async () => {
    await renderCentre();
    await screen.findByText('12 min');
    expect(await listDrawnRoles()).toEqual(['pin', 'origin', 'route']);
  });

  test('on failure the straight-line distance remains and no route is drawn', async () => {
    await renderCentre({}, { standIns: 'routing=failing' });
    await screen.findByText('Route unavailable. Navigate still works.');
    expect(screen.getByText('3.0 km in a straight line')).toBeVisible();
    expect(await listDrawnRoles()).toEqual(['pin', 'origin']);
  });

  test('an origin far from any road is told apart from a server failure', async () => {
    const fetchRoute = () => Promise.reject(new HttpError(422, 'no_road_nearby'));
    await renderCentre({}, { services: { routing: { fetchRoute } } });
    expect(await screen.findByText(/^No route found from here/)).toBeVisible();
  });

  test('only a trip that ends after closing time gets a warning', async () => {
    await renderCentre({}, { now: '2027-01-08T18:00:00+01:00' });
    await screen.findByText('12 min');
    expect(screen.queryByText(/^It closes at/)).toBeNull();
    await pressText('Walk');
    expect(await screen.findByText('It closes at 18:30, before you would arrive.')).toBeVisible();
  });

  test('without a route the warning is estimated from the distance', async () => {
    await renderCentre({}, { now: '2027-01-08T18:25:00+01:00', standIns: 'routing=failing' });
    expect(await screen.findByText(/You may not arrive in time/)).toBeVisible();
  });

  test('without an origin the page leads to the address field', async () => {
    await renderCentre({}, { standIns: 'location=failing' });
    await pressText('Enter an address to see the route');
    expect(await screen.findByLabelText('Address')).toBeVisible();
  });
});

describe('Navigate', () => {
  test("it opens the platform's maps app in the chosen mode", async () => {
    const { services } = await renderCentre();
    await pressText('Walk');
    await pressText('Navigate');
    const expected = { ios: /^maps:.*dirflg=w/, android: /^google\.navigation:.*mode=w/ };
    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(expected[Platform.OS]),
    );
  });

  test('it shows the steps when no app opens', async () => {
    await renderCentre({}, { services: { links: { openUrl: async () => false } } });
    await pressText('Navigate');
    expect(await screen.findByText('Head for the collection point.')).toBeVisible();
  });
});

describe('native map', () => {
  test('a tapped pin leads to its detail', async () => {
    await renderApp({ url: '/centres?stream=medicines' });
    await screen.findByText('Farmacia Diurna');
    fireEvent.press(screen.getAllByText('Map')[0]);
    const source = await findMapSource();
    const nativeEvent = { features: [source.props.data.features[0]], lngLat: [12.5, 41.9] };
    act(() => source.props.onPress({ nativeEvent, stopPropagation: jest.fn() }));
    fireEvent.press(screen.getByTestId('point-row'));
    await screen.findByText('12 min');
    expect(screen).toHavePathname('/centres/node/1');
  });

  test('a failed tile is reported', async () => {
    await renderCentre();
    await findMapSource();
    const [handleLog] = LogManager.onLog.mock.lastCall;
    act(() => void handleLog({ message: 'Failed to load tile 14/8760/6087=>14 for source map' }));
    expect(await screen.findByText(/^The map did not load/)).toBeVisible();
  });

  test('Expo Go gets a message in place of the map', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    await renderCentre();
    await screen.findByText('12 min');
    expect(screen.getByText(/^Expo Go cannot draw the map/)).toBeVisible();
    expect(screen.UNSAFE_queryByType('MapLibreMap')).toBeNull();
  });
});
