import { addRecentSearch } from './recents-store';

function recordSearches(itemIds) {
  return itemIds
    .map((itemId) => ({ query: itemId, itemId, at: '2027-01-01T10:00:00.000Z' }))
    .reduce((recents, search) => addRecentSearch(recents, search), [])
    .map(({ itemId }) => itemId);
}

test('keeps the 10 newest searches, newest first', () => {
  expect(recordSearches([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});

test('a repeated search moves to the top', () => {
  expect(recordSearches(['a', 'b', 'c', 'a'])).toEqual(['a', 'c', 'b']);
});
