import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import Check from '@lucide/icons/icons/check';
import X from '@lucide/icons/icons/x';
import { StyleSheet, View } from 'react-native';
import { useGuide } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { Note } from '../../ui/banner';
import { IconLine } from '../../ui/icon-line';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { PhoneText } from '../info/phone-text';
import { SourceLine } from '../sources/source-line';
import { AnswerPanel } from './answer-panel';
import { DisposalSteps } from './disposal-steps';
import { StreamActions } from './stream-actions';
import { streamMessages } from './stream-messages';

const EXAMPLE_LISTS = [
  { field: 'accepts', icon: Check, colour: 'positive' },
  { field: 'rejects', icon: X, colour: 'accent' },
] as const;

export function StreamOverview({ streamId }: { streamId: StreamId }) {
  const stream = useGuide().streams[streamId];
  const language = useLanguage();
  const messages = useMessages(streamMessages);
  return (
    <>
      <View style={styles.answer}>
        <AnswerPanel streamId={streamId} />
        <StreamActions streamId={streamId} hasHomePickup={streamId === 'bulky'} />
      </View>
      {EXAMPLE_LISTS.map(({ field, icon, colour }) => (
        <Section key={field} title={messages[field]}>
          {stream[field].map((example) => (
            <IconLine key={example.en} icon={icon} colour={colour}>
              <Text>{example[language]}</Text>
            </IconLine>
          ))}
        </Section>
      ))}
      <DisposalSteps streamId={streamId} />
      {stream.alternatives && (
        <Note>
          <Text variant="caption">
            <PhoneText text={stream.alternatives[language]} />
          </Text>
        </Note>
      )}
      <SourceLine sourceIds={stream.sources} />
    </>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.md } });
