import { useLanguage, useMessages } from '../../../i18n/language-context';
import { Note } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { PhoneText } from '../../info/phone-text';
import type { FinderPoint } from '../points/finder-point';
import { detailMessages } from './detail-messages';

/** What could make a trip to `point` useless. Renders nothing if there is no such caveat. */
export function PointCaveats({ point }: { point: FinderPoint }) {
  const messages = useMessages(detailMessages);
  const language = useLanguage();
  const { kind, status, streams, centre, approximateWithinM } = point;
  const caveats = [
    status === 'reduced' && messages.reduced,
    centre?.note?.[language],
    status === 'unconfirmed' && messages.unconfirmed,
    approximateWithinM !== undefined && messages.gateNotLocated,
    kind === 'pharmacy' && streams.includes('medicines') && messages.pharmacyCaveat,
    kind !== 'centre' && streams.includes('oil') && messages.cookingOilOnly,
  ].filter((caveat) => typeof caveat === 'string');
  if (caveats.length === 0) return null;
  return (
    <Note tone={status === 'reduced' || status === 'unconfirmed' ? 'warning' : 'info'}>
      {caveats.map((caveat) => (
        <Text key={caveat} variant="caption">
          <PhoneText text={caveat} />
        </Text>
      ))}
    </Note>
  );
}
