import { encode } from '@mapbox/polyline';
import { computeBounds, createOverlayFeatures, findTappedPinId } from './map-content';

const PIN = { id: 'node/1', lat: 41.9, lon: 12.5, isSelected: false };
const ORIGIN = { lat: 41.8, lon: 12.4 };
const MILAN = { lat: 45.46, lon: 9.19 };

test('the bounds hold the pin, the origin and a detour of the route', () => {
  const routePolyline = encode([
    [41.8, 12.4],
    [41.95, 12.45],
    [41.9, 12.5],
  ]);
  expect(computeBounds({ pins: [PIN], origin: ORIGIN, routePolyline })).toEqual([
    12.4, 41.8, 12.5, 41.95,
  ]);
});

test('the bounds show the streets around the pin when the origin is far from Rome', () => {
  expect(computeBounds({ pins: [PIN], origin: MILAN })).toEqual(
    [12.498, 41.898, 12.502, 41.902].map((degrees) => expect.closeTo(degrees, 6)),
  );
});

test('a tap on overlapping pins selects the nearest', () => {
  const pins = [PIN, { ...PIN, id: 'node/2', lat: 41.9002 }];
  const { features } = createOverlayFeatures({ pins, origin: null });
  expect(findTappedPinId(pins, features, { lat: 41.9003, lon: 12.5 })).toBe('node/2');
});

test('a tap on the origin selects no pin', () => {
  const { features } = createOverlayFeatures({ pins: [], origin: ORIGIN });
  expect(findTappedPinId([PIN], features, ORIGIN)).toBeNull();
});
