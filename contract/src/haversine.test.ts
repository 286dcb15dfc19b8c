import fc from 'fast-check';
import { computeDistanceM, EARTH_RADIUS_M } from './haversine';

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('computeDistanceM', () => {
  it('measures a degree of latitude as 111.195 km', () => {
    expect(computeDistanceM({ lat: 41, lon: 12 }, { lat: 42, lon: 12 })).toBeCloseTo(111_195, 0);
  });

  it('measures a degree of longitude at 60° north as half of that', () => {
    expect(computeDistanceM({ lat: 60, lon: 12 }, { lat: 60, lon: 13 })).toBeCloseTo(55_597, -1);
  });

  it('takes the short way across the antimeridian', () => {
    const distanceM = computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });
    expect(distanceM).toBeCloseTo(111_195, 0);
  });

  it('is zero between a position and itself', () => {
    fc.assert(
      fc.property(position, (a) => computeDistanceM(a, a) === 0),
      { seed: 1 },
    );
  });

  it('is symmetric', () => {
    const isSymmetric = (a, b) => computeDistanceM(a, b) === computeDistanceM(b, a);
    fc.assert(fc.property(position, position, isSymmetric), { seed: 2 });
  });

  it('satisfies the triangle inequality', () => {
    const isDirectShortest = (a, b, c) =>
      computeDistanceM(a, c) <= computeDistanceM(a, b) + computeDistanceM(b, c) + 1;
    fc.assert(fc.property(position, position, position, isDirectShortest), { seed: 3 });
  });

  it('is half the circumference between antipodes', () => {
    const isHalfCircumference = (a) =>
      Math.abs(computeDistanceM(a, { lat: -a.lat, lon: a.lon + 180 }) - Math.PI * EARTH_RADIUS_M) <
      1;
    fc.assert(fc.property(position, isHalfCircumference), { seed: 4 });
  });
});
