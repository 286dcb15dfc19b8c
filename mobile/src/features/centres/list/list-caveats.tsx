import { useLocale, useMessages } from '../../../i18n/language-context';
import { Banner } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { formatKilometres } from '../format-measures';
import { listMessages } from './list-messages';
import type { Finder } from './use-finder';

function HiddenPointsBanner({ distanceM }: { distanceM: number | null }) {
  const { unknownHoursHidden, nearestHidden } = useMessages(listMessages);
  const locale = useLocale();
  const message =
    distanceM === null
      ? unknownHoursHidden
      : `${unknownHoursHidden} ${nearestHidden(formatKilometres(distanceM, locale))}`;
  return <Banner message={message} />;
}

/** What the resident must know before choosing among the listed points. */
export function ListCaveats({ finder }: { finder: Finder }) {
  const { isLoading, rows, stream, nearestHiddenPoint } = finder;
  const messages = useMessages(listMessages);
  if (isLoading) return null;
  return (
    <>
      {nearestHiddenPoint && <HiddenPointsBanner distanceM={nearestHiddenPoint.distanceM} />}
      {stream === 'medicines' && rows.some(({ point }) => point.kind === 'pharmacy') && (
        <Text variant="caption">{messages.pharmacyCaveat}</Text>
      )}
    </>
  );
}
