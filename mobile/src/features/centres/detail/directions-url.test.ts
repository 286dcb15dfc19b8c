import { createPharmacy } from '../../../../../test/support/finder-fixtures';
import { getDirectionsUrl } from './directions-url';

const POINT = createPharmacy(0, { lat: 41.9, lon: 12.5, address: 'Via A & B 1' });
const GOOGLE_URL = 'https://www.google.com/maps/dir/?api=1&destination=41.9,12.5';

test.each([
  ['ios', 'walk', 'maps://?daddr=41.9,12.5&dirflg=w'],
  ['ios', 'drive', 'maps://?daddr=41.9,12.5&dirflg=d'],
  ['android', 'walk', 'google.navigation:q=41.9,12.5&mode=w'],
  ['android', 'drive', 'google.navigation:q=41.9,12.5&mode=d'],
  ['web', 'walk', `${GOOGLE_URL}&travelmode=walking&dir_action=navigate`],
  ['web', 'drive', `${GOOGLE_URL}&travelmode=driving&dir_action=navigate`],
])('on %s, mode %s links to %s', (platform, mode, expected) => {
  expect(getDirectionsUrl(POINT, mode, platform)).toBe(expected);
});

test('passes a point whose gate is not located by its address', () => {
  const url = new URL(getDirectionsUrl({ ...POINT, approximateWithinM: 500 }, 'drive', 'web'));
  expect(url.searchParams.get('destination')).toBe('Via A & B 1, Roma');
});
