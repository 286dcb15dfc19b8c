import { useId, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { typography, useColours, useIsDark } from '../../../ui/theme';
import { timeFieldStyles, type TimeFieldProps } from './time-field-props';

/** The native picker library has no web implementation. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colours = useColours();
  const isDark = useIsDark();
  const labelId = useId();
  // A partly typed time reads as ''. It must stay on screen even if the owner ignores null.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  return (
    <View style={timeFieldStyles.field}>
      <Text id={labelId} variant="captionStrong">
        {label}
      </Text>
      <input
        type="time"
        aria-labelledby={labelId}
        value={typedValue ?? value ?? ''}
        onChange={({ target }) => {
          setTypedValue(target.value);
          onChange(target.value || null);
        }}
        onBlur={() => setTypedValue(null)}
        style={{
          ...timeFieldStyles.input,
          boxSizing: 'border-box',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
          color: colours.text,
          colorScheme: isDark ? 'dark' : 'light',
          backgroundColor: colours.surface,
          borderColor: colours.borderStrong,
        }}
      />
    </View>
  );
}
