import { addBookmark, bookmarksStore } from './bookmarks-store';

const SOFA_BOOKMARK = { itemId: 'sofa', createdAt: '2027-01-01T10:00:00.000Z' };

test('adding an existing bookmark changes nothing', () => {
  expect(addBookmark([SOFA_BOOKMARK], 'sofa', new Date('2027-02-01'))).toEqual([SOFA_BOOKMARK]);
});

test('an invalid stored bookmark is dropped and the others are kept', () => {
  const state = bookmarksStore.schema.parse({ bookmarks: [null, { itemId: 7 }, SOFA_BOOKMARK] });
  expect(state.bookmarks).toEqual([SOFA_BOOKMARK]);
});
