import fc from 'fast-check';
import { computeDistanceM } from './haversine';
import { pointsQuerySchema } from './points';
import { getQueryArea } from './query-cell';

function checkEveryOrigin(predicate) {
  const origin = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
  });
  const examples = [[{ lat: 90, lon: 180 }], [{ lat: -90, lon: -180 }], [{ lat: 0, lon: 0 }]];
  fc.assert(fc.property(origin, predicate), { seed: 1, numRuns: 1000, examples });
}

describe('getQueryArea', () => {
  it('gives the same area for all origins in a cell', () => {
    const expectedArea = { lat: 41.905, lon: 12.505, radius: 10_800 };
    expect(getQueryArea({ lat: 41.9001, lon: 12.5001 }, 10_000)).toEqual(expectedArea);
    expect(getQueryArea({ lat: 41.9099, lon: 12.5099 }, 10_000)).toEqual(expectedArea);
  });

  it('contains the whole circle around the origin', () => {
    checkEveryOrigin((origin) => {
      const area = getQueryArea(origin, 10_000);
      return computeDistanceM(origin, area) + 10_000 <= area.radius;
    });
  });

  it('maps a cell centre to itself', () => {
    checkEveryOrigin((origin) => {
      const area = getQueryArea(origin, 10_000);
      expect(getQueryArea(area, 10_000)).toEqual(area);
    });
  });

  it('gives a query that the server accepts at the widest search radius', () => {
    checkEveryOrigin((origin) => {
      const query = new URLSearchParams({ ...getQueryArea(origin, 25_000), stream: 'bulky' });
      return pointsQuerySchema.safeParse(Object.fromEntries(query)).success;
    });
  });
});
