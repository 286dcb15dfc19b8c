import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/language-context';
import { Banner } from '../../../ui/banner';
import { ChoiceGroup } from '../../../ui/chip';
import { spacing } from '../../../ui/theme';
import { CheckboxRow } from '../controls/checkbox-row';
import { TimeField } from '../controls/time-field';
import { canBeEveningBefore, findTimeFault, type DraftTime } from './draft';
import { editorMessages } from './editor-messages';

interface TimeEditorProps {
  /** Names the group of fields for screen readers. */
  label: string;
  time: DraftTime;
  showsFault: boolean;
  onChange: (time: DraftTime) => void;
}

export function TimeEditor({ label, time, showsFault, onChange }: TimeEditorProps) {
  const messages = useMessages(editorMessages);
  const fault = showsFault ? findTimeFault(time) : null;
  const isWindow = time.kind === 'window';
  return (
    <View role="group" aria-label={label} style={styles.editor}>
      <ChoiceGroup<DraftTime['kind']>
        label={messages.timeKind}
        options={[
          { value: 'deadline', label: messages.deadline },
          { value: 'window', label: messages.window },
        ]}
        value={time.kind}
        onChange={(kind) => onChange({ ...time, kind })}
      />
      <View style={styles.fields}>
        {isWindow && (
          <TimeField
            label={messages.from}
            value={time.from}
            onChange={(from) => onChange({ ...time, from })}
          />
        )}
        <TimeField
          label={isWindow ? messages.until : messages.outBy}
          value={time.until}
          onChange={(until) => onChange({ ...time, until })}
        />
      </View>
      {fault && <Banner tone="warning" message={messages.faults[fault]} />}
      {canBeEveningBefore(time) && (
        <CheckboxRow
          label={messages.eveningBefore}
          isChecked={time.isEveningBefore}
          onChange={(isEveningBefore) => onChange({ ...time, isEveningBefore })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
