import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhraseText } from '../../content/catalogue-lookup';
import { useCatalogue } from '../../content/use-content';
import { defineMessages } from '../../i18n/define-messages';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StreamBadge } from '../streams/stream-badge';
import { getItemPath } from './item-path';

export const MIN_ROW_HEIGHT = 106;

const rowMessages = defineMessages({ en: { depends: 'It depends' }, it: { depends: 'Dipende' } });

interface ItemRowProps {
  item: CatalogueItem;
  /** The case that the query selected. With null the row shows the stream of every case. */
  caseIndex?: number | null;
  onOpen?: (item: CatalogueItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, caseIndex = null, onOpen }: ItemRowProps) {
  const catalogue = useCatalogue();
  const language = useLanguage();
  const messages = useMessages(rowMessages);
  const selectedCase = caseIndex === null ? undefined : item.cases[caseIndex];
  const shownCases = selectedCase ? [selectedCase] : item.cases;
  const streamIds = [...new Set(shownCases.map(({ streamId }) => streamId))];
  const condition = selectedCase?.when?.[language];
  const instruction =
    streamIds.length > 1
      ? `${messages.depends}: ${shownCases.map(({ when }) => when?.[language]).join(' / ')}`
      : getPhraseText(catalogue, (selectedCase ?? item.cases[0]).instruction, language);

  function openItem() {
    onOpen?.(item);
    router.push(getItemPath(item, caseIndex));
  }

  return (
    <Touchable role="link" onPress={openItem} style={styles.row}>
      <Text variant="bodyStrong">
        {condition ? `${item.name[language]} · ${condition}` : item.name[language]}
      </Text>
      <View style={styles.badges}>
        {streamIds.map((streamId, index) => (
          <StreamBadge key={index} streamId={streamId} />
        ))}
      </View>
      <Text variant="caption" colour="textMuted">
        {instruction}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
