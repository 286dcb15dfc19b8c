import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import { isKerbsideStream } from '@dove-va/content/src/streams/stream-id';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { Screen } from '../../../navigation/screen';
import { useStoredState } from '../../../storage/use-stored-state';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { Text } from '../../../ui/text';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { LookupButton } from '../views/lookup-button';
import { ScheduleProvenance } from '../views/schedule-provenance';
import { viewStyles } from '../views/view-styles';
import { DiscardGuard } from './discard-guard';
import { areEntriesEqual, createDraft, parseDraft } from './draft';
import { DraftFields } from './draft-fields';
import { editorMessages } from './editor-messages';

/** A write that would destroy the saved calendar, and so waits for confirmation. */
interface PendingWrite {
  dialog: 'replace' | 'delete';
  entries: ScheduleEntry[];
}

export function CalendarEditorScreen() {
  const { from, district } = useLocalSearchParams<{ from?: string; district?: string }>();
  const { citywide, schedules } = useGuide().calendar;
  const messages = useMessages(editorMessages);
  const { services } = useMessages(calendarMessages);
  const [{ ownEntries, originScheduleId, hasReminders }, setCalendar] =
    useStoredState(calendarStore);
  const template = schedules.find(({ id, service }) => id === from && service === 'door-to-door');

  const [initialDraft] = useState(() => {
    const streamIds = citywide.rows.map(({ streamId }) => streamId).filter(isKerbsideStream);
    return createDraft(streamIds, template?.entries ?? ownEntries);
  });
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const [pendingWrite, setPendingWrite] = useState<PendingWrite | null>(null);
  const result = parseDraft(draft);
  const hasChanges = status !== 'saved' && JSON.stringify(draft) !== JSON.stringify(initialDraft);

  // Leaves in an effect, after DiscardGuard has rendered without `hasChanges`.
  useEffect(() => {
    if (status !== 'saved') return;
    router.dismissTo({
      pathname: '/calendar',
      params: district ? { district, service: 'own' } : {},
    });
  }, [status, district]);

  function writeEntries(entries: ScheduleEntry[]) {
    const origin = template ?? schedules.find(({ id }) => id === originScheduleId);
    setCalendar({
      ownEntries: entries,
      originScheduleId: origin && areEntriesEqual(origin.entries, entries) ? origin.id : null,
      chosenService: null,
      hasReminders: hasReminders && entries.length > 0,
    });
    setPendingWrite(null);
    setStatus('saved');
  }

  function saveDraft() {
    if ('fault' in result) setStatus('rejected');
    else if (template && ownEntries.length > 0) setPendingWrite({ dialog: 'replace', ...result });
    else writeEntries(result.entries);
  }

  return (
    <Screen title={services.own}>
      <View style={viewStyles.group}>
        <Text>{template ? messages.checkCopy : messages.instructions}</Text>
        {template && <ScheduleProvenance schedule={template} />}
        <LookupButton />
      </View>
      <DraftFields draft={draft} showsFaults={status === 'rejected'} onChange={setDraft} />
      <View style={viewStyles.group}>
        {status === 'rejected' && 'fault' in result && (
          <Banner
            tone="warning"
            message={result.fault === 'no-days' ? messages.faults['no-days'] : messages.checkTimes}
          />
        )}
        <Button label={messages.save} onPress={saveDraft} />
        {ownEntries.length > 0 && !template && (
          <Button
            variant="secondary"
            label={messages.delete}
            onPress={() => setPendingWrite({ dialog: 'delete', entries: [] })}
          />
        )}
      </View>
      <DiscardGuard hasChanges={hasChanges} />
      {pendingWrite && (
        <ConfirmDialog
          {...messages.dialogs[pendingWrite.dialog]}
          onConfirm={() => writeEntries(pendingWrite.entries)}
          onCancel={() => setPendingWrite(null)}
        />
      )}
    </Screen>
  );
}
