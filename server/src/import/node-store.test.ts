import { NodeStore } from './node-store';

/** Above 2^32, like current OSM node ids. */
const FIRST_ID = 12_000_000_000;

const store = new NodeStore();
for (let index = 0; index < 100_000; index++) {
  store.addNode({ type: 'node', id: FIRST_ID + 2 * index, lat: 41.1234567, lon: index / 1000 });
}

describe('NodeStore', () => {
  it('returns positions in the requested order after growing', () => {
    expect(store.getPositions([FIRST_ID + 199_998, FIRST_ID])).toEqual([
      { lat: 41.1234567, lon: 99.999 },
      { lat: 41.1234567, lon: 0 },
    ]);
  });

  it('returns null if any node is missing', () => {
    expect(store.getPositions([FIRST_ID, FIRST_ID + 1])).toBeNull();
  });
});
