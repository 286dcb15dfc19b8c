import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { Fragment, startTransition, useLayoutEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { KEYBOARD_SCROLL_PROPS, screenStyles } from '../../navigation/screen';
import { Divider } from '../../ui/card';
import { Heading } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ItemRow, MIN_ROW_HEIGHT } from '../item/item-row';
import type { SearchResult } from './engine/search-engine';
import { NoMoreResults, NoResults } from './no-results';
import { searchMessages } from './search-messages';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface SearchResultsProps {
  results: SearchResult[];
  onOpen: (item: CatalogueItem) => void;
}

/**
 * Renders one window of rows for each keystroke, and the rest on the first scroll. FlashList
 * measures its rows again whenever the data changes, which doubles the time to paint them.
 */
export function SearchResults({ results, onOpen }: SearchResultsProps) {
  const { didYouMean } = useMessages(searchMessages);
  const windowRowCount = Math.floor(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  const [scrolledResults, setScrolledResults] = useState<SearchResult[]>();
  const shownResults = results === scrolledResults ? results : results.slice(0, windowRowCount);
  const firstApproximateIndex = results.findIndex(({ isApproximate }) => isApproximate);

  useLayoutEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [results]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    isScrolledRef.current = nativeEvent.contentOffset.y > 0;
    if (isScrolledRef.current) startTransition(() => setScrolledResults(results));
  }

  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      ref={scrollViewRef}
      onScroll={handleScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={[screenStyles.column, styles.list]}
    >
      {shownResults.map(({ item, caseIndex }, index) => (
        // The index as key reuses a row's views for the next keystroke's result.
        <Fragment key={index}>
          {index === firstApproximateIndex && (
            <Heading style={styles.heading}>{didYouMean}</Heading>
          )}
          <ItemRow item={item} caseIndex={caseIndex} onOpen={onOpen} />
          <Divider />
        </Fragment>
      ))}
      {results.length === 0 && <NoResults />}
      {results.length > 0 && shownResults.length === results.length && <NoMoreResults />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
