import Clock from '@lucide/icons/icons/clock';
import MapPinOff from '@lucide/icons/icons/map-pin-off';
import { useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { listMessages } from './list-messages';
import type { Finder } from './use-finder';

/** Says why the list is empty, unless the banner or the address prompt already does. */
export function NoPoints({ finder }: { finder: Finder }) {
  const messages = useMessages(listMessages);
  if (finder.points.length > 0) {
    return (
      <EmptyState icon={Clock} title={messages.noneOpen}>
        <Button
          variant="secondary"
          label={messages.showAll}
          onPress={() => finder.setIsOpenOnly(false)}
        />
      </EmptyState>
    );
  }
  return 'area' in finder.state && <EmptyState icon={MapPinOff} title={messages.noPoints} />;
}
