import Pencil from '@lucide/icons/icons/pencil';
import { View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { useStoredState } from '../../../storage/use-stored-state';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { useOpenEditor } from '../editor/use-open-editor';
import { LookupButton } from './lookup-button';
import { SourcedSchedule, useSchedules } from './sourced-schedule';
import { viewStyles } from './view-styles';

export function OwnCalendarPrompt({ variant }: { variant: 'primary' | 'secondary' }) {
  const messages = useMessages(calendarMessages);
  const [{ ownEntries }] = useStoredState(calendarStore);
  const openEditor = useOpenEditor();
  return (
    <View style={viewStyles.group}>
      <Text>{messages.byHouseNumber}</Text>
      <Button
        variant={variant}
        icon={Pencil}
        label={ownEntries.length > 0 ? messages.editOwn : messages.createOwn}
        onPress={() => openEditor()}
      />
      <LookupButton />
    </View>
  );
}

interface DoorToDoorViewProps {
  districtId: number;
  isFavourite: boolean;
}

export function DoorToDoorView({ districtId, isFavourite }: DoorToDoorViewProps) {
  const messages = useMessages(calendarMessages);
  const schedules = useSchedules(districtId, 'door-to-door');
  const openEditor = useOpenEditor();
  return (
    <View style={viewStyles.sections}>
      <OwnCalendarPrompt variant={isFavourite ? 'primary' : 'secondary'} />
      <Section title={messages.knownCalendars}>
        {schedules.length === 0 && <Text colour="textMuted">{messages.noKnownCalendar}</Text>}
        {schedules.map((schedule) => (
          <SourcedSchedule
            key={schedule.id}
            schedule={schedule}
            isInitiallyExpanded={schedules.length === 1}
          >
            <Button
              variant="secondary"
              label={messages.adopt}
              onPress={() => openEditor(schedule.id)}
            />
          </SourcedSchedule>
        ))}
      </Section>
    </View>
  );
}
