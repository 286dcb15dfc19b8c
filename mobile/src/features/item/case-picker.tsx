import type { CatalogueCase } from '@dove-va/content/src/items/item-schema';
import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StreamBadge } from '../streams/stream-badge';
import { itemMessages } from './item-messages';

interface CasePickerProps {
  cases: CatalogueCase[];
  selectedIndex: number;
  onSelect: (caseIndex: number) => void;
}

export function CasePicker({ cases, selectedIndex, onSelect }: CasePickerProps) {
  const language = useLanguage();
  const messages = useMessages(itemMessages);
  return (
    <View role="radiogroup" aria-label={messages.chooseCase} style={styles.picker}>
      <Text variant="bodyStrong">{messages.chooseCase}</Text>
      <ListCard>
        {cases.map(({ when, streamId }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={styles.option}
            >
              <Icon
                glyph={isSelected ? CircleCheck : Circle}
                colour={isSelected ? 'accent' : 'borderStrong'}
              />
              <View style={styles.summary}>
                <Text variant={isSelected ? 'bodyStrong' : 'body'}>{when?.[language]}</Text>
                <StreamBadge streamId={streamId} />
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
