import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import MapPin from '@lucide/icons/icons/map-pin';
import Truck from '@lucide/icons/icons/truck';
import { useCatalogue, useGuide } from '../../content/use-content';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { openPath } from '../../navigation/open-path';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { CallButtons } from '../info/call-buttons';
import { streamMessages } from './stream-messages';

/** What follows the answer: the old bin colour, and buttons for the finder, home pickup and AMA. */
export function StreamActions({
  streamId,
  hasHomePickup,
}: {
  streamId: StreamId;
  hasHomePickup: boolean;
}) {
  const { centreQuery, destination } = useCatalogue().streams[streamId];
  const { oldColourNote } = useGuide().streams[streamId];
  const language = useLanguage();
  const messages = useMessages(streamMessages);
  return (
    <>
      {oldColourNote && (
        <Text variant="caption" colour="textMuted">
          {oldColourNote[language]}
        </Text>
      )}
      {centreQuery && (
        <Button
          // Garden waste goes mainly to the Saturday collections, which the finder cannot list.
          variant={streamId === 'garden' ? 'secondary' : 'primary'}
          icon={MapPin}
          label={messages.findNearestPoint}
          onPress={() => openPath(`/centres?stream=${centreQuery}`)}
        />
      )}
      <CallButtons text={destination[language]} />
      {hasHomePickup && (
        <Button
          role="link"
          variant="secondary"
          icon={Truck}
          label={messages.homePickup}
          onPress={() => openPath('/info/home-pickup')}
        />
      )}
    </>
  );
}
