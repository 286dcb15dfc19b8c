import type { Phrase } from '@dove-va/content/src/items/item-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { StyleSheet, View } from 'react-native';
import { getPhraseText } from '../../content/catalogue-lookup';
import { useCatalogue, useGuide } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { PhoneText } from '../info/phone-text';
import { streamMessages } from './stream-messages';

interface DisposalStepsProps {
  streamId: StreamId;
  steps?: Phrase[];
  hasHomePickup?: boolean;
}

/** An item's own `steps`, followed by the final step of its stream. */
export function DisposalSteps({ streamId, steps = [], hasHomePickup }: DisposalStepsProps) {
  const messages = useMessages(streamMessages);
  const catalogue = useCatalogue();
  const language = useLanguage();
  const finalStep = useGuide().streams[streamId].finalStep[language];
  const allSteps = [
    ...steps.map((step) => getPhraseText(catalogue, step, language)),
    hasHomePickup ? `${finalStep} ${messages.orHomePickup}` : finalStep,
  ];
  return (
    <Section title={messages.howTo}>
      <View role="list" style={styles.list}>
        {allSteps.map((step, index) => (
          <View key={index} role="listitem" style={styles.step}>
            {allSteps.length > 1 && (
              <Text variant="bodyStrong" colour="accent" style={styles.number}>
                {index + 1}
              </Text>
            )}
            <Text style={styles.text}>
              <PhoneText text={step} />
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg, flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
});
