import * as z from 'zod/v3';
import { filterValidRecords } from '../../storage/filter-valid-records';
import type { StoreDefinition } from '../../storage/store-registry';

const MAX_RECENT_COUNT = 10;

const recentSearchSchema = z.object({
  query: z.string(),
  itemId: z.string().nullable(),
  at: z.string().datetime(),
});

export type RecentSearch = z.infer<typeof recentSearchSchema>;

export const recentsStore: StoreDefinition<{ recents: RecentSearch[] }> = {
  key: 'dove-va/recents',
  version: 1,
  schema: z.object({
    recents: z.unknown().transform((records) => filterValidRecords(records, recentSearchSchema)),
  }),
};

/** Puts `search` at the top, in place of any earlier search that opened the same item. */
export function addRecentSearch(recents: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const otherSearches = recents.filter(({ itemId }) => itemId !== search.itemId);
  return [search, ...otherSearches].slice(0, MAX_RECENT_COUNT);
}
