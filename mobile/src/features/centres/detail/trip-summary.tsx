import { StyleSheet, View } from 'react-native';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { StatusText } from '../../../ui/status-text';
import { Text } from '../../../ui/text';
import { spacing, typography } from '../../../ui/theme';
import { formatDuration, formatKilometres } from '../format-measures';
import { originMessages } from '../origin/origin-messages';
import type { Origin } from '../origin/use-origin';
import { detailMessages } from './detail-messages';
import type { RouteState } from './use-route';

interface TripSummaryProps {
  origin: Origin;
  straightLineM: number;
  routeState: RouteState;
}

export function TripSummary({ origin, straightLineM, routeState }: TripSummaryProps) {
  const messages = useMessages(detailMessages);
  const { approximate } = useMessages(originMessages);
  const locale = useLocale();
  const isReady = routeState.status === 'ready';
  const originNote =
    origin.source === 'address'
      ? messages.fromAddress(origin.label)
      : origin.isApproximate && approximate;
  return (
    <View>
      <View style={styles.routeLine}>
        <StatusText variant={isReady ? 'title' : 'body'} colour="text" style={styles.text}>
          {isReady
            ? formatDuration(routeState.route.durationS)
            : messages.routeStatus[routeState.status]}
        </StatusText>
        {isReady && (
          <Text style={styles.text}>
            {`${formatKilometres(routeState.route.distanceM, locale)} ${messages.travelMode[routeState.route.mode]}`}
          </Text>
        )}
      </View>
      <Text variant="caption" colour="textMuted">
        {[messages.straightLine(formatKilometres(straightLineM, locale)), originNote]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  routeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    // Keeps Navigate from moving when the route arrives.
    minHeight: typography.title.lineHeight,
  },
  text: { flexShrink: 1 },
});
