import { router } from 'expo-router';
import SearchX from '@lucide/icons/icons/search-x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { openPath } from '../../navigation/open-path';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { searchMessages } from './search-messages';

function openQuestions() {
  router.push('/questions');
}

export const NoResults = memo(function NoResults() {
  const messages = useMessages(searchMessages);
  return (
    <View style={styles.container}>
      <EmptyState icon={SearchX} title={messages.noResults} description={messages.noResultsHint}>
        <Button label={messages.answerQuestions} onPress={openQuestions} />
        <Button
          role="link"
          variant="secondary"
          label={messages.generalRules}
          onPress={() => openPath('/info/general-rules')}
        />
      </EmptyState>
    </View>
  );
});

/** Follows the last result. */
export const NoMoreResults = memo(function NoMoreResults() {
  const messages = useMessages(searchMessages);
  return (
    <View style={styles.container}>
      <Text colour="textMuted">{messages.notListed}</Text>
      <Button variant="secondary" label={messages.answerQuestions} onPress={openQuestions} />
    </View>
  );
});

const styles = StyleSheet.create({ container: { gap: spacing.sm, padding: spacing.lg } });
