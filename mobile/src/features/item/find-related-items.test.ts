import { findRelatedItems } from './find-related-items';

const ITEM_ROWS = [
  ['glass', 'Bicchiere di vetro', 'kitchenware'],
  ['pan', 'Padella', 'kitchenware'],
  ['jug', 'Caraffa di vetro', 'kitchenware'],
  ['cup', 'Bicchiere di plastica', 'packaging'],
  ['sofa', 'Divano', 'furniture'],
];
const items = ITEM_ROWS.map(([id, it]) => ({
  id,
  name: { it, en: id },
  frequency: 1,
  cases: [{ streamId: 'residual' }],
}));
const details = Object.fromEntries(ITEM_ROWS.map(([id, , category]) => [id, { category }]));

test('ranks the same head noun first, then the category by shared words', () => {
  expect(findRelatedItems(items[0], items, details).map(({ id }) => id)).toEqual([
    'cup',
    'jug',
    'pan',
  ]);
});
