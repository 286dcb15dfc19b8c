import type { CollectionService, Schedule } from '@dove-va/content/src/calendar/calendar-schema';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { Divider } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { calendarMessages } from '../calendar-messages';
import { WeekGrid } from '../week/week-grid';
import { listWeekRows } from '../week/week-rows';
import { ScheduleProvenance } from './schedule-provenance';
import { viewStyles } from './view-styles';

const SHORT_TITLE_NAME_COUNT = 2;

export function useSchedules(districtId: number, service: CollectionService): Schedule[] {
  return useGuide().calendar.schedules.filter(
    (schedule) => schedule.districtId === districtId && schedule.service === service,
  );
}

interface SourcedScheduleProps {
  schedule: Schedule;
  isInitiallyExpanded: boolean;
  /** Actions under the grid. */
  children?: ReactNode;
}

export function SourcedSchedule({ schedule, isInitiallyExpanded, children }: SourcedScheduleProps) {
  const { citywide } = useGuide().calendar;
  const messages = useMessages(calendarMessages);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { area, service, entries } = schedule;
  const remainingCount = area.length - SHORT_TITLE_NAME_COUNT;
  const title =
    remainingCount > 1
      ? messages.moreAreas(area.slice(0, SHORT_TITLE_NAME_COUNT).join(', '), remainingCount)
      : area.join(', ');

  return (
    <View>
      <Divider />
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} colour="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={viewStyles.group}>
          <ScheduleProvenance schedule={schedule} />
          <WeekGrid label={title} rows={listWeekRows(citywide.rows, service, entries)} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  title: { flex: 1 },
});
