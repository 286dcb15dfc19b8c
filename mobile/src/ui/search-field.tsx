import type { LucideIconData } from '@lucide/icons';
import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { radii, spacing, typography, useColours } from './theme';

interface SearchFieldProps extends TextInputProps {
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: LucideIconData;
}

export function SearchField({ label, clearLabel, icon = Search, ...props }: SearchFieldProps) {
  const colours = useColours();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText() {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  const borderColor = isFocused ? colours.accent : colours.text;
  return (
    <View style={[styles.field, { backgroundColor: colours.surface, borderColor }]}>
      <Icon glyph={icon} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colours.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colours.text }]}
        {...props}
      />
      {props.value !== '' && <IconButton label={clearLabel} icon={X} onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.surface,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The field's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
