import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { useMemo } from 'react';
import { useCatalogue, useGuide } from '../../content/use-content';
import { useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { findRelatedItems } from './find-related-items';
import { itemMessages } from './item-messages';
import { ItemRow } from './item-row';

export function RelatedItems({ item }: { item: CatalogueItem }) {
  const { items } = useCatalogue();
  const details = useGuide().items;
  const messages = useMessages(itemMessages);
  const relatedItems = useMemo(
    () => findRelatedItems(item, items, details),
    [item, items, details],
  );
  if (relatedItems.length === 0) return null;
  return (
    <Section title={messages.related}>
      <ListCard>
        {relatedItems.map((relatedItem) => (
          <ItemRow key={relatedItem.id} item={relatedItem} />
        ))}
      </ListCard>
    </Section>
  );
}
