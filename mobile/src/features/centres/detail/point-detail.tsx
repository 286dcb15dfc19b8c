import { computeDistanceM } from '@dove-va/contract/src/haversine';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { Screen, ScrollColumn } from '../../../navigation/screen';
import { useNow } from '../../../services/use-now';
import { useStoredState } from '../../../storage/use-stored-state';
import { StatusText } from '../../../ui/status-text';
import { Heading, Text } from '../../../ui/text';
import { TextButton } from '../../../ui/text-button';
import { spacing, useIsWideLayout } from '../../../ui/theme';
import { InlineMap } from '../../map/inline-map';
import { SplitLayout } from '../../map/split-layout';
import { StreetMap } from '../../map/street-map';
import { preferencesStore } from '../../preferences/preferences-store';
import { TravelModeChoice } from '../../preferences/travel-mode-choice';
import { OpeningStatusText } from '../hours/opening-status-text';
import { usePointHours } from '../hours/use-point-hours';
import { originMessages } from '../origin/origin-messages';
import { useOrigin } from '../origin/use-origin';
import type { FinderPoint } from '../points/finder-point';
import { usePointLabels } from '../points/use-point-labels';
import { ArrivalWarning } from './arrival-warning';
import { detailMessages } from './detail-messages';
import { Directions } from './directions';
import { PointCaveats } from './point-caveats';
import { PointFacts } from './point-facts';
import { TripSummary } from './trip-summary';
import { useRoute } from './use-route';

export function PointDetail({ point }: { point: FinderPoint }) {
  const messages = useMessages(detailMessages);
  const { locating } = useMessages(originMessages);
  const { title, subtitle } = usePointLabels(point);
  const isWide = useIsWideLayout();
  const now = useNow();
  const hours = usePointHours(now)?.(point);

  const [{ travelMode }] = useStoredState(preferencesStore);
  const [chosenMode, setChosenMode] = useState<TravelMode | null>(null);
  const mode = chosenMode ?? travelMode;
  const { origin, isLocating } = useOrigin();
  const position = origin?.position ?? null;
  const routeState = useRoute(position, point, mode);
  const route = routeState.status === 'ready' ? routeState.route : undefined;
  const trip = position && { routeState, straightLineM: computeDistanceM(position, point) };

  const mapContent = {
    pins: [{ id: point.id, lat: point.lat, lon: point.lon, isSelected: true }],
    origin: position,
    routePolyline: route?.polyline,
  };
  return (
    <Screen title={messages.title} documentTitle={title} isFullWidth={isWide} isScrollable={false}>
      <SplitLayout map={<StreetMap {...mapContent} />}>
        <ScrollColumn>
          <View style={styles.overview}>
            <View style={styles.names}>
              <Heading variant="title">{title}</Heading>
              {subtitle !== '' && (
                <Text colour="textMuted" selectable>
                  {subtitle}
                </Text>
              )}
              {hours && <OpeningStatusText status={hours.status} variant="heading" />}
            </View>
            <PointCaveats point={point} />
            <TravelModeChoice value={mode} onChange={setChosenMode} />
            {origin && trip && <TripSummary {...trip} origin={origin} />}
            {hours && trip && (
              <ArrivalWarning {...trip} status={hours.status} now={now} mode={mode} />
            )}
            {!origin && isLocating && <StatusText>{locating}</StatusText>}
            {!origin && !isLocating && (
              <TextButton label={messages.setOrigin} onPress={() => router.dismissAll()} />
            )}
            <Directions
              point={point}
              mode={mode}
              route={route}
              map={!isWide && <InlineMap {...mapContent} />}
            />
          </View>
          <PointFacts point={point} hours={hours} />
        </ScrollColumn>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md }, names: { gap: spacing.xs } });
