import Pencil from '@lucide/icons/icons/pencil';
import { View } from 'react-native';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { useStoredState } from '../../../storage/use-stored-state';
import { Note } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { areEntriesEqual } from '../editor/draft';
import { useOpenEditor } from '../editor/use-open-editor';
import { ReminderSection } from '../reminders/reminder-section';
import { WeekGrid } from '../week/week-grid';
import { listWeekRows } from '../week/week-rows';
import { ScheduleProvenance } from './schedule-provenance';
import { viewStyles } from './view-styles';

function OriginNote() {
  const { schedules } = useGuide().calendar;
  const messages = useMessages(calendarMessages);
  const [{ ownEntries, originScheduleId }] = useStoredState(calendarStore);
  if (originScheduleId === null) {
    return (
      <Text variant="caption" colour="textMuted">
        {messages.ownCaveat}
      </Text>
    );
  }
  const origin = schedules.find(({ id }) => id === originScheduleId);
  if (origin && areEntriesEqual(origin.entries, ownEntries)) {
    return <ScheduleProvenance schedule={origin} />;
  }
  return (
    <Note tone="warning">
      <Text variant="captionStrong">{messages.originChanged}</Text>
    </Note>
  );
}

export function OwnCalendarView() {
  const { citywide } = useGuide().calendar;
  const messages = useMessages(calendarMessages);
  const [{ ownEntries }] = useStoredState(calendarStore);
  const openEditor = useOpenEditor();
  return (
    <View style={viewStyles.sections}>
      <View style={viewStyles.group}>
        <WeekGrid
          label={messages.services.own}
          rows={listWeekRows(citywide.rows, 'door-to-door', ownEntries)}
        />
        <OriginNote />
        <Button
          variant="secondary"
          icon={Pencil}
          label={messages.editOwn}
          onPress={() => openEditor()}
        />
      </View>
      <ReminderSection />
    </View>
  );
}
