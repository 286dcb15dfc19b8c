import { STREAM_IDS, type StreamId } from '@dove-va/content/src/streams/stream-id';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { Screen, screenStyles } from '../../navigation/screen';
import { Divider } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { getItemPath } from '../item/item-path';
import { listStreamItems } from './list-stream-items';
import { streamMessages } from './stream-messages';
import { StreamOverview } from './stream-overview';

function StreamDetail({ streamId }: { streamId: StreamId }) {
  const { items, streams } = useCatalogue();
  const language = useLanguage();
  const messages = useMessages(streamMessages);
  const streamItems = useMemo(
    () => listStreamItems(items, streamId, language),
    [items, streamId, language],
  );
  return (
    <Screen title={streams[streamId].name[language]} isScrollable={false}>
      <View style={[screenStyles.column, styles.list]}>
        <FlashList
          data={streamItems}
          keyExtractor={({ item }) => item.id}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <View style={styles.header}>
              <StreamOverview streamId={streamId} />
              <Heading>{messages.allItems(streamItems.length)}</Heading>
            </View>
          }
          renderItem={({ item: { item, caseIndex } }) => (
            <ListRow
              title={item.name[language]}
              subtitle={item.cases[caseIndex]?.when?.[language]}
              onPress={() => router.push(getItemPath(item, caseIndex))}
            />
          )}
        />
      </View>
    </Screen>
  );
}

export function StreamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const streamId = STREAM_IDS.find((candidateId) => candidateId === id);
  return streamId ? <StreamDetail key={streamId} streamId={streamId} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: 0 },
  header: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
