import { assembleRings } from './assemble-rings';

describe('assembleRings', () => {
  it('joins ways in any order and direction', () => {
    expect(
      assembleRings([
        [1, 2],
        [4, 3],
        [2, 3],
        [1, 4],
      ]),
    ).toEqual([[1, 2, 3, 4, 1]]);
  });

  it('keeps an exclave as a ring of its own', () => {
    expect(
      assembleRings([
        [1, 2, 3],
        [7, 8, 9, 7],
        [3, 1],
      ]),
    ).toEqual([
      [1, 2, 3, 1],
      [7, 8, 9, 7],
    ]);
  });

  it('returns null if a ring stays open', () => {
    expect(
      assembleRings([
        [1, 2],
        [2, 3],
      ]),
    ).toBeNull();
  });
});
