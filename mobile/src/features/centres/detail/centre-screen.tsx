import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from '@lucide/icons/icons/map-pin-off';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { Screen } from '../../../navigation/screen';
import { useStoredState } from '../../../storage/use-stored-state';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { applyContentCentres, listCentrePoints, type FinderPoint } from '../points/finder-point';
import { pointCacheStore } from '../points/point-cache';
import { detailMessages } from './detail-messages';
import { PointDetail } from './point-detail';

/** Looks `pointId` up in the content, then in the cache, which holds every listed point. */
function usePoint(pointId: string): FinderPoint | undefined {
  const { centres } = useGuide();
  const [{ areas }] = useStoredState(pointCacheStore);
  const hasPointId = ({ id }: FinderPoint) => id === pointId;
  const cachedPoints = areas.flatMap(({ points }) => points.filter(hasPointId));
  return (
    listCentrePoints(centres).find(hasPointId) ?? applyContentCentres(cachedPoints, centres)[0]
  );
}

export function CentreScreen() {
  const { type, id } = useLocalSearchParams<{ type: string; id: string }>();
  const messages = useMessages(detailMessages);
  const point = usePoint(`${type}/${id}`);
  if (point) return <PointDetail key={point.id} point={point} />;
  return (
    <Screen title={messages.title}>
      <EmptyState icon={MapPinOff} title={messages.notFound} description={messages.notFoundHint}>
        <Button
          role="link"
          label={messages.showPoints}
          onPress={() => router.dismissTo('/centres')}
        />
      </EmptyState>
    </Screen>
  );
}
