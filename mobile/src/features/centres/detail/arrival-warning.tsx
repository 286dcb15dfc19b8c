import { formatClockTime } from '@dove-va/content/src/calendar/schedule-time';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import { useMessages } from '../../../i18n/language-context';
import { Banner } from '../../../ui/banner';
import { isClosedOnArrival, type OpeningStatus } from '../hours/opening-status';
import { detailMessages } from './detail-messages';
import type { RouteState } from './use-route';

/** Metres a second along the straight line. They allow for traffic, which routes leave out. */
const CAUTIOUS_SPEEDS: Record<TravelMode, number> = { walk: 1, drive: 5 };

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
  const { closesAt } = status;
  const closingTime = formatClockTime(closesAt.minute);
  if (
    routeState.status === 'ready' &&
    isClosedOnArrival(closesAt, now, routeState.route.durationS)
  ) {
    return <Banner tone="warning" message={messages.closesBeforeArrival(closingTime)} />;
  }
  if (isClosedOnArrival(closesAt, now, straightLineM / CAUTIOUS_SPEEDS[mode])) {
    return <Banner tone="warning" message={messages.mayCloseBeforeArrival(closingTime)} />;
  }
  return null;
}
