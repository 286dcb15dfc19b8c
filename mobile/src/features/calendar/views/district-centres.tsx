import { useGuide } from '../../../content/use-content';
import { useLanguage, useMessages } from '../../../i18n/language-context';
import { openPath } from '../../../navigation/open-path';
import { useNow } from '../../../services/use-now';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { findOverridingStatus } from '../../centres/hours/opening-status';
import { OpeningStatusText } from '../../centres/hours/opening-status-text';
import { getRomeDate } from '../../centres/hours/schedule';
import { listCentrePoints, type FinderPoint } from '../../centres/points/finder-point';
import { calendarMessages } from '../calendar-messages';

function CentreRow({ point, today }: { point: FinderPoint; today: string }) {
  const messages = useMessages(calendarMessages);
  const language = useLanguage();
  const status = findOverridingStatus(point, today);
  const note = point.status !== 'operating' && point.centre?.note;
  return (
    <ListRow
      title={point.name ?? ''}
      subtitle={point.address ?? undefined}
      onPress={() => openPath(`/centres/${point.id}`)}
    >
      {status && <OpeningStatusText status={status} variant="captionStrong" />}
      {!status && point.status === 'reduced' && (
        <Text variant="captionStrong" colour="warning">
          {messages.reducedCentre}
        </Text>
      )}
      {note && <Text variant="caption">{note[language]}</Text>}
    </ListRow>
  );
}

/** Lists the district's centres, and links to the finder unless one of them operates fully. */
export function DistrictCentres({ districtId }: { districtId: number }) {
  const messages = useMessages(calendarMessages);
  const today = getRomeDate(useNow());
  const centres = useGuide().centres.filter((centre) => centre.districtId === districtId);
  const points = listCentrePoints(centres);
  const hasOperatingCentre = points.some(
    (point) => point.status === 'operating' && !findOverridingStatus(point, today),
  );
  return (
    <Section title={messages.centres}>
      <ListCard>
        {points.map((point) => (
          <CentreRow key={point.id} point={point} today={today} />
        ))}
        {!hasOperatingCentre && (
          <ListRow
            title={messages.findCentre}
            subtitle={centres.length === 0 ? messages.noCentre : undefined}
            onPress={() => openPath('/centres?stream=bulky')}
          />
        )}
      </ListCard>
    </Section>
  );
}
