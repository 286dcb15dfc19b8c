import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../ui/theme';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm`, or null while no time is set. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export const timeFieldStyles = StyleSheet.create({
  field: { flexGrow: 1, gap: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radii.surface,
    borderStyle: 'solid',
    borderWidth: 1,
  },
});
