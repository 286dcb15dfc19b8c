import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { Text } from '../../../ui/text';
import { radii, spacing, useColours } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { formatKilometres } from '../format-measures';
import { formatDayHours } from '../hours/format-hours';
import { hoursMessages } from '../hours/hours-messages';
import type { PointHours } from '../hours/opening-status';
import { OpeningStatusText } from '../hours/opening-status-text';
import type { ListedPoint } from '../points/nearby-points';
import { usePointLabels } from '../points/use-point-labels';

function HoursLine({ status, schedule: [today] }: PointHours) {
  const messages = useMessages(hoursMessages);
  const hasDailyHours = status.type === 'closed' || (status.type === 'open' && status.closesAt);
  return (
    <View style={styles.line}>
      <OpeningStatusText
        status={status}
        variant={status.type === 'unknown' ? 'caption' : 'captionStrong'}
        style={styles.wrappingText}
      />
      {hasDailyHours && today && today.periods.length > 0 && (
        <Text variant="caption" colour="textMuted" style={styles.wrappingText}>
          {`${messages.today} ${formatDayHours(today, messages)}`}
        </Text>
      )}
    </View>
  );
}

/** `pinNumber` is the label of the point's pin on the map. */
export function PointRow({
  point,
  distanceM,
  hours,
  pinNumber,
}: ListedPoint & { pinNumber: number }) {
  const colours = useColours();
  const locale = useLocale();
  const { title, subtitle } = usePointLabels(point);
  return (
    <Touchable
      role="link"
      testID="point-row"
      onPress={() => router.navigate(`/centres/${point.id}`)}
      style={styles.row}
    >
      <View aria-hidden style={[styles.pin, { backgroundColor: colours.text }]}>
        <Text variant="captionStrong" colour="background">
          {pinNumber}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {distanceM !== null && (
            <Text variant="heading">{formatKilometres(distanceM, locale)}</Text>
          )}
        </View>
        {subtitle !== '' && (
          <Text variant="caption" colour="textMuted">
            {subtitle}
          </Text>
        )}
        {hours && (point.openingHours !== null || point.kind === 'centre') && (
          <HoursLine {...hours} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pin: { minWidth: 28, alignItems: 'center', padding: spacing.xs, borderRadius: radii.pill },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  wrappingText: { flexShrink: 1 },
});
