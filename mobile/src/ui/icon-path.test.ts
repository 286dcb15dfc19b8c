import { toPathData } from './icon-path';

test('a relative subpath starts from the origin', () => {
  const node = [
    ['line', { x1: 1, y1: 2, x2: 3, y2: 4 }],
    ['path', { d: 'm9 18 6-6' }],
  ];
  expect(toPathData({ node })).toBe('M1 2L3 4M0 0m9 18 6-6');
});

test('a circle becomes four quarter arcs', () => {
  expect(toPathData({ node: [['circle', { cx: '5', cy: '5', r: '2' }]] })).toBe(
    'M5 3H5A2 2 0 0 1 7 5V5A2 2 0 0 1 5 7H5A2 2 0 0 1 3 5V5A2 2 0 0 1 5 3Z',
  );
});

test('an unsupported element is named', () => {
  expect(() => toPathData({ node: [['ellipse', {}]] })).toThrow('<ellipse>');
});
