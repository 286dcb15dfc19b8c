import { useMutation } from '@tanstack/react-query';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import { Platform } from 'react-native';
import { defineMessages } from '../../../i18n/define-messages';
import { useMessages } from '../../../i18n/language-context';
import { useServices } from '../../../services/services-context';
import { useStoredState } from '../../../storage/use-stored-state';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { calendarStore } from '../calendar-store';
import { useTextContext } from '../use-text-context';
import { createIcs } from './create-ics';

const exportMessages = defineMessages({
  en: {
    label: 'Add to my calendar',
    hint: 'Open the file in your calendar app to get weekly events with alarms.',
    iosHint: 'Email the file to yourself and open it in Mail to get weekly events with alarms.',
    failed: 'Not added. Check that you have a calendar app, then try again.',
  },
  it: {
    label: 'Aggiungi all’agenda',
    hint: 'Apri il file con la tua app calendario: avrai eventi settimanali con avviso.',
    iosHint: 'Inviati il file per email e aprilo in Mail: avrai eventi settimanali con avviso.',
    failed: 'Non aggiunto. Controlla di avere un’app calendario e riprova.',
  },
});

export function ExportButton() {
  const messages = useMessages(exportMessages);
  const { calendarFile, getNow } = useServices();
  const [{ ownEntries, reminderTime }] = useStoredState(calendarStore);
  const context = useTextContext();
  const { mutate, isError } = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      calendarFile.exportFile(createIcs(ownEntries, { reminderTime, now: getNow(), context })),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={messages.label}
        onPress={() => mutate()}
      />
      {isError && <Banner tone="warning" message={messages.failed} />}
      <Text variant="caption" colour="textMuted">
        {/* The iOS share sheet does not offer Apple's Calendar. */}
        {Platform.OS === 'ios' ? messages.iosHint : messages.hint}
      </Text>
    </>
  );
}
