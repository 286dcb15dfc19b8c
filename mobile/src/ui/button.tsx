import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radii, spacing, useColours } from './theme';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one primary button. */
  variant?: 'primary' | 'secondary';
  role?: 'button' | 'link';
  icon?: LucideIconData;
  disabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  role = 'button',
  icon,
  ...props
}: ButtonProps) {
  const colours = useColours();
  const isPrimary = variant === 'primary';
  const labelColour = isPrimary ? 'onAccent' : 'accent';
  const surfaceStyle = isPrimary
    ? { backgroundColor: colours.accent, borderColor: colours.accent }
    : { backgroundColor: colours.surface, borderColor: colours.borderStrong };
  return (
    <Touchable {...props} role={role} style={[styles.button, surfaceStyle]}>
      {icon && <Icon glyph={icon} colour={labelColour} size={20} />}
      <Text variant="bodyStrong" colour={labelColour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  /** Spoken by screen readers. */
  label: string;
  icon: LucideIconData;
  onPress: () => void;
  isFilled?: boolean;
}

export function IconButton({ label, icon, onPress, isFilled }: IconButtonProps) {
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon glyph={icon} size={24} colour={isFilled ? 'accent' : 'text'} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.surface,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
