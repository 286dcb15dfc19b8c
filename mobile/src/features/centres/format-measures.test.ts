import { formatDuration, formatKilometres, formatStepDistance } from './format-measures';

test.each([
  [4_000, 'en-GB', '4.0 km'],
  [1_260, 'it-IT', '1,3 km'],
])('%i m in %s is "%s"', (distanceM, locale, expected) => {
  expect(formatKilometres(distanceM, locale)).toBe(expected);
});

test.each([
  [2, '10 m'],
  [344, '340 m'],
  [996, '1.0 km'],
])('a step of %i m is "%s"', (distanceM, expected) => {
  expect(formatStepDistance(distanceM, 'en-GB')).toBe(expected);
});

test.each([
  [5, '1 min'],
  [3_590, '1 h'],
  [4_500, '1 h 15 min'],
])('%i s is "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
