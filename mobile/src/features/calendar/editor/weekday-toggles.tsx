import { WEEKDAYS } from '@dove-va/content/src/calendar/schedule-time';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import Check from '@lucide/icons/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { radii, useColours } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useStreamAppearance } from '../../streams/use-stream-appearance';
import { formatWeekday } from '../calendar-text';
import { toggleWeekday } from './draft';

/** Below this window width, seven touch targets do not fit on one line. */
const SINGLE_LINE_MIN_WIDTH = 360;

interface WeekdayTogglesProps {
  streamId: StreamId;
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ streamId, weekdays, onChange }: WeekdayTogglesProps) {
  const { name, backgroundColor, color } = useStreamAppearance(streamId);
  const colours = useColours();
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const sizeStyle = width / fontScale < SINGLE_LINE_MIN_WIDTH ? styles.quarter : styles.seventh;
  return (
    <View style={styles.toggles}>
      {WEEKDAYS.map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        const surfaceStyle = isChecked
          ? { backgroundColor, borderColor: backgroundColor }
          : { backgroundColor: colours.surface, borderColor: colours.borderStrong };
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${name}, ${formatWeekday(weekday, locale, 'long')}`}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
            style={[styles.toggle, sizeStyle, surfaceStyle]}
          >
            <Text variant="captionStrong" style={isChecked && { color }}>
              {formatWeekday(weekday, locale, 'short')}
            </Text>
            {isChecked && <Icon glyph={Check} colourHex={color} size={16} strokeWidth={3} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  toggle: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.surface,
    borderWidth: 1,
  },
  seventh: { flex: 1 },
  quarter: { width: '24%' },
});
