import type { PointStream } from '@dove-va/contract/src/point-stream';
import { useGuide } from '../../../content/use-content';
import { useLanguage, useMessages } from '../../../i18n/language-context';
import { Note } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { PhoneText } from '../../info/phone-text';
import { listMessages } from './list-messages';

export function AlternativesNote({ stream }: { stream: PointStream }) {
  const { alternatives } = useGuide().streams[stream];
  const language = useLanguage();
  const messages = useMessages(listMessages);
  if (!alternatives) return null;
  return (
    <Note>
      <Text variant="captionStrong">{messages.alternatives}</Text>
      <Text variant="caption">
        <PhoneText text={alternatives[language]} />
      </Text>
    </Note>
  );
}
