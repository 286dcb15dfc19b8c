import { formatClockTime } from '@dove-va/content/src/calendar/schedule-time';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { useServices } from '../../../services/services-context';
import { useStoredState } from '../../../storage/use-stored-state';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, spacing, useColours } from '../../../ui/theme';
import { calendarMessages } from '../calendar-messages';
import { calendarStore } from '../calendar-store';
import { formatWeekday } from '../calendar-text';
import { TimeField } from '../controls/time-field';
import { ExportButton } from '../export/export-button';
import { useTextContext } from '../use-text-context';
import { planReminders } from './plan-reminders';
import { reminderMessages } from './reminder-messages';
import type { ReminderService } from './reminder-service-type';
import { useReminderFault } from './reminder-sync';

function ReminderStatus({ service }: { service: ReminderService }) {
  const messages = useMessages(reminderMessages);
  const [{ ownEntries, reminderTime }] = useStoredState(calendarStore);
  const context = useTextContext();
  const fault = useReminderFault();
  if (fault) {
    return (
      <>
        <Banner tone="warning" message={messages[fault]} />
        {fault === 'denied' && (
          <Button
            variant="secondary"
            label={messages.openSettings}
            onPress={() => void service.openSettings()}
          />
        )}
      </>
    );
  }
  const times = planReminders(ownEntries, reminderTime, context).map(
    ({ weekday, minuteOfDay }) =>
      `${formatWeekday(weekday, context.locale, 'short')} ${formatClockTime(minuteOfDay)}`,
  );
  return (
    <Text variant="caption" colour="textMuted">
      {messages.plan(times.join(', '))}
    </Text>
  );
}

function NotificationSwitch({ service }: { service: ReminderService }) {
  const messages = useMessages(reminderMessages);
  const title = useMessages(calendarMessages).nextOut;
  const colours = useColours();
  const [{ hasReminders }, setCalendar] = useStoredState(calendarStore);

  // The choice is stored whatever the reply. ReminderSync reports a missing permission, and
  // schedules the reminders once the resident grants it in the phone's settings.
  async function toggleReminders(isEnabled: boolean) {
    if (isEnabled) await service.requestPermission(title).catch(() => false);
    setCalendar({ hasReminders: isEnabled });
  }

  return (
    <>
      <View style={styles.row}>
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {messages.notify}
        </Text>
        <Switch
          aria-label={messages.notify}
          hitSlop={spacing.md}
          trackColor={{ true: colours.accent, false: colours.borderStrong }}
          thumbColor={Platform.select({ android: colours.text })}
          value={hasReminders}
          onValueChange={toggleReminders}
        />
      </View>
      {hasReminders && <ReminderStatus service={service} />}
    </>
  );
}

export function ReminderSection() {
  const messages = useMessages(reminderMessages);
  const { reminders } = useServices();
  const [{ reminderTime }, setCalendar] = useStoredState(calendarStore);
  return (
    <Section title={messages.title}>
      <Card>
        {reminders && <NotificationSwitch service={reminders} />}
        <TimeField
          label={messages.time}
          value={reminderTime}
          onChange={(time) => setCalendar({ reminderTime: time ?? reminderTime })}
        />
        <ExportButton />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
