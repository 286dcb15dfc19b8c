import { View } from 'react-native';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SourceLine } from '../../sources/source-line';
import { calendarMessages } from '../calendar-messages';
import { WeekGrid } from '../week/week-grid';
import { SourcedSchedule, useSchedules } from './sourced-schedule';
import { viewStyles } from './view-styles';

export function StreetBinsView({ districtId }: { districtId: number }) {
  const { citywide } = useGuide().calendar;
  const messages = useMessages(calendarMessages);
  const schedules = useSchedules(districtId, 'street-bins');
  return (
    <View style={viewStyles.sections}>
      <View style={viewStyles.group}>
        <Text variant="caption">{messages.streetBinsCaveat}</Text>
        <WeekGrid label={messages.services['street-bins']} rows={citywide.rows} />
        <SourceLine sourceIds={citywide.sources} />
      </View>
      {schedules.length > 0 && (
        <Section title={messages.emptyingTitle}>
          <Text>{messages.emptyingCaveat}</Text>
          {schedules.map((schedule) => (
            <SourcedSchedule
              key={schedule.id}
              schedule={schedule}
              isInitiallyExpanded={schedules.length === 1}
            />
          ))}
        </Section>
      )}
    </View>
  );
}
