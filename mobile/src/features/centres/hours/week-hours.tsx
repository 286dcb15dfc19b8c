import { StyleSheet, View } from 'react-native';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { formatDayHours, formatWeekdayAndDay } from './format-hours';
import { hoursMessages } from './hours-messages';
import type { ScheduleDay } from './schedule';

interface WeekHoursProps {
  schedule: ScheduleDay[];
  isUnconfirmed: boolean;
}

/** The hours of seven days from today. Renders nothing if none of them is known. */
export function WeekHours({ schedule, isUnconfirmed }: WeekHoursProps) {
  const messages = useMessages(hoursMessages);
  const locale = useLocale();
  const week = schedule.slice(0, 7);
  if (week.every(({ exception }) => exception)) return null;
  return (
    <Section title={isUnconfirmed ? messages.unconfirmedTitle : messages.title}>
      <Card role="list">
        {week.map((day, dayOffset) => {
          const variant = dayOffset === 0 ? 'bodyStrong' : 'body';
          return (
            <View key={day.date} role="listitem" accessible style={styles.day}>
              <Text variant={variant} style={styles.dayName}>
                {dayOffset === 0 ? messages.today : formatWeekdayAndDay(day.date, locale)}
              </Text>
              <Text
                variant={variant}
                colour={day.exception ? 'warning' : 'text'}
                style={styles.hours}
              >
                {formatDayHours(day, messages)}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  dayName: { textTransform: 'capitalize' },
  hours: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
