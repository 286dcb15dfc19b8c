import { memo, useMemo } from 'react';
import { findItem } from '../../content/catalogue-lookup';
import { useCatalogue } from '../../content/use-content';
import { Deferred } from '../../deferred/deferred';
import { commonMessages } from '../../i18n/common-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { ScrollColumn } from '../../navigation/screen';
import { useStoredState } from '../../storage/use-stored-state';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { bookmarksStore } from '../bookmarks/bookmarks-store';
import { ItemRow } from '../item/item-row';
import { StreamGrid } from '../streams/stream-grid';
import type { SearchEngine } from './engine/search-engine';
import { recentsStore } from './recents-store';
import { searchMessages } from './search-messages';
import { useRecordSearch } from './use-record-search';

/** Returns the recent searches whose item still exists, each with the case that its query selects. */
function useRecentResults(engine: SearchEngine) {
  const catalogue = useCatalogue();
  const language = useLanguage();
  const [{ recents }] = useStoredState(recentsStore);
  return useMemo(
    () =>
      recents.flatMap(({ query, itemId }) => {
        const item = findItem(catalogue, itemId);
        if (!item) return [];
        const results = item.cases.length > 1 ? engine.search(query, language) : [];
        return [
          {
            query,
            item,
            caseIndex: results.find((result) => result.item.id === itemId)?.caseIndex,
          },
        ];
      }),
    [recents, catalogue, engine, language],
  );
}

/** The Search screen's content while the query is empty. */
export const SearchHome = memo(function SearchHome({ engine }: { engine: SearchEngine }) {
  const catalogue = useCatalogue();
  const messages = useMessages(searchMessages);
  const { independence } = useMessages(commonMessages);
  const recordSearch = useRecordSearch();
  const recentResults = useRecentResults(engine);
  const [{ bookmarks }] = useStoredState(bookmarksStore);
  const bookmarkedItems = bookmarks.flatMap(({ itemId }) => findItem(catalogue, itemId) ?? []);

  return (
    <ScrollColumn>
      {recentResults.length === 0 && bookmarkedItems.length === 0 && (
        <Text colour="textMuted">{messages.hint}</Text>
      )}
      <Deferred name="NextOutCard" />
      {recentResults.length > 0 && (
        <Section title={messages.recents}>
          <ListCard>
            {recentResults.map(({ query, item, caseIndex }) => (
              <ItemRow
                key={item.id}
                item={item}
                caseIndex={caseIndex}
                onOpen={() => recordSearch(query, item.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {bookmarkedItems.length > 0 && (
        <Section title={messages.bookmarks}>
          <ListCard>
            {bookmarkedItems.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </ListCard>
        </Section>
      )}
      <StreamGrid />
      <Text variant="caption" colour="textMuted">
        {independence}
      </Text>
    </ScrollColumn>
  );
});
