import type { CatalogueItem, ItemDetail } from '@dove-va/content/src/items/item-schema';
import { useLocalSearchParams } from 'expo-router';
import Share2 from '@lucide/icons/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findItem } from '../../content/catalogue-lookup';
import { useCatalogue, useGuide } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { Screen } from '../../navigation/screen';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { BookmarkButton } from '../bookmarks/bookmark-button';
import { IconButton } from '../../ui/button';
import { ItemAnswer } from './item-answer';
import { itemMessages } from './item-messages';
import { findCaseIndex, getItemPath } from './item-path';
import { RelatedItems } from './related-items';

interface ItemPageProps {
  item: CatalogueItem;
  detail: ItemDetail;
  caseIndex: number;
}

function ItemPage({ item, detail, caseIndex }: ItemPageProps) {
  const { links, getNow } = useServices();
  const language = useLanguage();
  const messages = useMessages(itemMessages);
  const [shareResult, setShareResult] = useState<'copied' | 'failed' | null>(null);
  const name = item.name[language];
  const synonyms = item.synonyms[language];

  async function shareItem() {
    const result = await links.sharePath(name, getItemPath(item, caseIndex));
    setShareResult(result === 'shared' ? null : result);
  }

  const actions = (
    <>
      <IconButton label={messages.share} icon={Share2} onPress={() => void shareItem()} />
      <BookmarkButton itemId={item.id} getNow={getNow} />
    </>
  );
  return (
    <Screen title={messages.title} documentTitle={name} actions={actions}>
      {shareResult && <Banner message={messages.shareResult[shareResult]} />}
      <View style={styles.names}>
        <Heading variant="title">{name}</Heading>
        {synonyms.length > 0 && (
          <Text variant="caption" colour="textMuted">
            {messages.synonyms(synonyms.join(', '))}
          </Text>
        )}
      </View>
      <ItemAnswer item={item} detail={detail} caseIndex={caseIndex} />
      <RelatedItems item={item} />
    </Screen>
  );
}

export function ItemScreen() {
  const params = useLocalSearchParams<{ id: string; case?: string }>();
  const catalogue = useCatalogue();
  const details = useGuide().items;
  const messages = useMessages(itemMessages);
  const item = findItem(catalogue, params.id);
  const detail = item && details[item.id];
  if (!item || !detail)
    return <NotFoundScreen title={messages.notFound} description={messages.notFoundHint} />;

  return <ItemPage item={item} detail={detail} caseIndex={findCaseIndex(item, params.case)} />;
}

const styles = StyleSheet.create({ names: { gap: spacing.xs, marginBottom: -spacing.sm } });
