import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import { useMessages } from '../../../i18n/language-context';
import { Banner } from '../../../ui/banner';
import { formatMinute } from '../hours/format-hours';
import { isClosedOnArrival, type OpeningStatus } from '../hours/opening-status';
import { detailMessages } from './detail-messages';
import type { RouteState } from './use-route';

/** Assumed progress along the straight line, in metres a second, when there is no route. */
const FALLBACK_SPEEDS: Record<TravelMode, number> = { walk: 1, drive: 5 };

interface ArrivalWarningProps {
  status: OpeningStatus;
  now: Date;
  mode: TravelMode;
  straightLineM: number;
  routeState: RouteState;
}

export function ArrivalWarning({
  status,
  now,
  mode,
  straightLineM,
  routeState,
}: ArrivalWarningProps) {
  const messages = useMessages(detailMessages);
  if (status.type !== 'open' || !status.closesAt || routeState.status === 'loading') return null;
  const hasRoute = routeState.status === 'ready';
  const durationS = hasRoute ? routeState.route.durationS : straightLineM / FALLBACK_SPEEDS[mode];
  if (!isClosedOnArrival(status.closesAt, now, durationS)) return null;
  const formatWarning = hasRoute ? messages.closesBeforeArrival : messages.mayCloseBeforeArrival;
  return <Banner tone="warning" message={formatWarning(formatMinute(status.closesAt.minute))} />;
}
