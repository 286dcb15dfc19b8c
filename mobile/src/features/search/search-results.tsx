import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { openPath } from '../../navigation/open-path';
import { KEYBOARD_SCROLL_PROPS, screenStyles, ScrollColumn } from '../../navigation/screen';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ItemRow } from '../item/item-row';
import type { SearchResult } from './engine/search-engine';
import { searchMessages } from './search-messages';

/** New results start at the top instead of following the rows that were visible. */
const NO_POSITION_TRACKING = { disabled: true };

function NoResults() {
  const messages = useMessages(searchMessages);
  return (
    <ScrollColumn>
      <EmptyState icon={SearchX} title={messages.noResults} description={messages.noResultsHint}>
        <Button label={messages.answerQuestions} onPress={() => router.push('/questions')} />
        <Button
          role="link"
          variant="secondary"
          label={messages.generalRules}
          onPress={() => openPath('/info/general-rules')}
        />
      </EmptyState>
    </ScrollColumn>
  );
}

const ResultsFooter = memo(function ResultsFooter() {
  const messages = useMessages(searchMessages);
  return (
    <View style={styles.footer}>
      <Text colour="textMuted">{messages.notListed}</Text>
      <Button
        variant="secondary"
        label={messages.answerQuestions}
        onPress={() => router.push('/questions')}
      />
    </View>
  );
});

interface SearchResultsProps {
  results: SearchResult[];
  onOpen: (item: CatalogueItem) => void;
}

export function SearchResults({ results, onOpen }: SearchResultsProps) {
  const { didYouMean } = useMessages(searchMessages);
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const firstApproximateIndex = results.findIndex(({ isApproximate }) => isApproximate);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  const renderResult = useCallback<ListRenderItem<SearchResult>>(
    ({ item: result, index }) => (
      <>
        {index === firstApproximateIndex && <Heading style={styles.heading}>{didYouMean}</Heading>}
        <ItemRow item={result.item} caseIndex={result.caseIndex} onOpen={onOpen} />
      </>
    ),
    [didYouMean, firstApproximateIndex, onOpen],
  );

  if (results.length === 0) return <NoResults />;
  return (
    <View style={[screenStyles.column, styles.list]}>
      <FlashList
        {...KEYBOARD_SCROLL_PROPS}
        ref={listRef}
        data={results}
        renderItem={renderResult}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={ResultsFooter}
        maintainVisibleContentPosition={NO_POSITION_TRACKING}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: 0 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg },
});
