import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../content/use-content';
import { commonMessages } from '../../i18n/common-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Screen, screenStyles } from '../../navigation/screen';
import { SearchField } from '../../ui/search-field';
import { StatusText } from '../../ui/status-text';
import { spacing } from '../../ui/theme';
import { createSearchEngine, MAX_QUERY_LENGTH } from './engine/search-engine';
import { SearchHome } from './search-home';
import { searchMessages } from './search-messages';
import { SearchResults } from './search-results';
import { useRecordSearch } from './use-record-search';

function SearchBody() {
  const catalogue = useCatalogue();
  const language = useLanguage();
  const messages = useMessages(searchMessages);
  const { clearText } = useMessages(commonMessages);
  const recordSearch = useRecordSearch();
  const [query, setQuery] = useState('');
  // Read by `handleOpen`, which must keep its identity so that unchanged rows do not render again.
  const queryRef = useRef(query);

  const engine = useMemo(() => createSearchEngine(catalogue), [catalogue]);
  const results = useMemo(
    () => (query.trim() === '' ? null : engine.search(query, language)),
    [engine, query, language],
  );

  function changeQuery(text: string) {
    queryRef.current = text;
    setQuery(text);
  }

  const handleOpen = useCallback(
    (item: CatalogueItem) => {
      Keyboard.dismiss();
      recordSearch(queryRef.current.trim(), item.id);
    },
    [recordSearch],
  );

  return (
    <>
      <View style={[screenStyles.column, styles.header]}>
        <SearchField
          label={messages.fieldLabel}
          clearLabel={clearText}
          placeholder={messages.placeholder}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={changeQuery}
        />
        <StatusText style={!results && styles.collapsed}>
          {results ? messages.resultCount(results.length) : ''}
        </StatusText>
      </View>
      {results && <SearchResults results={results} onOpen={handleOpen} />}
      <View style={results ? styles.hidden : screenStyles.fill}>
        <SearchHome engine={engine} />
      </View>
    </>
  );
}

export function SearchScreen() {
  return (
    <Screen title={useMessages(searchMessages).title} isTabRoot isScrollable={false}>
      <SearchBody />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  collapsed: { height: 0 },
  hidden: { display: 'none' },
});
