import ExternalLink from '@lucide/icons/icons/external-link';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { calendarMessages } from '../calendar-messages';

/** Opens AMA's calendar page. The URL holds nothing about the resident. */
export function LookupButton() {
  const { lookupUrl } = useGuide().calendar.citywide;
  const { links } = useServices();
  const messages = useMessages(calendarMessages);
  return (
    <Button
      role="link"
      variant="secondary"
      icon={ExternalLink}
      label={messages.lookUpAddress}
      onPress={() => void links.openUrl(lookupUrl)}
    />
  );
}
