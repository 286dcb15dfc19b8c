import { isKerbsideStream, type StreamId } from '@dove-va/content/src/streams/stream-id';
import { useWindowDimensions } from 'react-native';
import { useCatalogue } from '../../content/use-content';
import { useLanguage } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { BinShape } from './bin-shape';
import { useStreamAppearance } from './use-stream-appearance';

/** Below this width, "Indifferenziato" does not fit on one line at the answer size. */
const ANSWER_SIZE_MIN_WIDTH = 350;

/** The largest element of a screen: the stream and where it goes. */
export function AnswerPanel({ streamId, condition }: { streamId: StreamId; condition?: string }) {
  const { name, destination, color, icon } = useStreamAppearance(streamId);
  const italianName = useCatalogue().streams[streamId].name.it;
  // Bins are labelled in Italian.
  const showsItalianName = useLanguage() !== 'it' && isKerbsideStream(streamId);
  const { width } = useWindowDimensions();
  return (
    <BinShape streamId={streamId} lidHeight={14} padding={spacing.lg + spacing.xs}>
      <Icon glyph={icon} colourHex={color} size={40} strokeWidth={1.75} />
      {condition !== undefined && <Text style={{ color }}>{condition}</Text>}
      <Heading variant={width < ANSWER_SIZE_MIN_WIDTH ? 'title' : 'answer'} style={{ color }}>
        {name}
      </Heading>
      <Text variant="bodyStrong" style={{ color }}>
        {showsItalianName ? `${destination} · ${italianName}` : destination}
      </Text>
    </BinShape>
  );
}
