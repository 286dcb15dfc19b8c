import { createPharmacy } from '../../../../../test/support/finder-fixtures';
import { TERMINI } from '../../../../../test/support/test-city';
import { filterBySearchRadius, listNearestPoints } from './nearby-points';

function createPharmacies(distancesM) {
  return distancesM.map((distanceM) => createPharmacy(distanceM));
}

/** 30 pharmacies from 3,000 m down to 100 m. */
const PHARMACIES = createPharmacies(Array.from({ length: 30 }, (_, index) => 3_000 - index * 100));

test.each([
  [[9_990, 10_010], [9_990]],
  [
    [10_010, 24_990, 25_010],
    [10_010, 24_990],
  ],
  [[25_010], []],
])('of points at %j m, those at %j m are in range', (distancesM, expectedM) => {
  expect(filterBySearchRadius(createPharmacies(distancesM), TERMINI)).toEqual(
    createPharmacies(expectedM),
  );
});

test('lists the 20 nearest points in ascending order', () => {
  const rows = listNearestPoints(PHARMACIES, {
    origin: TERMINI,
    isOpenOnly: false,
    getHours: null,
  });
  expect(rows.map(({ distanceM }) => Math.round(distanceM))).toEqual(
    Array.from({ length: 20 }, (_, index) => (index + 1) * 100),
  );
});

test('"Open now" finds an open point beyond the 20 nearest', () => {
  const getHours = ({ id }) => ({ status: { type: id === 'node/2900' ? 'open' : 'unknown' } });
  const rows = listNearestPoints(PHARMACIES, { origin: TERMINI, isOpenOnly: true, getHours });
  expect(rows.map(({ point }) => point.id)).toEqual(['node/2900']);
});
