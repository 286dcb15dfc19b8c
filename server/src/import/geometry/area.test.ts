import fc from 'fast-check';
import { createAreaPredicate, toSimplifiedMultiPolygon } from './area';

function createCircle(lon, radiusDegrees) {
  const positions = Array.from({ length: 2000 }, (_, index) => ({
    lat: 42 + radiusDegrees * Math.sin((index * Math.PI) / 1000),
    lon: lon + radiusDegrees * Math.cos((index * Math.PI) / 1000),
  }));
  return [...positions, positions[0]];
}

const AREA = {
  outerRings: [createCircle(13, 0.01), createCircle(12, 0.05)],
  innerRings: [createCircle(12, 0.02)],
};

describe('createAreaPredicate', () => {
  it('accepts exactly the positions between the outer ring and the hole', () => {
    const contains = createAreaPredicate(AREA);
    const offset = fc.noBias(fc.integer({ min: -600, max: 600 })).map((value) => value / 10_000);
    const property = fc.property(offset, offset, (north, east) => {
      const distance = Math.hypot(north, east);
      fc.pre(Math.abs(distance - 0.02) > 1e-6 && Math.abs(distance - 0.05) > 1e-6);
      return contains({ lat: 42 + north, lon: 12 + east }) === (distance > 0.02 && distance < 0.05);
    });
    fc.assert(property, {
      seed: 1,
      numRuns: 1000,
      examples: [
        [0, 0.03],
        [0, -0.06],
      ],
    });
  });
});

describe('toSimplifiedMultiPolygon', () => {
  const { coordinates } = toSimplifiedMultiPolygon(AREA);

  it('gives each hole to the outer ring that contains it', () => {
    expect(coordinates.map((polygon) => polygon.length)).toEqual([1, 2]);
  });

  it('drops most positions and keeps every edge within 5 m of the outline', () => {
    const [ring] = coordinates[1];
    const errorsM = ring.slice(1).map(([lon, lat], index) => {
      const [previousLon, previousLat] = ring[index];
      const distance = Math.hypot((lon + previousLon) / 2 - 12, (lat + previousLat) / 2 - 42);
      return Math.abs(distance - 0.05) * 111_195;
    });
    expect(ring.length).toBeLessThan(200);
    expect(Math.max(...errorsM)).toBeLessThan(5);
  });
});
