import * as z from 'zod/v3';
import { filterValidRecords } from '../../storage/filter-valid-records';
import type { StoreDefinition } from '../../storage/store-registry';

const bookmarkSchema = z.object({ itemId: z.string(), createdAt: z.string().datetime() });

export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarksStore: StoreDefinition<{ bookmarks: Bookmark[] }> = {
  key: 'dove-va/bookmarks',
  version: 1,
  schema: z.object({
    bookmarks: z.unknown().transform((records) => filterValidRecords(records, bookmarkSchema)),
  }),
};

/** Adds a bookmark at the top. An item that is already bookmarked keeps its record. */
export function addBookmark(bookmarks: Bookmark[], itemId: string, now: Date): Bookmark[] {
  if (bookmarks.some((bookmark) => bookmark.itemId === itemId)) return bookmarks;
  return [{ itemId, createdAt: now.toISOString() }, ...bookmarks];
}

export function removeBookmark(bookmarks: Bookmark[], itemId: string): Bookmark[] {
  return bookmarks.filter((bookmark) => bookmark.itemId !== itemId);
}
