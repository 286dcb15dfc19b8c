import { computeDistanceM } from '@dove-va/contract/src/haversine';
import fc from 'fast-check';
import { createPharmacy } from '../../../../../test/support/finder-fixtures';
import { TERMINI } from '../../../../../test/support/test-city';
import { fetchPointsAround } from './fetch-points';
import { filterBySearchRadius } from './nearby-points';

async function fetchFrom(points, origin) {
  const fetchPoints = jest.fn(async (query) =>
    points.filter((point) => computeDistanceM(query, point) <= query.radius),
  );
  const area = await fetchPointsAround({ fetchPoints }, { stream: 'medicines', origin });
  return { area, queries: fetchPoints.mock.calls.map(([query]) => query) };
}

test('sends the centre of the cell, not the origin', async () => {
  const { queries } = await fetchFrom([createPharmacy(500)], TERMINI);
  expect(queries).toEqual([{ lat: 41.905, lon: 12.505, radius: 10_800, stream: 'medicines' }]);
});

test('widens once when the only point is in the padding beyond 10 km', async () => {
  const { queries } = await fetchFrom([createPharmacy(10_300)], TERMINI);
  expect(queries.map(({ radius }) => radius)).toEqual([10_800, 25_800]);
});

test('gives the same points as a search from the exact origin', async () => {
  const position = fc.record({
    lat: fc.integer({ min: 416_000, max: 421_000 }).map((value) => value / 10_000),
    lon: fc.integer({ min: 122_000, max: 128_000 }).map((value) => value / 10_000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(position, { maxLength: 15 }), position, async (points, origin) => {
      const { area } = await fetchFrom(points, origin);
      expect(filterBySearchRadius(area.points, origin)).toEqual(
        filterBySearchRadius(points, origin),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
