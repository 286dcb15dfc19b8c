import {
  createPharmacy,
  createPointArea,
  getPositionAt,
} from '../../../../../test/support/finder-fixtures';
import { TERMINI } from '../../../../../test/support/test-city';
import {
  addArea,
  findFallbackArea,
  findFreshArea,
  MAX_CACHED_POINTS,
  pointCacheStore,
} from './point-cache';

const NOW = new Date('2027-01-08T09:00:00Z');
const SEARCH = { stream: 'medicines', origin: TERMINI };

describe('findFreshArea', () => {
  test('returns an area just under 7 days old', () => {
    const area = createPointArea({ fetchedAt: '2027-01-01T09:00:01Z' });
    expect(findFreshArea([area], SEARCH, NOW, '1')).toBe(area);
  });

  test.each([
    ['is 7 days old', { fetchedAt: '2027-01-01T09:00:00Z' }],
    ['is dated a year ahead', { fetchedAt: '2028-01-08T09:00:00Z' }],
    ['is of another stream', { stream: 'batteries' }],
    ['is of another content version', { contentVersion: '2' }],
    ['has no points', { points: [], radius: 25_800 }],
    ['does not cover 10 km around the origin', getPositionAt(900)],
    ['does not cover the widened search', { points: [createPharmacy(10_300)] }],
  ])('rejects an area that %s', (_description, fields) => {
    expect(findFreshArea([createPointArea(fields)], SEARCH, NOW, '1')).toBeUndefined();
  });
});

describe('findFallbackArea', () => {
  test('returns an expired area from the next cell', () => {
    const area = createPointArea({ ...getPositionAt(1_500), fetchedAt: '2026-01-01T00:00:00Z' });
    expect(findFallbackArea([area], SEARCH)).toBe(area);
  });

  test('rejects an area from across town', () => {
    expect(findFallbackArea([createPointArea(getPositionAt(6_000))], SEARCH)).toBeUndefined();
  });
});

describe('addArea', () => {
  test('replaces only the area of the same cell and stream', () => {
    const batteriesArea = createPointArea({ stream: 'batteries' });
    const newArea = createPointArea({ fetchedAt: NOW.toISOString() });
    expect(addArea([createPointArea(), batteriesArea], newArea)).toEqual([newArea, batteriesArea]);
  });

  test('keeps the three newest areas of a stream', () => {
    const areas = [1, 2, 3, 4].map((lat) => createPointArea({ lat })).reduce(addArea, []);
    expect(areas.map(({ lat }) => lat)).toEqual([4, 3, 2]);
  });

  test('evicts an older area that exceeds the point limit', () => {
    const points = Array(MAX_CACHED_POINTS).fill(createPharmacy(500));
    const newArea = createPointArea({ stream: 'batteries' });
    expect(addArea([createPointArea({ points })], newArea)).toEqual([newArea]);
  });
});

test('a damaged area or point costs only itself', () => {
  const damagedArea = createPointArea({ points: [{ id: 'node/1' }, createPharmacy(500)] });
  expect(pointCacheStore.schema.parse({ areas: [null, damagedArea] })).toEqual({
    areas: [createPointArea()],
  });
});
