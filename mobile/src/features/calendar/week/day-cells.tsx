import { WEEKDAYS } from '@dove-va/content/src/calendar/schedule-time';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import Truck from '@lucide/icons/icons/truck';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../../i18n/language-context';
import { useNow } from '../../../services/use-now';
import { toRomeTime } from '../../../time/rome-time';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { radii, spacing, useColours } from '../../../ui/theme';
import { useStreamAppearance } from '../../streams/use-stream-appearance';
import { formatWeekday } from '../calendar-text';

/** The window width that seven columns need for each character of a weekday's name. */
const WIDTH_PER_CHARACTER = 105;

function useCellLabelFormatter() {
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const doShortNamesFit = WEEKDAYS.every(
    (weekday) =>
      formatWeekday(weekday, locale, 'short').length * WIDTH_PER_CHARACTER * fontScale <= width,
  );
  return (weekday: number) => formatWeekday(weekday, locale, doShortNamesFit ? 'short' : 'narrow');
}

/** Hidden from screen readers: each row speaks its own days. */
export function WeekdayHeader() {
  const colours = useColours();
  const formatCellLabel = useCellLabelFormatter();
  const today = toRomeTime(useNow()).weekday;
  return (
    <View aria-hidden style={[styles.cells, styles.header]}>
      {WEEKDAYS.map((weekday) => (
        <View
          key={weekday}
          style={[styles.cell, weekday === today && { backgroundColor: colours.text }]}
        >
          <Text variant="captionStrong" colour={weekday === today ? 'background' : 'textMuted'}>
            {formatCellLabel(weekday)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface DayCellsProps {
  streamId: StreamId;
  weekdays: number[];
  isEmptying: boolean;
}

export function DayCells({ streamId, weekdays, isEmptying }: DayCellsProps) {
  const { backgroundColor, color } = useStreamAppearance(streamId);
  const formatCellLabel = useCellLabelFormatter();
  const { background } = useColours();
  return (
    <View style={styles.cells}>
      {WEEKDAYS.map((weekday) =>
        weekdays.includes(weekday) ? (
          <View key={weekday} style={[styles.cell, { backgroundColor }]}>
            {isEmptying ? (
              <Icon glyph={Truck} colourHex={color} size={18} />
            ) : (
              <Text variant="captionStrong" style={{ color }}>
                {formatCellLabel(weekday)}
              </Text>
            )}
          </View>
        ) : (
          <View key={weekday} style={[styles.cell, { backgroundColor: background }]} />
        ),
      )}
    </View>
  );
}

/** A line under all seven days, for a stream that needs no set day. */
export function WholeWeekBar({ streamId }: { streamId: StreamId }) {
  const { backgroundColor } = useStreamAppearance(streamId);
  return <View style={[styles.bar, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 3 },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  bar: { height: 6, borderRadius: radii.pill },
});
