import Car from '@lucide/icons/icons/car';
import Footprints from '@lucide/icons/icons/footprints';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import { defineMessages } from '../../i18n/define-messages';
import { useMessages } from '../../i18n/language-context';
import { ChoiceGroup } from '../../ui/chip';

const travelModeMessages = defineMessages({
  en: { label: 'Travel mode', walk: 'Walk', drive: 'Drive' },
  it: { label: 'Come ti sposti', walk: 'A piedi', drive: 'In auto' },
});

export function TravelModeChoice(props: {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}) {
  const messages = useMessages(travelModeMessages);
  return (
    <ChoiceGroup<TravelMode>
      {...props}
      label={messages.label}
      options={[
        { value: 'walk', label: messages.walk, icon: Footprints },
        { value: 'drive', label: messages.drive, icon: Car },
      ]}
    />
  );
}
