import * as Location from 'expo-location';
import { deviceLocationService } from './location-service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.9, longitude: 12.5, accuracy: 2_000 },
  });
});

test('a granted permission is not requested again', async () => {
  expect(await deviceLocationService.requestPosition()).toMatchObject({ status: 'found' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'found'],
  [false, 'denied'],
])('a prompt that resolves to granted=%s gives the status "%s"', async (granted, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await deviceLocationService.requestPosition()).toMatchObject({ status: expected });
});

test('a position that takes 10 s is unavailable', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocationService.requestPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'unavailable' });
});
