import type { CatalogueItem, ItemDetail } from '@dove-va/content/src/items/item-schema';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { getPhraseText } from '../../content/catalogue-lookup';
import { useCatalogue } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Note } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { PhoneText } from '../info/phone-text';
import { AnswerPanel } from '../streams/answer-panel';
import { DisposalSteps } from '../streams/disposal-steps';
import { StreamActions } from '../streams/stream-actions';
import { StreamBadge } from '../streams/stream-badge';
import { BasisLine } from './basis-line';
import { CasePicker } from './case-picker';
import { itemMessages } from './item-messages';
import { getCaseSlug } from './item-path';

interface ItemAnswerProps {
  item: CatalogueItem;
  detail: ItemDetail;
  caseIndex: number;
}

export function ItemAnswer({ item, detail, caseIndex }: ItemAnswerProps) {
  const catalogue = useCatalogue();
  const language = useLanguage();
  const messages = useMessages(itemMessages);
  const itemCase = item.cases[caseIndex];
  const caseDetail = detail.cases[caseIndex];
  if (!itemCase || !caseDetail) throw new RangeError(`Item "${item.id}" has no case ${caseIndex}`);

  return (
    <>
      <View style={styles.answer}>
        {item.cases.length > 1 && (
          <CasePicker
            cases={item.cases}
            selectedIndex={caseIndex}
            onSelect={(index) => router.setParams({ case: getCaseSlug(item.cases[index]) })}
          />
        )}
        <AnswerPanel streamId={itemCase.streamId} condition={itemCase.when?.[language]} />
        <StreamActions
          streamId={itemCase.streamId}
          hasHomePickup={caseDetail.homePickup === true}
        />
        {detail.warnings.length > 0 && (
          <Note tone="warning">
            {detail.warnings.map((warning, index) => (
              <Text key={index}>
                <PhoneText text={getPhraseText(catalogue, warning, language)} />
              </Text>
            ))}
          </Note>
        )}
      </View>
      <DisposalSteps
        streamId={itemCase.streamId}
        steps={caseDetail.steps}
        hasHomePickup={caseDetail.homePickup}
      />
      {detail.parts.length > 0 && (
        <Section title={messages.parts}>
          <ListCard>
            {detail.parts.map(({ name, streamId }) => (
              <ListRow key={name.en} title={name[language]}>
                <StreamBadge streamId={streamId} />
              </ListRow>
            ))}
          </ListCard>
        </Section>
      )}
      <BasisLine basis={caseDetail.basis} />
    </>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.md } });
