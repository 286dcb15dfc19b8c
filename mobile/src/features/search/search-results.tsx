import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import {
  Fragment,
  memo,
  startTransition,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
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

/** About as many rows as a phone shows above its keyboard. */
const TOP_ROW_COUNT = 3;
const SCROLL_EVENT_INTERVAL_MS = 16;
const NO_RESULTS: SearchResult[] = [];

interface SearchResultsProps {
  results: SearchResult[];
  onOpen: (item: CatalogueItem) => void;
}

const ResultRows = memo(function ResultRows({
  results,
  onOpen,
  startIndex,
  endIndex,
}: SearchResultsProps & { startIndex: number; endIndex: number }) {
  const { didYouMean } = useMessages(searchMessages);
  const firstApproximateResult = results.find(({ isApproximate }) => isApproximate);
  return results.slice(startIndex, endIndex).map((result, index) => (
    // The index as key reuses a row's views for the next keystroke's result.
    <Fragment key={index}>
      {result === firstApproximateResult && <Heading style={styles.heading}>{didYouMean}</Heading>}
      <ItemRow item={result.item} caseIndex={result.caseIndex} onOpen={onOpen} />
      <Divider />
    </Fragment>
  ));
});

/**
 * Renders the top rows with each keystroke, the rest of the window without blocking the next one,
 * and all rows on the first scroll. FlashList measures its rows again whenever the data changes,
 * which costs more than rendering them.
 */
export function SearchResults({ results, onOpen }: SearchResultsProps) {
  const deferredResults = useDeferredValue(results, NO_RESULTS);
  const windowRowCount = Math.floor(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  const [scrolledResults, setScrolledResults] = useState<SearchResult[]>();
  const rowCount = deferredResults === scrolledResults ? deferredResults.length : windowRowCount;
  const isLastResultShown = deferredResults.length > 0 && deferredResults.length <= rowCount;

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
      {results.length === 0 ? (
        <NoResults />
      ) : (
        <>
          <ResultRows results={results} startIndex={0} endIndex={TOP_ROW_COUNT} onOpen={onOpen} />
          <ResultRows
            results={deferredResults}
            startIndex={TOP_ROW_COUNT}
            endIndex={rowCount}
            onOpen={onOpen}
          />
          {isLastResultShown && <NoMoreResults />}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
