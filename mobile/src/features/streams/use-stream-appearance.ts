import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import { useCatalogue } from '../../content/use-content';
import { useLanguage } from '../../i18n/language-context';
import { getReadableTextColour } from '../../ui/contrast';
import { STREAM_ICONS } from './stream-icons';

export function useStreamAppearance(streamId: StreamId) {
  const { name, destination, colourHex } = useCatalogue().streams[streamId];
  const language = useLanguage();
  return {
    name: name[language],
    destination: destination[language],
    backgroundColor: colourHex,
    color: getReadableTextColour(colourHex),
    icon: STREAM_ICONS[streamId],
  };
}
