import type { RouteResponse } from '@dove-va/contract/src/route';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import Navigation from '@lucide/icons/icons/navigation';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { TextButton } from '../../../ui/text-button';
import type { FinderPoint } from '../points/finder-point';
import { detailMessages } from './detail-messages';
import { getDirectionsUrl } from './directions-url';
import { RouteSteps } from './route-steps';

interface DirectionsProps {
  point: FinderPoint;
  mode: TravelMode;
  route: RouteResponse | undefined;
  /** Rendered between the button and the steps. */
  map: ReactNode;
}

/** Navigate, and the route's steps, which open by themselves when no navigation app does. */
export function Directions({ point, mode, route, map }: DirectionsProps) {
  const { links } = useServices();
  const messages = useMessages(detailMessages);
  const [hasHandoffFailed, setHasHandoffFailed] = useState(false);
  const [areStepsShown, setAreStepsShown] = useState(false);

  async function startNavigation() {
    const isOpened = await links.openUrl(getDirectionsUrl(point, mode, Platform.OS));
    setHasHandoffFailed(!isOpened);
    if (!isOpened) setAreStepsShown(true);
  }

  return (
    <>
      <Button icon={Navigation} label={messages.navigate} onPress={() => void startNavigation()} />
      {hasHandoffFailed && (
        <Banner message={route ? messages.noMapsApp : messages.noMapsAppOrRoute} />
      )}
      {map}
      {route && (
        <TextButton
          label={areStepsShown ? messages.hideSteps : messages.showSteps}
          onPress={() => setAreStepsShown(!areStepsShown)}
        />
      )}
      {route && areStepsShown && <RouteSteps steps={route.steps} />}
    </>
  );
}
