import { formatClockTime, parseClockTime } from '@dove-va/content/src/calendar/schedule-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../i18n/common-messages';
import { defineMessages } from '../../../i18n/define-messages';
import { useLocale, useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { timeFieldStyles, type TimeFieldProps } from './time-field-props';

/** Where the picker opens for an empty field. It becomes the value only when confirmed. */
const INITIAL_PICKER_TIME = '12:00';

const timeFieldMessages = defineMessages({
  en: { chooseTime: 'Choose a time', done: 'Done' },
  it: { chooseTime: 'Scegli l’ora', done: 'Fatto' },
});

/** The picker shows a Date in the device's zone. The fixed day has no clock change. */
function toPickerDate(clockTime: string): Date {
  return new Date(2024, 0, 15, 0, parseClockTime(clockTime));
}

function toClockTime(pickerDate: Date): string {
  return formatClockTime(pickerDate.getHours() * 60 + pickerDate.getMinutes());
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colours = useColours();
  const locale = useLocale();
  const messages = useMessages(timeFieldMessages);
  const { cancel } = useMessages(commonMessages);
  const [wheelDate, setWheelDate] = useState<Date | null>(null);
  const text = value ?? messages.chooseTime;

  function openPicker() {
    const date = toPickerDate(value ?? INITIAL_PICKER_TIME);
    if (Platform.OS === 'ios') return setWheelDate(date);
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: date,
      onValueChange: (_event, pickedDate) => onChange(toClockTime(pickedDate)),
    });
  }

  function confirmWheel(pickedDate: Date) {
    onChange(toClockTime(pickedDate));
    setWheelDate(null);
  }

  return (
    <View style={timeFieldStyles.field}>
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <Touchable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[
          timeFieldStyles.input,
          { backgroundColor: colours.surface, borderColor: colours.borderStrong },
        ]}
      >
        <Text colour={value ? 'text' : 'textMuted'}>{text}</Text>
      </Touchable>
      {wheelDate && (
        <Modal
          transparent
          animationType="fade"
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => setWheelDate(null)}
        >
          <View style={[styles.scrim, { backgroundColor: colours.scrim }]}>
            <Card style={styles.dialog}>
              <Heading>{label}</Heading>
              <DateTimePicker
                mode="time"
                display="spinner"
                locale={locale}
                value={wheelDate}
                onValueChange={(_event, pickedDate) => setWheelDate(pickedDate)}
                style={styles.wheel}
              />
              <View style={styles.actions}>
                <Button variant="secondary" label={cancel} onPress={() => setWheelDate(null)} />
                <Button label={messages.done} onPress={() => confirmWheel(wheelDate)} />
              </View>
            </Card>
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: 352 },
  wheel: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
