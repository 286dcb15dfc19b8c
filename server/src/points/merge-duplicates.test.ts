import { createOsmPoint } from '../../../test/support/test-app';
import { mergeDuplicates } from './merge-duplicates';

const node = createOsmPoint({ name: 'Farmacia Appia' });

describe('mergeDuplicates', () => {
  it('fills the gaps of a node from the building that repeats it', () => {
    const building = createOsmPoint({ id: 'way/1', name: 'FARMACIA APPIA', openingHours: '24/7' });
    expect(mergeDuplicates([building, node])).toEqual([{ ...node, openingHours: '24/7' }]);
  });

  it.each([{ name: 'Farmacia Latina' }, { kind: 'container' }, { lat: node.lat + 0.001 }])(
    'keeps an area that differs by %j',
    (fields) => {
      expect(mergeDuplicates([node, { ...node, id: 'way/1', ...fields }])).toHaveLength(2);
    },
  );
});
