import type { LucideIconData } from '@lucide/icons';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radii, spacing, useColours } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIconData;
  isStretched?: boolean;
}

export function Chip({ label, isSelected, icon, isStretched, ...props }: ChipProps) {
  const colours = useColours();
  const labelColour = isSelected ? 'background' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: colours.text, borderColor: colours.text }
    : { backgroundColor: colours.surface, borderColor: colours.border };
  return (
    <Touchable
      {...props}
      aria-checked={isSelected}
      style={[styles.chip, surfaceStyle, isStretched && styles.stretched]}
    >
      {icon && <Icon glyph={icon} colour={labelColour} size={18} />}
      <Text variant="captionStrong" colour={labelColour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceGroupProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: LucideIconData }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few chips that fill the row and wrap when they do not fit. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isStretched
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.surface,
    borderWidth: 1,
  },
  stretched: { flexGrow: 1 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
