import { icons } from '@lucide/icons';
import { toPathData } from './icon-path';

test('a relative subpath starts from the origin', () => {
  const node = [
    ['line', { x1: 1, y1: 2, x2: 3, y2: 4 }],
    ['path', { d: 'm9 18 6-6' }],
  ];
  expect(toPathData({ node })).toBe('M1 2L3 4M0 0m9 18 6-6');
});

test('a circle becomes two half arcs', () => {
  const node = [['circle', { cx: '5', cy: '5', r: '2' }]];
  expect(toPathData({ node })).toBe('M3 5A2 2 0 0 1 7 5A2 2 0 0 1 3 5Z');
});

test('every Lucide icon converts to complete path data', () => {
  expect(Object.values(icons).map(toPathData).join()).not.toMatch(/NaN|undefined/);
});
