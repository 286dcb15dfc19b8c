import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { StreamBadge } from '../../streams/stream-badge';
import { formatWeekday } from '../calendar-text';
import { CheckboxRow } from '../controls/checkbox-row';
import { useTextContext } from '../use-text-context';
import { getRowTime, type Draft, type DraftRow } from './draft';
import { editorMessages } from './editor-messages';
import { TimeEditor } from './time-editor';
import { WeekdayToggles } from './weekday-toggles';

interface DraftFieldsProps {
  draft: Draft;
  showsFaults: boolean;
  onChange: (draft: Draft) => void;
}

export function DraftFields({ draft, showsFaults, onChange }: DraftFieldsProps) {
  const messages = useMessages(editorMessages);
  const { language, locale, streams } = useTextContext();

  function updateRow(changedRow: DraftRow, changes: Partial<DraftRow>) {
    const rows = draft.rows.map((row) => (row === changedRow ? { ...row, ...changes } : row));
    onChange({ ...draft, rows });
  }

  function renderRowTime(row: DraftRow, index: number) {
    if (row.weekdays.length === 0) return null;
    return (
      <Card key={index}>
        <View style={styles.title}>
          <StreamBadge streamId={row.streamId} />
          <Text variant="caption" style={styles.hint}>
            {row.weekdays.map((weekday) => formatWeekday(weekday, locale, 'short')).join(', ')}
          </Text>
        </View>
        <TimeEditor
          label={streams[row.streamId].name[language]}
          time={getRowTime(draft, row)}
          showsFault={showsFaults}
          onChange={(time) => updateRow(row, { time })}
        />
      </Card>
    );
  }

  return (
    <>
      <View style={styles.rows}>
        {draft.rows.map((row, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.title}>
              <StreamBadge streamId={row.streamId} />
              {row.streamId === 'glass' && (
                <Text variant="caption" colour="textMuted" style={styles.hint}>
                  {messages.streetBellHint}
                </Text>
              )}
            </View>
            <WeekdayToggles
              streamId={row.streamId}
              weekdays={row.weekdays}
              onChange={(weekdays) => updateRow(row, { weekdays })}
            />
          </View>
        ))}
      </View>
      <Section title={messages.timeTitle}>
        <CheckboxRow
          label={messages.sharedTime}
          isChecked={draft.hasSharedTime}
          onChange={(hasSharedTime) => onChange({ ...draft, hasSharedTime })}
        />
        {draft.hasSharedTime ? (
          <TimeEditor
            label={messages.timeTitle}
            time={draft.sharedTime}
            showsFault={showsFaults}
            onChange={(sharedTime) => onChange({ ...draft, sharedTime })}
          />
        ) : (
          draft.rows.map(renderRowTime)
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { gap: spacing.sm },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexShrink: 1 },
});
