import type { ScheduleEntry } from '@dove-va/content/src/calendar/calendar-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuide } from '../../../content/use-content';
import { useMessages } from '../../../i18n/language-context';
import { Screen, screenStyles, ScrollColumn } from '../../../navigation/screen';
import { useStoredState } from '../../../storage/use-stored-state';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/card';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { LookupButton } from '../views/lookup-button';
import { ScheduleProvenance } from '../views/schedule-provenance';
import { viewStyles } from '../views/view-styles';
import { DiscardGuard } from './discard-guard';
import { areEntriesEqual, parseDraft } from './draft';
import { DraftFields } from './draft-fields';
import { editorMessages } from './editor-messages';
import { useDraft } from './use-draft';

/** A write that would destroy the saved calendar, and so waits for confirmation. */
interface PendingWrite {
  dialog: 'replace' | 'delete';
  entries: ScheduleEntry[];
}

export function CalendarEditorScreen() {
  const { from, district } = useLocalSearchParams<{ from?: string; district?: string }>();
  const { schedules } = useGuide().calendar;
  const messages = useMessages(editorMessages);
  const { services } = useMessages(calendarMessages);
  const [{ ownEntries, originScheduleId, hasReminders }, setCalendar] =
    useStoredState(calendarStore);
  const template = schedules.find(({ id, service }) => id === from && service === 'door-to-door');

  const { draft, hasChanges, wasRestored, setDraft, discardDraft, clearDrafts } =
    useDraft(template);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const [pendingWrite, setPendingWrite] = useState<PendingWrite | null>(null);
  const result = parseDraft(draft);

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
    clearDrafts();
    setPendingWrite(null);
    setStatus('saved');
  }

  function saveDraft() {
    if ('fault' in result) setStatus('rejected');
    else if (template && ownEntries.length > 0) setPendingWrite({ dialog: 'replace', ...result });
    else writeEntries(result.entries);
  }

  return (
    <Screen title={services.own} isScrollable={false}>
      <ScrollColumn>
        <View style={viewStyles.group}>
          <Text>{template ? messages.checkCopy : messages.instructions}</Text>
          {template && <ScheduleProvenance schedule={template} />}
          <LookupButton />
          {wasRestored && <Banner message={messages.restored} />}
        </View>
        <DraftFields draft={draft} showsFaults={status === 'rejected'} onChange={setDraft} />
        {ownEntries.length > 0 && !template && (
          <Button
            variant="secondary"
            label={messages.delete}
            onPress={() => setPendingWrite({ dialog: 'delete', entries: [] })}
          />
        )}
      </ScrollColumn>
      <Divider />
      <View style={[screenStyles.column, styles.footer]}>
        {status === 'rejected' && 'fault' in result && (
          <Banner
            tone="warning"
            message={result.fault === 'no-days' ? messages.faults['no-days'] : messages.checkTimes}
          />
        )}
        <Button label={messages.save} onPress={saveDraft} />
      </View>
      <DiscardGuard hasChanges={hasChanges} onDiscard={discardDraft} />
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

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingVertical: spacing.sm } });
